import { setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL_MS = 250;
const TIMEOUT_MS = 5 * 60_000;

/** Calls `attempt` until it returns a truthy value, and returns that value. */
export async function waitUntil<Value>(
  description: string,
  attempt: () => Promise<Value | false | undefined>,
): Promise<Value> {
  const deadline = Date.now() + TIMEOUT_MS;
  while (Date.now() < deadline) {
    const value = await attempt();
    if (value) {
      return value;
    }
    await sleep(POLL_INTERVAL_MS);
  }
  throw new Error(`timeout of ${TIMEOUT_MS} ms waiting for ${description}`);
}
