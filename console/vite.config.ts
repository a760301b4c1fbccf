import tailwindcss from '@tailwindcss/vite';
import react from '@vitejs/plugin-react';
import { defineConfig } from 'vitest/config';

const DEVELOPMENT_API_URL = 'http://127.0.0.1:8000';

export default defineConfig({
  plugins: [react(), tailwindcss()],
  server: {
    host: '127.0.0.1',
    port: 5173,
    strictPort: true,
    // The console calls its own origin, because the server serves its build in production.
    proxy: {
      '^/(auth|account|chat)(/|$)': DEVELOPMENT_API_URL,
      '/socket.io': { target: DEVELOPMENT_API_URL, ws: true },
    },
  },
  build: { chunkSizeWarningLimit: 1_000 },
  test: {
    environment: 'jsdom',
    maxWorkers: '100%',
    env: { TZ: 'Europe/London' },
    setupFiles: 'tests/setup.ts',
    testTimeout: 30_000,
  },
});
