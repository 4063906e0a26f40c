import type { Page } from '@playwright/test';

export type Step = (page: Page) => Promise<unknown>;

type Role = Parameters<Page['getByRole']>[0];

export function tapControl(name: string | RegExp, role: Role = 'button'): Step {
  return (page) => page.getByRole(role, { name, exact: true }).first().tap();
}

export function openTab(name: string): Step {
  return tapControl(name, 'tab');
}

/** Opens the card at `index` in the list. */
export function openCard(index: number): Step {
  return async (page) => {
    await openTab('Cards')(page);
    await page.getByRole('link').nth(index).tap();
  };
}

export function enterText(label: string, text: string, role: Role = 'textbox'): Step {
  return (page) => page.getByRole(role, { name: label, exact: true }).fill(text);
}

/** Drags the second row by `distance` pixels, and keeps holding it. */
export function dragRow(distance: number): Step {
  return async (page) => {
    const row = page.getByRole('link').nth(1);
    await row.hover({ position: { x: 160, y: 20 } });
    const { y } = await row.evaluate((element) => element.getBoundingClientRect());
    await page.mouse.down();
    await page.mouse.move(160 + distance, y + 20, { steps: 10 });
  };
}

export function releaseRow(): Step {
  return (page) => page.mouse.up();
}

export function pickBackupFile(content: string): Step {
  return async (page) => {
    const [chooser] = await Promise.all([
      page.waitForEvent('filechooser'),
      tapControl(/^Restore a backup/)(page),
    ]);
    await chooser.setFiles({
      name: 'backup.json',
      mimeType: 'application/json',
      buffer: Buffer.from(content),
    });
  };
}
