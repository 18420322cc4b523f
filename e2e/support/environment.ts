import { execSync } from 'node:child_process';
import path from 'node:path';

import { getOrigin, parsePortOffset } from '../../dev/ports';

export const REPOSITORY_ROOT = path.resolve(__dirname, '../..');

// Keeps a test run's ports and database apart from those of `npm run dev`.
const E2E_PORT_OFFSET = 10;

export const reusesDevServices = process.env.E2E_REUSE_DEV === '1';

export const portOffset =
  parsePortOffset(process.env.DEV_PORT_OFFSET) +
  (reusesDevServices ? 0 : E2E_PORT_OFFSET);

export const apiBaseUrl = getOrigin('server', portOffset);
export const previewUrl = getOrigin('preview', portOffset);
export const inboxUrl = getOrigin('inbox', portOffset);
export const consoleUrl = `${getOrigin(reusesDevServices ? 'console' : 'server', portOffset)}/console`;

export function findChromium(): string {
  return (
    process.env.CHROMIUM_PATH ??
    execSync(
      'command -v chromium || command -v chromium-browser || command -v google-chrome || { echo "Chromium is not on PATH; set CHROMIUM_PATH" >&2; exit 1; }',
      { encoding: 'utf8' },
    ).trim()
  );
}
