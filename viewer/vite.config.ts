import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { gzipSync } from 'node:zlib';
import { defineConfig, type Plugin } from 'vite';

/** The server sends `<file>.gz` to clients that accept gzip. */
const writeGzipFiles: Plugin = {
  name: 'write-gzip-files',
  writeBundle({ dir = '' }, bundle) {
    for (const fileName of Object.keys(bundle)) {
      const filePath = path.join(dir, fileName);
      writeFileSync(
        `${filePath}.gz`,
        gzipSync(readFileSync(filePath), { level: 9 }),
      );
    }
  },
};

export default defineConfig({
  base: '/viewer/',
  plugins: [writeGzipFiles],
  build: {
    // Safari 15 is the first with WebGL 2; Android WebViews can be years old.
    target: ['safari15', 'chrome87'],
    modulePreload: { polyfill: false },
    // three.js is one chunk; `npm run benchmark:viewer` checks the real budget.
    chunkSizeWarningLimit: 800,
  },
});
