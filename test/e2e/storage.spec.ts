import { readFile } from 'node:fs/promises';

import type { FileChooser, Page } from '@playwright/test';

import {
  changeState,
  createCard,
  downloadFile,
  getAlert,
  getButton,
  getField,
  getRows,
  launchApp,
  openCard,
  openTab,
} from './actions';
import { expect, test } from './fixtures';

async function deleteCard(page: Page, name: string) {
  await openCard(page, name);
  await getButton(page, 'More actions').tap();
  await getButton(page.getByRole('dialog', { name: 'Card actions' }), 'Delete').tap();
  await getButton(page.getByRole('dialog', { name: 'Delete card' }), 'Delete').tap();
  await expect(getAlert(page, 'Card deleted')).toBeVisible();
}

async function saveBackup(page: Page) {
  await openTab(page, 'Settings');
  const { path } = await downloadFile(page, getButton(page, /^Save a backup/));
  const { endpoints, settings } = JSON.parse(await readFile(path, 'utf8'));
  return { path, content: { endpoints, settings } };
}

async function pickBackupFile(page: Page, file: Parameters<FileChooser['setFiles']>[0]) {
  await openTab(page, 'Settings');
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    getButton(page, /^Restore a backup/).tap(),
  ]);
  await fileChooser.setFiles(file);
}

test('a deleted card is still gone after a reload', async ({ page }) => {
  await launchApp(page);
  await createCard(page, { Route: '/v1/orders', Owner: 'Checkout' });
  await getButton(page, 'Back').tap();
  await createCard(page, { Route: '/v1/refunds', Owner: 'Payments' });
  await changeState(page, 'In review');
  await getButton(page, 'Back').tap();

  await deleteCard(page, 'GET /v1/refunds');
  await page.reload();

  await openTab(page, 'Cards');
  await expect(getRows(page)).toHaveText([/\/v1\/orders/]);
});

test('a change in the sample scenario leaves the persisted cards untouched', async ({ page }) => {
  await launchApp(page);
  await createCard(page, { Route: '/v1/refunds', Owner: 'Payments' });

  await launchApp(page, 'sample');
  await expect(getButton(page, 'Active cards: 9')).toBeVisible();
  await deleteCard(page, 'GET /v1/orders');

  await launchApp(page);
  await openTab(page, 'Cards');
  await expect(getRows(page)).toHaveText([/\/v1\/refunds/]);
});

test('a backup restores the cards, timelines and settings after an erase', async ({ page }) => {
  await launchApp(page, 'sample');
  const originalBackup = await saveBackup(page);

  await getButton(page, /^Erase all data/).tap();
  await getField(page, 'Type ERASE to confirm').fill('ERASE');
  await getButton(page, 'Erase').tap();
  await openTab(page, 'Dashboard');
  await expect(page.getByText('No endpoint changes yet')).toBeVisible();

  await pickBackupFile(page, originalBackup.path);
  await expect(page.getByRole('dialog')).toContainText('Adds 12 cards');
  await getButton(page, 'Restore').tap();
  await expect(getAlert(page, 'Backup restored')).toBeVisible();

  const restoredBackup = await saveBackup(page);
  expect(restoredBackup.content).toEqual(originalBackup.content);
});

test('a CSV file is refused as a backup, and nothing changes', async ({ page }) => {
  await launchApp(page, 'sample');

  await pickBackupFile(page, {
    name: 'endpoint-changes.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from('route,method\r\n/v1/orders,GET\r\n'),
  });

  await expect(page.getByRole('dialog', { name: 'Could not restore' })).toContainText(
    'This file is not a Routebrief backup',
  );
  await getButton(page, 'OK').tap();
  await openTab(page, 'Dashboard');
  await expect(getButton(page, 'Active cards: 9')).toBeVisible();
});
