import {
  expectFullyInViewport,
  getAlert,
  getButton,
  getField,
  launchApp,
  openCard,
  openTab,
} from './actions';
import { expect, test } from './fixtures';

const SMALL_PHONE = { width: 375, height: 667 };
/** The preview has no keyboard, so the viewport shrinks by the height of one. */
const SMALL_PHONE_WITH_KEYBOARD = { width: 375, height: 667 - 300 };

test.use({ viewport: SMALL_PHONE });

for (const scenario of ['sample', 'go', 'all-shipped']) {
  test(`the tiles and the copy button need no scrolling in scenario ${scenario}`, async ({
    page,
  }) => {
    await launchApp(page, scenario);

    for (const label of ['High impact', 'Ready gates', 'Consumer total', 'Active cards']) {
      await expectFullyInViewport(getButton(page, new RegExp(`^${label}: `)));
    }
    await expectFullyInViewport(getButton(page, 'Copy diff receipt'));
  });
}

test('tapping a matrix cell scrolls its cards into view', async ({ page }) => {
  await launchApp(page, 'sample');
  await getButton(page, 'Matrix').tap();

  await getButton(page, /^Medium risk, 6–20 consumers: 2 cards/).tap();

  await expectFullyInViewport(getButton(page, /^PATCH \/v1\/subscriptions\/{id}, Request shape/));
  await expect(getButton(page, /^GET \/v1\/invoices\/{id}\/lines, Deprecation/)).toBeInViewport();
});

test('a refused Save scrolls to the first invalid field', async ({ page }) => {
  await launchApp(page, 'sample');
  await getButton(page, 'New card').tap();
  await getField(page, 'Route').fill('orders');
  await getField(page, 'Next release action').fill('x'.repeat(2001));
  await expect(getField(page, 'Route')).not.toBeInViewport();

  await getButton(page, 'Save').tap();

  await expect(getField(page, 'Route')).toBeFocused();
  await expectFullyInViewport(getField(page, 'Route'));
  await expectFullyInViewport(getAlert(page, 'Route must start with "/"'));
});

test('two taps from the dashboard focus a missing fallback plan', async ({ page }) => {
  await launchApp(page, 'sample');

  await getButton(page, /^GET \/v1\/orders, Blocked, Add a fallback plan/).tap();
  await getButton(page, 'Fallback plan, to do. Add').tap();

  await expect(getField(page, 'Fallback plan')).toBeFocused();
  await expectFullyInViewport(getField(page, 'Fallback plan'));
});

test('the focused field and Save stay in view above the keyboard', async ({ page }) => {
  await launchApp(page, 'sample');
  await getButton(page, 'New card').tap();
  await getField(page, 'Next release action').tap();

  await page.setViewportSize(SMALL_PHONE_WITH_KEYBOARD);

  await expectFullyInViewport(getButton(page, 'Save'));
  await expectFullyInViewport(getField(page, 'Next release action'));
});

test('the field and buttons of a dialog stay in view above the keyboard', async ({ page }) => {
  await launchApp(page, 'sample');
  await openCard(page, 'GET /v1/orders');
  await getButton(page, 'Add note').tap();
  await getField(page, 'Note').fill('Partner A confirmed.\nPartner B is still open.');

  await page.setViewportSize(SMALL_PHONE_WITH_KEYBOARD);

  await expectFullyInViewport(getButton(page, 'Cancel'));
  await expectFullyInViewport(getButton(page, 'Save'));
  await expectFullyInViewport(getField(page, 'Note'));
});

test('the erase dialog keeps its field and buttons in view above the keyboard', async ({
  page,
}) => {
  await launchApp(page, 'sample');
  await openTab(page, 'Settings');
  await getButton(page, /^Erase all data/).tap();
  await expect(getField(page, 'Type ERASE to confirm')).toBeFocused();

  await page.setViewportSize(SMALL_PHONE_WITH_KEYBOARD);

  await expectFullyInViewport(getButton(page, 'Cancel'));
  await expectFullyInViewport(getButton(page, 'Erase'));
  await expectFullyInViewport(getField(page, 'Type ERASE to confirm'));
});
