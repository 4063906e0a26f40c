import { chromium } from '@playwright/test';
import path from 'node:path';

import { LOGO_PATH } from '@/constants/logo';

import { findChromium } from './findChromium';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../assets/icons');
const IMAGE_SIZE_PX = 1024;

const MARK_VIEW_BOX_SIZE = 24;

interface IconVariant {
  filename: string;
  /** Side of the image in the mark's units. A larger canvas gives a smaller mark. */
  canvasSize: number;
  hasBackground: boolean;
}

// An adaptive layer is 108 dp wide, or 54 units at 2 dp each. The mark's 57 dp diagonal fits the
// 66 dp safe zone. A launcher shows the central 72 dp, which equal the 36 units of icon.png.
const ICON_VARIANTS: readonly IconVariant[] = [
  { filename: 'icon.png', canvasSize: 36, hasBackground: true },
  { filename: 'adaptive-foreground.png', canvasSize: 54, hasBackground: false },
  { filename: 'adaptive-monochrome.png', canvasSize: 54, hasBackground: false },
];

function formatIconPage({ canvasSize, hasBackground }: IconVariant): string {
  const origin = (MARK_VIEW_BOX_SIZE - canvasSize) / 2;
  return `
    <body style="margin: 0; background: ${hasBackground ? 'black' : 'transparent'}">
      <svg viewBox="${origin} ${origin} ${canvasSize} ${canvasSize}" style="display: block">
        <path d="${LOGO_PATH}" fill="none" stroke="white" stroke-width="2" stroke-linecap="square" />
      </svg>
    </body>`;
}

async function generateIcons(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  try {
    const page = await browser.newPage({
      viewport: { width: IMAGE_SIZE_PX, height: IMAGE_SIZE_PX },
    });
    for (const variant of ICON_VARIANTS) {
      const outputPath = path.join(OUTPUT_DIRECTORY, variant.filename);
      await page.setContent(formatIconPage(variant));
      await page.screenshot({ path: outputPath, omitBackground: !variant.hasBackground });
      console.log(`Wrote ${path.relative(process.cwd(), outputPath)}`);
    }
  } finally {
    await browser.close();
  }
}

void generateIcons();
