import type { Locator, Page } from '@playwright/test';

import { expect } from './fixtures';

/** Without `scenario`, the preview uses the data persisted in the test's own browser context. */
export async function launchApp(page: Page, scenario?: string) {
  await page.goto(scenario === undefined ? '/preview.html' : `/preview.html?scenario=${scenario}`);
  await expect(page.getByRole('tab', { name: 'Dashboard' })).toBeVisible();
}

export function getButton(scope: Page | Locator, name: string | RegExp) {
  return scope.getByRole('button', { name, exact: true });
}

export function getField(page: Page, name: string) {
  return page.getByRole('textbox', { name, exact: true });
}

export function getAlert(page: Page, text: string) {
  return page.getByRole('alert').filter({ hasText: text });
}

/** The rows of the card list whose accessible name contains `name`. */
export function getRows(page: Page, name?: string) {
  return page.getByRole('link', { name });
}

export async function openTab(page: Page, name: string) {
  await page.getByRole('tab', { name }).tap();
}

export async function openCard(page: Page, name: string) {
  await openTab(page, 'Cards');
  await getRows(page, name).tap();
}

/** Starts on a tab, and ends on the new card's detail. Both records are keyed by field label. */
export async function createCard(
  page: Page,
  texts: Record<string, string>,
  choices: Record<string, string> = {},
) {
  await getButton(page, 'New card').first().tap();
  for (const [label, text] of Object.entries(texts)) await getField(page, label).fill(text);
  for (const [label, choice] of Object.entries(choices)) {
    await page.getByRole('radio', { name: `${label}: ${choice}`, exact: true }).tap();
  }
  await getButton(page, 'Save').tap();
  await expect(getButton(page, 'Change state')).toBeVisible();
}

export async function changeState(page: Page, stateLabel: string) {
  await getButton(page, 'Change state').tap();
  await getButton(page.getByRole('dialog'), new RegExp(`^${stateLabel},`)).tap();
  await expect(page.getByRole('dialog')).toBeHidden();
}

/** Taps `button`, and returns the file that the preview downloads in place of sharing or saving. */
export async function downloadFile(page: Page, button: Locator) {
  const [download] = await Promise.all([page.waitForEvent('download'), button.tap()]);
  return { filename: download.suggestedFilename(), path: await download.path() };
}

export async function expectFullyInViewport(locator: Locator) {
  // Layout in fractional pixels can leave the ratio just below 1.
  await expect(locator).toBeInViewport({ ratio: 0.99 });
}
