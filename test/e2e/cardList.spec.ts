import type { Locator } from '@playwright/test';

import { generateEndpoints } from '@/dev/data/generatedRelease';
import { sortEndpoints } from '@/domain/queries';

import { expectFullyInViewport, getAlert, getButton, getRows, launchApp, openTab } from './actions';
import { expect, test } from './fixtures';
import { startTouch, swipeRow } from './touch';

const ACTIVE_CARD = 'POST /v2/oauth/token';
const ARCHIVED_CARD = 'POST /v1/payouts';

async function getLeftEdge(row: Locator) {
  return (await row.boundingBox())?.x;
}

test.describe('with the sample release', () => {
  test.beforeEach(async ({ page }) => {
    await launchApp(page, 'sample');
    await openTab(page, 'Cards');
    await expect(getRows(page)).toHaveCount(9);
  });

  test('a left swipe archives the card', async ({ page }) => {
    await swipeRow(getRows(page, ACTIVE_CARD), 'left');

    await expect(getRows(page)).toHaveCount(8);
    await page.getByRole('checkbox', { name: 'Archived' }).tap();
    await expect(getRows(page, ACTIVE_CARD)).toHaveAccessibleName(/Archived/);
  });

  test('Undo returns an archived card to the list', async ({ page }) => {
    await swipeRow(getRows(page, ACTIVE_CARD), 'left');
    await expect(getRows(page, ACTIVE_CARD)).toBeHidden();

    await getButton(page, 'Undo').tap();

    await expect(getAlert(page, 'Card restored')).toBeVisible();
    await expectFullyInViewport(getRows(page, ACTIVE_CARD));
  });

  test('a right swipe adds a Draft duplicate, and closes the row', async ({ page }) => {
    await swipeRow(getRows(page, ACTIVE_CARD), 'right');

    await expect(getRows(page, `${ACTIVE_CARD}, Auth, Draft`)).toBeVisible();
    await expect.poll(() => getLeftEdge(getRows(page, `${ACTIVE_CARD}, Auth, Approved`))).toBe(0);
  });

  test('a left swipe restores an archived card', async ({ page }) => {
    await page.getByRole('checkbox', { name: 'Archived' }).tap();
    await expect(getRows(page)).toHaveCount(3);

    await swipeRow(getRows(page, ARCHIVED_CARD), 'left');

    await expect(getRows(page)).toHaveCount(2);
    await openTab(page, 'Dashboard');
    await expect(getButton(page, 'Active cards: 10')).toBeVisible();
  });

  test('a short swipe neither changes nor opens the card', async ({ page }) => {
    const row = getRows(page, ACTIVE_CARD);
    const touch = await startTouch(row);
    await touch.moveHorizontally(-45);
    await expect.poll(() => getLeftEdge(row)).toBeLessThan(0);

    await touch.release();

    await expect.poll(() => getLeftEdge(row)).toBe(0);
    await expect(getRows(page)).toHaveCount(9);
  });

  test('a full swipe does not open the card', async ({ page }) => {
    await swipeRow(getRows(page, ACTIVE_CARD), 'right');

    await expect(getAlert(page, 'Card duplicated')).toBeVisible();
    await expect(page.getByRole('heading', { name: 'Cards' })).toBeVisible();
  });

  test('a long press starts a selection with that card', async ({ page }) => {
    const touch = await startTouch(getRows(page, ACTIVE_CARD));
    await expect(page.getByRole('heading', { name: '1 selected' })).toBeVisible();
    await touch.release();

    await page.getByRole('checkbox', { name: 'GET /v1/orders' }).tap();

    await expect(page.getByRole('heading', { name: '2 selected' })).toBeVisible();
    await expect(page.getByRole('checkbox', { name: ACTIVE_CARD })).toBeChecked();
  });
});

test('a list of 500 cards renders few rows, and scrolls to its last card', async ({ page }) => {
  test.slow();
  const { method, route } = sortEndpoints(generateEndpoints(500)).at(-1)!;
  const lastRow = getRows(page, `${method} ${route},`);
  await launchApp(page, 'cards-500');
  await openTab(page, 'Cards');
  await getRows(page).first().hover();

  // A virtualized list grows as it measures rows, so one scroll does not reach its end.
  await expect(async () => {
    await page.mouse.wheel(0, 50_000);
    expect(await lastRow.count()).toBe(1);
  }).toPass({ intervals: [100] });
  await lastRow.scrollIntoViewIfNeeded();

  await expectFullyInViewport(lastRow);
  expect(await getRows(page).count()).toBeLessThan(100);
});
