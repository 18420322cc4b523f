import { execFile } from 'node:child_process';
import { readFile } from 'node:fs/promises';
import type { NetConnectOpts } from 'node:net';
import path from 'node:path';
import { promisify } from 'node:util';

import { LOOPBACK } from './proxy';

const SERVER_URL = process.env.DATABASE_URL ?? 'postgres:///postgres';
const MAX_OUTPUT_BYTES = 256 * 1024 * 1024;

async function runPsql(url: string, script: string): Promise<string[]> {
  // prettier-ignore
  const command = promisify(execFile)('psql', [
    '--dbname', url, '--no-psqlrc', '--quiet', '--tuples-only', '--no-align',
    '--set', 'ON_ERROR_STOP=1',
  ], { maxBuffer: MAX_OUTPUT_BYTES });
  command.child.stdin?.end(script);
  return (await command).stdout.split('\n').filter(Boolean);
}

/** Returns the address of the PostgreSQL server, and its URL through a proxy on `proxyPort`. */
export async function resolveServer(
  proxyPort: number,
): Promise<{ address: NetConnectOpts; proxiedUrl: string }> {
  const [host = '', port = '', user = ''] = await runPsql(
    SERVER_URL,
    '\\echo :HOST\n\\echo :PORT\n\\echo :USER',
  );
  const url = new URL(SERVER_URL);
  url.host = `${LOOPBACK}:${proxyPort}`;
  url.username = user;
  const address = host.startsWith('/')
    ? { path: `${host}/.s.PGSQL.${port}` }
    : { host, port: Number(port) };
  return { address, proxiedUrl: url.href };
}

/** The simulation's database, reached without the proxy. */
export class Database {
  constructor(readonly name: string) {}

  /** Returns one line for each row. */
  runQuery(script: string): Promise<string[]> {
    const url = new URL(SERVER_URL);
    url.pathname = `/${this.name}`;
    return runPsql(url.href, script);
  }

  async runFile(fileName: string): Promise<string[]> {
    return this.runQuery(
      await readFile(path.join(__dirname, fileName), 'utf8'),
    );
  }

  /** Each row is its values, separated by tabs. */
  async insertRows(table: string, rows: Iterable<string>): Promise<void> {
    const lines = [`COPY simulation.${table} FROM STDIN;`, ...rows, '\\.'];
    await this.runQuery(`${lines.join('\n')}\n`);
  }
}
