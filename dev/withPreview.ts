import { spawn } from 'node:child_process';
import path from 'node:path';
import { setTimeout as delay } from 'node:timers/promises';

import { chromium, type Browser } from '@playwright/test';

import { findChromium } from './findChromium';
import { getPreviewUrl } from './previewUrl';

const PORT = 8083;
const STARTUP_TIMEOUT_MS = 60_000;
const POLL_INTERVAL_MS = 500;

async function waitForServer(url: string): Promise<void> {
  for (let elapsedMs = 0; elapsedMs < STARTUP_TIMEOUT_MS; elapsedMs += POLL_INTERVAL_MS) {
    const response = await fetch(url).catch(() => undefined);
    if (response?.ok) return;
    await delay(POLL_INTERVAL_MS);
  }
  throw new Error(`${url} did not respond within ${STARTUP_TIMEOUT_MS} ms.`);
}

/** Runs `task` with Chromium and the URL of the production preview, then stops both. */
export async function withPreview<T>(
  task: (browser: Browser, previewUrl: string) => Promise<T>,
): Promise<T> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  // `--no-dev` gives the production transforms, but only if no development ones are cached.
  const server = spawn(
    process.execPath,
    ['--import', 'tsx', path.join(__dirname, 'startDevServer.ts'), '--no-dev', '--clear'],
    {
      env: {
        ...process.env,
        PORT: String(PORT),
        CI: '1',
        // With `--no-dev`, Expo does not read .env.development.
        EXPO_PUBLIC_FOLDER: 'dev/public',
        EXPO_NO_TELEMETRY: '1',
        EXPO_UNSTABLE_HEADLESS: '1',
      },
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  );
  try {
    const previewUrl = `${getPreviewUrl(PORT)}?production`;
    await waitForServer(previewUrl);
    // The first visit builds the bundle, which takes longer than any default timeout.
    const page = await browser.newPage();
    await page.goto(previewUrl, { timeout: 0 });
    await page.close();
    return await task(browser, previewUrl);
  } finally {
    server.kill();
    await browser.close();
  }
}
