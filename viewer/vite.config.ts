import { defineConfig } from 'vite';

export default defineConfig({
  base: '/viewer/',
  build: {
    // The oldest WebViews with WebGL 2 that the app's minimum OS versions have.
    target: ['safari15', 'chrome87'],
    modulePreload: { polyfill: false },
    // three.js is one chunk; `npm run benchmark:viewer` checks the real budget.
    chunkSizeWarningLimit: 800,
  },
});
