import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

export default defineConfig({
  base: '/console/',
  plugins: [react()],
  build: { chunkSizeWarningLimit: 2500 },
  server: {
    // The API has the console's origin in production.
    proxy: {
      '^/(?!console(/|$))': process.env.API_BASE_URL ?? 'http://127.0.0.1:8080',
    },
  },
});
