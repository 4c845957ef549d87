import { defineConfig } from '@playwright/test';

import {
  API_PORT,
  API_URL,
  findChromium,
  PREVIEW_PORT,
  PREVIEW_URL,
} from './e2e/support/environment';

export default defineConfig({
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: PREVIEW_URL,
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium(), args: ['--disable-gpu', '--disable-quic'] },
  },
  projects: [
    { name: 'e2e', testDir: 'e2e/flows' },
    { name: 'screenshots', testDir: 'e2e/screenshots', timeout: 600_000 },
    { name: 'bench', testDir: 'e2e/bench', timeout: 900_000 },
  ],
  webServer: [
    {
      command: 'go -C server run ./dev -temporary',
      env: { HOST: '127.0.0.1', PORT: String(API_PORT) },
      url: `${API_URL}/healthz`,
      timeout: 600_000,
      gracefulShutdown: { signal: 'SIGINT', timeout: 30_000 },
    },
    {
      command: `sirv dist-web --host 127.0.0.1 --port ${PREVIEW_PORT} --etag --quiet`,
      url: PREVIEW_URL,
    },
  ],
});
