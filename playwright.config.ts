import { defineConfig } from '@playwright/test';

import { findChromium } from './dev/findChromium';

// Differs from the default port of `npm run dev`, so that both servers can run at once.
const port = Number(process.env.PORT ?? 8082);
const baseURL = `http://localhost:${port}`;

export default defineConfig({
  testDir: 'test/e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  retries: 0,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: ['--disable-background-networking', '--disable-component-update', '--disable-quic'],
    },
  },
  webServer: {
    command: 'npm run dev',
    // The bundle that preview.html loads. Its first response arrives when Metro has built it.
    url: `${baseURL}/dev/index.bundle?platform=web&dev=true&minify=false&transform.reactCompiler=true`,
    timeout: 600_000,
    env: {
      PORT: String(port),
      // Turns off file watching, so that an edit cannot reload the page during a test.
      CI: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
    },
  },
});
