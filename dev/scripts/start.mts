import { setMaxListeners } from 'node:events';
import path from 'node:path';
import { setTimeout as delay } from 'node:timers/promises';

import { execa } from 'execa';

import { getPort } from '../ports';
import { parseDevOptions } from './options.mts';
import { assertPortIsFree, assertPostgresIsReachable } from './preflight.mts';
import {
  defineServices,
  REPOSITORY_ROOT,
  type Command,
  type Service,
} from './services.mts';

const POLL_INTERVAL_MS = 300;

const shutdown = new AbortController();
setMaxListeners(0, shutdown.signal);

function abortWithError(error: unknown): void {
  if (!shutdown.signal.aborted) {
    console.error(`\n${error instanceof Error ? error.message : error}`);
    process.exitCode = 1;
    shutdown.abort();
  }
}

async function runCommand(label: string, command: Command): Promise<void> {
  const subprocess = execa(command.file, command.arguments.map(String), {
    cwd: path.join(REPOSITORY_ROOT, command.directory ?? '.'),
    env: command.environment,
    preferLocal: true,
    stdin: 'ignore',
    all: true,
    buffer: false,
    reject: false,
    cancelSignal: shutdown.signal,
  });
  for await (const line of subprocess.iterable({ from: 'all' })) {
    if (line.trim() !== '') {
      console.log(`[${label}] ${line}`);
    }
  }
  const result = await subprocess;
  if (result.failed) {
    throw new Error(`${label}: ${result.shortMessage}`);
  }
}

async function waitUntilHealthy(url: string): Promise<void> {
  const { signal } = shutdown;
  while (!(await fetch(url, { signal }).catch(() => null))?.ok) {
    await delay(POLL_INTERVAL_MS, undefined, { signal });
  }
}

function formatAddress({ label, url }: Service): string {
  return `  ${label.padEnd(12)} ${url}`;
}

async function startService(service: Service): Promise<void> {
  const { label, buildCommand, command, url, healthUrl } = service;
  if (buildCommand) {
    await runCommand(label, buildCommand);
  }
  if (command) {
    runCommand(label, command).then(
      () => abortWithError(`${label} exited unexpectedly`),
      abortWithError,
    );
  }
  if (url) {
    await waitUntilHealthy(healthUrl ?? url);
    console.log(formatAddress(service));
  }
}

async function startServices(): Promise<void> {
  const options = parseDevOptions();
  const definitions = defineServices(options);
  const services = options.serviceNames.map(name => definitions[name]);

  for (const name of services.flatMap(service => service.portNames)) {
    await assertPortIsFree(name, getPort(name, options.portOffset));
  }
  if (options.serviceNames.includes('server')) {
    await assertPostgresIsReachable();
  }

  await Promise.all(services.map(startService));
  const addresses = services.filter(service => service.url).map(formatAddress);
  console.log(
    `\nRuri is ready. Ctrl-C stops every service (process ${process.pid}).\n\n${addresses.join('\n')}\n`,
  );
}

for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
  process.on(signal, () => shutdown.abort());
}
await startServices().catch(abortWithError);
