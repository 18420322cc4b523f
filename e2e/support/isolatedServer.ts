import { spawn, type ChildProcess } from 'node:child_process';
import path from 'node:path';

import {
  test as base,
  expect,
  request,
  type APIRequestContext,
  type Page,
} from '@playwright/test';

import { createDevSession } from '../../dev/devApi';
import { getOrigin, getPort } from '../../dev/ports';
import { createUniqueEmail } from './accounts';
import { DESKTOP_VIEWPORT, OPERATOR_TOKEN_KEY } from './console';
import { portOffset, REPOSITORY_ROOT } from './environment';
import { runWithServer } from './serverProcess';

const ISOLATED_PORT_OFFSET = 20;
const STARTUP_TIMEOUT_MS = 180_000;

interface IsolatedFixtures {
  /** Calls the isolated server without a session. */
  publicApi: APIRequestContext;
  /** Opens `path` of the built console as a new operator. */
  openConsole(path: string): Promise<Page>;
}

/** Starts the dev server on a newly seeded database. */
function spawnServer(offset: number): ChildProcess {
  // prettier-ignore
  const options = [
    '--port', String(getPort('server', offset)),
    '--s3-port', String(getPort('s3', offset)),
    '--database-name', `ruri_dev_${offset}`,
    '--data-directory', path.join(REPOSITORY_ROOT, `.dev-data_${offset}`),
    '--reset',
  ];
  return spawn(
    'cargo',
    ['run', '--quiet', '--package', 'ruri-dev', '--', ...options],
    {
      cwd: path.join(REPOSITORY_ROOT, 'server'),
      stdio: 'inherit',
      env: { ...process.env, RUST_LOG: 'error' },
    },
  );
}

/**
 * Gives each worker a dev server of its own. Catalogue changes reach every
 * customer, so on the shared server they would disturb the other tests.
 */
export const test = base.extend<IsolatedFixtures, { serverUrl: string }>({
  serverUrl: [
    async ({}, provide, { parallelIndex }) => {
      const offset = portOffset + ISOLATED_PORT_OFFSET + parallelIndex;
      const url = getOrigin('server', offset);
      const server = spawnServer(offset);
      await runWithServer(server, { url, timeoutMs: STARTUP_TIMEOUT_MS }, () =>
        provide(url),
      );
    },
    { scope: 'worker', timeout: STARTUP_TIMEOUT_MS },
  ],
  viewport: DESKTOP_VIEWPORT,
  publicApi: async ({ serverUrl }, provide) => {
    const api = await request.newContext({ baseURL: serverUrl });
    await provide(api);
    await api.dispose();
  },
  openConsole: async ({ context, serverUrl }, provide) => {
    const token = await createDevSession(
      serverUrl,
      createUniqueEmail(),
      'operator',
    );
    await context.addInitScript(
      ([key, value]) => localStorage.setItem(key, value),
      [OPERATOR_TOKEN_KEY, token] as const,
    );
    await provide(async consolePath => {
      const page = await context.newPage();
      await page.goto(`${serverUrl}/console${consolePath}`);
      return page;
    });
  },
});

export { expect };
