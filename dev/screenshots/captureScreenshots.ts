import path from 'node:path';

import type { Browser, Page } from '@playwright/test';

import { withPreview } from '../withPreview';
import { SCENES, type Scene } from './scenes';

const OUTPUT_DIRECTORY = 'screenshots';
/** Longer than every animation, and shorter than a toast. */
const SETTLE_DELAY_MS = 450;

const DEVICES = [
  { name: '320x568', width: 320, height: 568, insets: { top: 20 }, fontScale: 1 },
  { name: '390x844', width: 390, height: 844, insets: { top: 47, bottom: 34 }, fontScale: 1 },
  { name: '430x932', width: 430, height: 932, insets: { top: 59, bottom: 34 }, fontScale: 1 },
  {
    name: '390x844-large-text',
    width: 390,
    height: 844,
    insets: { top: 47, bottom: 34 },
    fontScale: 2,
  },
];

type Device = (typeof DEVICES)[number];

/** The height of the content that the screen's scroll views hide. */
function measureOverflow(page: Page): Promise<number> {
  return page.evaluate(() =>
    Math.max(
      0,
      ...[...document.querySelectorAll('div')]
        .filter(
          (element) =>
            getComputedStyle(element).overflowY === 'auto' &&
            !element.closest('[aria-hidden="true"]'),
        )
        .map((element) => element.scrollHeight - element.clientHeight),
    ),
  );
}

async function captureScene(
  page: Page,
  previewUrl: string,
  device: Device,
  scene: Scene,
): Promise<void> {
  const { width, height, fontScale } = device;
  const basePath = path.join(OUTPUT_DIRECTORY, device.name, scene.name);
  await page.setViewportSize({ width, height });
  await page.goto(
    `${previewUrl}&scenario=${scene.scenario}${fontScale === 1 ? '' : `&fontScale=${fontScale}`}`,
  );
  await page.evaluate(() => document.fonts.ready);
  for (const step of scene.steps) await step(page);

  await page.waitForTimeout(SETTLE_DELAY_MS);
  await page.screenshot({ path: `${basePath}.png` });

  const overflow = await measureOverflow(page);
  if (overflow > 0) {
    await page.setViewportSize({ width, height: height + overflow });
    await page.waitForTimeout(SETTLE_DELAY_MS);
    await page.screenshot({ path: `${basePath}.full.png` });
  }
  await page.mouse.up();
}

async function captureDevice(
  browser: Browser,
  previewUrl: string,
  device: Device,
  scenes: readonly Scene[],
): Promise<void> {
  const context = await browser.newContext({
    deviceScaleFactor: 2,
    hasTouch: true,
    permissions: ['clipboard-write'],
  });
  const page = await context.newPage();
  const session = await context.newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets: device.insets });
  for (const scene of scenes) await captureScene(page, previewUrl, device, scene);
  console.log(`${scenes.length} scenes in ${path.join(OUTPUT_DIRECTORY, device.name)}`);
}

// The optional argument is a regular expression that selects scenes by name.
const namePattern = new RegExp(process.argv[2] ?? '');
const selectedScenes = SCENES.filter(({ name }) => namePattern.test(name));

void withPreview((browser, previewUrl) =>
  Promise.all(DEVICES.map((device) => captureDevice(browser, previewUrl, device, selectedScenes))),
);
