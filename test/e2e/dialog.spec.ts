import { openCard } from './actions';
import { expect, test } from './fixtures';

test('the second tap of a double tap does not close the dialog that the first opened', async ({
  page,
}) => {
  await page.goto('/preview.html?scenario=sample');
  await openCard(page, 'GET /v1/orders');
  const button = page.getByRole('button', { name: 'Change state', exact: true });
  await button.waitFor();
  await page.clock.install();
  await page.clock.pauseAt(Date.now() + 60_000);
  const { x, y } = await button.boundingBox();
  await page.touchscreen.tap(x + 10, y + 10);
  await page.getByRole('dialog').waitFor();

  await page.touchscreen.tap(x + 10, y + 10);

  await expect(page.getByRole('dialog')).toBeVisible();
});
