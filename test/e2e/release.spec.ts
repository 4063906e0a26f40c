import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';
import { parse } from 'csv-parse/sync';

import {
  changeState,
  createCard,
  downloadFile,
  getAlert,
  getButton,
  getField,
  launchApp,
  openCard,
  openTab,
} from './actions';
import { expect, test } from './fixtures';

test.use({ permissions: ['clipboard-read', 'clipboard-write'] });

async function addRequirement(page: Page, label: string, text: string) {
  await getButton(page, `${label}, to do. Add`).tap();
  await getField(page, label).fill(text);
  await getButton(page, 'Save').tap();
  await expect(page.getByRole('img', { name: `${label}, done` })).toBeVisible();
}

test('a fresh install shows zero tiles, and disables copy and export', async ({ page }) => {
  await launchApp(page);

  await expect(page.getByText('No endpoint changes yet')).toBeVisible();
  for (const label of ['High impact', 'Ready gates', 'Consumer total', 'Active cards']) {
    await expect(getButton(page, `${label}: 0`)).toBeVisible();
  }
  await expect(getButton(page, 'Copy diff receipt')).toBeDisabled();
  await expect(getButton(page, 'Export CSV')).toBeDisabled();
});

test('a new card reaches Ready, is copied as a receipt, and survives a reload', async ({
  page,
}) => {
  await launchApp(page);

  await test.step('create a blocked card', async () => {
    await createCard(
      page,
      { Route: '/v1/orders', Owner: 'Checkout', Consumers: '10' },
      { Risk: 'High' },
    );
    await expect(page.getByText('No fallback for breaking change')).toBeVisible();
  });

  await test.step('meet the gate requirements', async () => {
    await addRequirement(page, 'Fallback plan', 'Serve both shapes.');
    await addRequirement(page, 'Validation proof', 'Contract suite green.');
    await changeState(page, 'In review');
    await changeState(page, 'Approved');
    await expect(page.getByText('Approved with proof')).toBeVisible();
  });

  await test.step('copy the receipt', async () => {
    await getButton(page, 'Back').tap();
    await getButton(page, 'Copy diff receipt').tap();
    await expect(getAlert(page, 'Receipt copied')).toBeVisible();

    const receipt = await page.evaluate(() => navigator.clipboard.readText());
    expect(receipt.split(/\r?\n/)).toEqual([
      expect.stringMatching(/^Generated /),
      '',
      'GET /v1/orders: Added; compat Unknown; no notes',
      'Impact: High (score 4)',
      'Gate: Ready (approved with proof)',
      'Consumers: 10',
      'Fallback: Serve both shapes.',
      'Proof: Contract suite green.',
      'Next action: none recorded',
      'Owner: Checkout (Approved)',
      '',
      'Totals: 1 card, 1 high impact, 10 consumers. Gates: 0 blocked, 0 needing proof, 1 ready, 0 released. Release check: Go.',
    ]);
  });

  await test.step('reload', async () => {
    await page.reload();
    await expect(getButton(page, 'Ready gates: 1')).toBeVisible();
    await openCard(page, 'GET /v1/orders, Added, Approved, High impact, Ready');
    await expect(page.getByText('Serve both shapes.')).toBeVisible();
    await expect(page.getByText('Contract suite green.')).toBeVisible();
    await expect(page.getByText('Draft → In review')).toBeVisible();
    await expect(page.getByText('In review → Approved')).toBeVisible();
  });
});

test('a release goes from its first card to a CSV and the archive', async ({ page }) => {
  await launchApp(page);

  await test.step('enter two cards', async () => {
    await createCard(
      page,
      {
        Route: 'post /v1/refunds',
        Owner: '=SUM(A1)',
        Consumers: '1,200',
        'Compatibility notes': 'Adds "reason", an optional field.\nIt’s ignored by old clients.',
        'Validation proof': 'Canary at 5%.',
      },
      { Risk: 'Critical', 'Backward compatible': 'Yes' },
    );
    await getButton(page, 'Back').tap();
    await createCard(
      page,
      { Route: '/v1/payouts', Owner: 'Payments', 'Validation proof': 'Sandbox settled.' },
      { 'Backward compatible': 'Yes' },
    );
    await getButton(page, 'Back').tap();
    await expect(page.getByText('Hold', { exact: true })).toBeVisible();
  });

  await test.step('ship both through the selection', async () => {
    await getButton(page, 'All cards').tap();
    for (const stateLabel of ['In review', 'Approved', 'Shipped']) {
      await getButton(page, 'Select cards').tap();
      await getButton(page, 'Select all').tap();
      await changeState(page, stateLabel);
    }
    await openTab(page, 'Dashboard');
    await expect(page.getByText('All shipped')).toBeVisible();
  });

  await test.step('export the CSV', async () => {
    await getButton(page, 'Export CSV').tap();
    const { filename, path } = await downloadFile(page, getButton(page, 'Share CSV'));

    expect(filename).toMatch(/^endpoint-changes-\d{8}-\d{4}\.csv$/);
    expect(parse(await readFile(path), { bom: true, columns: true })).toMatchObject([
      {
        route: '/v1/refunds',
        method: 'POST',
        owner: "'=SUM(A1)",
        consumerCount: '1200',
        impactLevel: 'High',
        gate: 'Released',
        compatibilityNotes: 'Adds "reason", an optional field.\nIt’s ignored by old clients.',
      },
      { route: '/v1/payouts', method: 'GET', impactLevel: 'Low', gate: 'Released' },
    ]);
  });

  await test.step('archive the shipped cards', async () => {
    await getButton(page, 'Back').tap();
    await getButton(page, 'Archive shipped cards').tap();
    await expect(getButton(page, 'Active cards: 0')).toBeVisible();
    await expect(getButton(page, 'Show 2 archived cards')).toBeVisible();
  });
});
