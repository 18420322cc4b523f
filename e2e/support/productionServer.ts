import { execFile, spawn } from 'node:child_process';
import { promisify } from 'node:util';

import { test as base } from '@playwright/test';

import { getOrigin, getPort } from '../../dev/ports';
import { DESKTOP_VIEWPORT } from './console';
import { portOffset, REPOSITORY_ROOT } from './environment';
import { runWithServer } from './serverProcess';

const PRODUCTION_PORT_OFFSET = 40;
// Covers a first release build.
const STARTUP_TIMEOUT_MS = 30 * 60_000;
// prettier-ignore
const CARGO_ARGUMENTS = [
  'run', '--release', '--quiet', '--manifest-path', 'server/Cargo.toml', '--bin', 'ruri-server', '--',
];

const executeFile = promisify(execFile);

interface ProductionServer {
  url: string;
  runCommand(...commandArguments: string[]): Promise<unknown>;
}

/** Replaces the database `name` with an empty one, and returns its URL. */
async function createEmptyDatabase(name: string): Promise<string> {
  const url = new URL(process.env.DATABASE_URL ?? 'postgres:///postgres');
  // prettier-ignore
  await executeFile('psql', [
    '--dbname', url.href,
    '--command', `DROP DATABASE IF EXISTS ${name} WITH (FORCE)`,
    '--command', `CREATE DATABASE ${name}`,
  ]);
  url.pathname = `/${name}`;
  return url.href;
}

/** Runs the production binary on an empty database. Only S3 and SMTP are the dev services. */
export const test = base.extend<{ server: ProductionServer }>({
  server: [
    async ({}, provide) => {
      const offset = portOffset + PRODUCTION_PORT_OFFSET;
      const url = getOrigin('server', offset);
      const env = {
        ...process.env,
        DATABASE_URL: await createEmptyDatabase(`ruri_production_${offset}`),
        LISTEN_ADDRESS: new URL(url).host,
        PUBLIC_URL: url,
        APP_LINK_URL: url,
        SMTP_URL: `smtp://127.0.0.1:${getPort('smtp', portOffset)}`,
        MAIL_FROM: 'Ruri <no-reply@ruri.example>',
        S3_ENDPOINT: getOrigin('s3', portOffset),
        S3_BUCKET: 'ruri',
        S3_REGION: 'ap-northeast-1',
        S3_ACCESS_KEY_ID: 'ruri-dev',
        S3_SECRET_ACCESS_KEY: 'ruri-dev-secret',
        RUST_LOG: 'error',
      };
      const options = { cwd: REPOSITORY_ROOT, env };
      const runCommand: ProductionServer['runCommand'] = (
        ...commandArguments
      ) =>
        executeFile(
          'cargo',
          [...CARGO_ARGUMENTS, ...commandArguments],
          options,
        );

      await runCommand('migrate');
      const server = spawn('cargo', [...CARGO_ARGUMENTS, 'serve'], {
        ...options,
        stdio: 'inherit',
      });
      await runWithServer(server, { url, timeoutMs: STARTUP_TIMEOUT_MS }, () =>
        provide({ url, runCommand }),
      );
    },
    { timeout: STARTUP_TIMEOUT_MS },
  ],
  viewport: DESKTOP_VIEWPORT,
});
