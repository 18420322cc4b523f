// Runs purchases against two servers under faults, and checks invariants.sql. See docs/testing.md.
import { execFileSync } from 'node:child_process';
import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { parsePortOffset } from '../ports';
import { Cluster, REPOSITORY_ROOT } from './cluster';
import { UnreliableNetwork } from './network';
import { Random } from './random';
import { waitUntil } from './wait';
import { Workload } from './workload';

const SIMULATION_PORT_OFFSET = 60;
const CUSTOMER_CONCURRENCY = 8;
const PURCHASES_PER_FAULT_ROUND = 2000;
/** Longer than the server's POOL_TIMEOUT of 5 seconds. */
const DATABASE_OUTAGE_MS = 7000;
const SERVICE_OUTAGE_MS = 3000;
const MAX_PRINTED_VIOLATION_COUNT = 30;

type InjectFault = (cluster: Cluster, random: Random) => Promise<unknown>;

const FAULTS: Record<string, InjectFault> = {
  SIGKILL: (cluster, random) =>
    cluster.killAndRestartInstance(random.drawInteger(0, 1)),
  'SMTP outage': ({ smtpProxy }) => smtpProxy.simulateOutage(SERVICE_OUTAGE_MS),
  'database outage': ({ databaseProxy }) =>
    databaseProxy.simulateOutage(DATABASE_OUTAGE_MS),
  'S3 outage': ({ s3Proxies }) =>
    Promise.all(s3Proxies.map(item => item.simulateOutage(SERVICE_OUTAGE_MS))),
};

function buildServer(isDebug: boolean): string {
  const directory = path.join(REPOSITORY_ROOT, 'server');
  const profile = isDebug ? 'dev' : 'release';
  execFileSync(
    'cargo',
    ['build', '--package=ruri-dev', `--profile=${profile}`],
    {
      cwd: directory,
      stdio: 'inherit',
    },
  );
  return path.join(
    directory,
    'target',
    isDebug ? 'debug' : profile,
    'ruri-dev',
  );
}

/** Runs the purchases from `startIndex` to before `endIndex`, with `injectFault` in their middle. */
async function runPhase(
  workload: Workload,
  startIndex: number,
  endIndex: number,
  injectFault: () => Promise<unknown>,
): Promise<void> {
  const faultIndex = Math.floor((startIndex + endIndex) / 2);
  let nextIndex = startIndex;
  async function runCustomers(): Promise<void> {
    while (nextIndex < endIndex) {
      const index = nextIndex++;
      await Promise.all([
        workload.runPurchase(index),
        index === faultIndex && injectFault(),
      ]);
    }
  }
  await Promise.all(Array.from({ length: CUSTOMER_CONCURRENCY }, runCustomers));
}

async function listViolations(
  cluster: Cluster,
  network: UnreliableNetwork,
  workload: Workload,
): Promise<string[]> {
  const { database, dataDirectory, deliveredMail } = cluster;
  await network.waitForDuplicates();
  await waitUntil('pending payments and jobs', async () => {
    await workload.runScheduledTasks();
    const rows = await database.runQuery('TABLE simulation.pending_work');
    return rows.length === 0;
  });
  const bucket = path.join(dataDirectory, 's3/ruri');
  const keys = await readdir(bucket, { recursive: true });
  await database.insertRows('acknowledgements', network.acknowledgements);
  await database.insertRows('bank_transfers', workload.bankTransfers);
  await database.insertRows('delivered_mail', deliveredMail);
  await database.insertRows('stored_files', keys);
  return [
    ...(await database.runFile('invariants.sql')),
    ...network.serverErrors.map(error => `no response is a 500|${error}`),
    ...workload.failures.map(failure => `every purchase ends|${failure}`),
  ];
}

async function runSimulation(): Promise<boolean> {
  const { values } = parseArgs({
    options: {
      purchases: { type: 'string', default: '1000' },
      seed: { type: 'string', default: '1' },
      debug: { type: 'boolean', default: false },
    },
  });
  const purchaseCount = Number(values.purchases);
  if (!Number.isInteger(purchaseCount) || purchaseCount < 100) {
    throw new Error(
      `--purchases must be an integer of at least 100, got "${values.purchases}"`,
    );
  }
  const portOffset =
    parsePortOffset(process.env.DEV_PORT_OFFSET) + SIMULATION_PORT_OFFSET;
  const cluster = new Cluster(buildServer(values.debug), portOffset);
  const random = new Random(values.seed);
  const network = new UnreliableNetwork(cluster.origins);
  const workload = new Workload(network, random, purchaseCount);
  await cluster.startServices();
  await cluster.database.runFile('setup.sql');
  await workload.loadOffer();

  const roundCount = Math.ceil(purchaseCount / PURCHASES_PER_FAULT_ROUND);
  const faults = Array.from({ length: roundCount }).flatMap(() =>
    Object.entries(FAULTS),
  );
  for (const [phaseIndex, [name, injectFault]] of faults.entries()) {
    const [startIndex = 0, endIndex = 0] = [phaseIndex, phaseIndex + 1].map(
      index => Math.round((index * purchaseCount) / faults.length),
    );
    await runPhase(workload, startIndex, endIndex, () =>
      injectFault(cluster, random.createChild(`fault ${phaseIndex}`)),
    );
    console.log(`${endIndex} of ${purchaseCount} purchases, after ${name}`);
  }

  const violations = await listViolations(cluster, network, workload);
  console.log(network.counts);
  const totals = await cluster.database.runQuery('TABLE simulation.totals');
  console.log(totals.join('\n'));
  console.log(`${violations.length} violations with --seed ${values.seed}`);
  console.log(violations.slice(0, MAX_PRINTED_VIOLATION_COUNT).join('\n'));
  console.log(`Database: ${cluster.database.name}. Log: ${cluster.logPath}`);
  return violations.length === 0;
}

// process.exit runs the handler that stops the instances.
process.on('SIGINT', () => process.exit(1));
process.on('SIGTERM', () => process.exit(1));
void runSimulation().then(hasPassed => process.exit(hasPassed ? 0 : 1));
