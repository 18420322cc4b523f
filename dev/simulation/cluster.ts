import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync, openSync } from 'node:fs';
import path from 'node:path';
import type { Readable } from 'node:stream';
import { text } from 'node:stream/consumers';

import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

import { getOrigin, getPort } from '../ports';
import { Database, resolveServer } from './database';
import { LOOPBACK, TcpProxy } from './proxy';
import { waitUntil } from './wait';

export const REPOSITORY_ROOT = path.resolve(__dirname, '../..');
const INSTANCE_INDEXES = [0, 1];
/** Added to the port of a service, it gives the port of its proxy. */
const PROXY_PORT_OFFSET = 2;
const POSTGRES_PORT = 5432;

function createServiceProxy(port: number): TcpProxy {
  return new TcpProxy(port + PROXY_PORT_OFFSET, { host: LOOPBACK, port });
}

async function readSubject(message: Readable): Promise<string | undefined> {
  // Parsing the body too would slow the simulation.
  const [headers = ''] = (await text(message)).split('\r\n\r\n', 1);
  return (await simpleParser(headers)).subject;
}

/** Two dev servers on one database, which reach PostgreSQL, S3 and SMTP through proxies. */
export class Cluster {
  readonly database: Database;
  readonly dataDirectory: string;
  readonly logPath: string;
  readonly origins: string[];
  readonly s3Proxies: TcpProxy[];
  readonly smtpProxy: TcpProxy;
  databaseProxy!: TcpProxy;
  /** The recipient and subject of each message, separated by a tab. */
  readonly deliveredMail: string[] = [];

  private readonly processes: ChildProcess[] = [];
  private readonly logDescriptor: number;
  private databaseUrl = '';

  constructor(
    private readonly executable: string,
    private readonly portOffset: number,
  ) {
    const offsets = INSTANCE_INDEXES.map(index => portOffset + index);
    this.database = new Database(`ruri_simulation_${portOffset}`);
    this.dataDirectory = path.join(REPOSITORY_ROOT, `.dev-data_${portOffset}`);
    this.logPath = path.join(this.dataDirectory, 'servers.log');
    this.origins = offsets.map(offset => getOrigin('server', offset));
    this.s3Proxies = offsets.map(offset =>
      createServiceProxy(getPort('s3', offset)),
    );
    this.smtpProxy = createServiceProxy(getPort('smtp', portOffset));
    mkdirSync(this.dataDirectory, { recursive: true });
    this.logDescriptor = openSync(this.logPath, 'w');
    process.on('exit', () => {
      this.processes.forEach(child => child.kill('SIGKILL'));
    });
  }

  async startServices(): Promise<void> {
    const proxyPort = POSTGRES_PORT + this.portOffset;
    const { address, proxiedUrl } = await resolveServer(proxyPort);
    this.databaseUrl = proxiedUrl;
    this.databaseProxy = new TcpProxy(proxyPort, address);
    const proxies = [this.databaseProxy, this.smtpProxy, ...this.s3Proxies];
    await Promise.all(proxies.map(proxy => proxy.openPort()));
    await this.startInbox();
    await this.startInstance(0, '--reset');
    await this.startInstance(1, '--no-seed');
  }

  async killAndRestartInstance(index: number): Promise<void> {
    const child = this.processes[index]!;
    child.kill('SIGKILL');
    await once(child, 'exit');
    await this.startInstance(index, '--no-seed');
  }

  private async startInstance(index: number, seedFlag: string): Promise<void> {
    const offset = this.portOffset + index;
    // prettier-ignore
    const child = spawn(this.executable, [
      '--port', String(getPort('server', offset)),
      '--s3-port', String(getPort('s3', offset)),
      '--s3-proxy-port', String(this.s3Proxies[index]!.port),
      '--smtp-port', String(this.smtpProxy.port),
      '--database-name', this.database.name,
      '--data-directory', this.dataDirectory,
      seedFlag,
    ], {
      env: { ...process.env, DATABASE_URL: this.databaseUrl },
      stdio: ['ignore', this.logDescriptor, this.logDescriptor],
    });
    this.processes[index] = child;
    child.on('exit', (code, signal) => {
      if (!child.killed) {
        throw new Error(
          `instance ${index} exited with ${code ?? signal}; see ${this.logPath}`,
        );
      }
    });
    await waitUntil(`instance ${index}`, () =>
      fetch(`${this.origins[index]}/health`).then(
        response => response.ok,
        () => false,
      ),
    );
  }

  private async startInbox(): Promise<void> {
    const inbox = new SMTPServer({
      disabledCommands: ['AUTH', 'STARTTLS'],
      disableReverseLookup: true,
      onData: (stream, { envelope }, acknowledge) => {
        readSubject(stream).then(subject => {
          this.deliveredMail.push(`${envelope.rcptTo[0]?.address}\t${subject}`);
          acknowledge();
        }, acknowledge);
      },
    });
    const listener = inbox.listen(getPort('smtp', this.portOffset), LOOPBACK);
    // Outages and SIGKILL reset connections, which the inbox reports as errors.
    inbox.on('error', () => {});
    await once(listener, 'listening');
  }
}
