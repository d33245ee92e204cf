import { defineConfig } from '@playwright/test';
import { launchOptions, ORIGIN, phone, PORT } from './e2e/support/browser';

export default defineConfig({
  testDir: 'e2e',
  projects: [
    { name: 'tests', testMatch: '*.spec.ts' },
    { name: 'bench', testMatch: '*.bench.ts' },
  ],
  fullyParallel: true,
  workers: process.env.CI ? 2 : 4,
  timeout: 90_000,
  expect: { timeout: 10_000 },
  reporter: 'list',
  use: { baseURL: ORIGIN, actionTimeout: 15_000, launchOptions, serviceWorkers: 'block', ...phone },
  webServer: { command: `sirv dist/web --host 127.0.0.1 --port ${PORT} --quiet`, url: ORIGIN },
});
