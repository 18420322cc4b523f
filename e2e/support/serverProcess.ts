import type { ChildProcess } from 'node:child_process';
import { once } from 'node:events';

import { expect } from '@playwright/test';

/** Calls `callback` once `server` answers at `url`, and stops `server` afterwards. */
export async function runWithServer(
  server: ChildProcess,
  { url, timeoutMs }: { url: string; timeoutMs: number },
  callback: () => Promise<void>,
): Promise<void> {
  const exited = once(server, 'exit');
  try {
    await expect(() => fetch(`${url}/health`)).toPass({ timeout: timeoutMs });
    await callback();
  } finally {
    server.kill();
    await exited;
  }
}
