import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { deserializeBackup } from '@/storage/backupFile';

import { launchWithValues } from './storeHelpers';

// The fixtures are what version 1 wrote. When a test here fails, fix the code, never the fixture.
function readFixture(name) {
  return readFileSync(join(__dirname, '../fixtures/schema-v1', `${name}.json`));
}

async function openStoredValues() {
  const entries = ['migration', 'settings', 'endpoints'].map((key) => [
    key,
    readFixture(key).toString(),
  ]);
  return (await launchWithValues(Object.fromEntries(entries))).store.getSnapshot();
}

async function openBackupFile() {
  return deserializeBackup(readFixture('backup-file'));
}

function formatValues(record, fields) {
  return fields.map((field) => String(record[field])).join(' ');
}

describe.each([
  ['stored values', openStoredValues],
  ['backup file', openBackupFile],
])('schema version 1, %s', (_source, openFixture) => {
  it('opens the settings', async () => {
    expect((await openFixture()).settings).toEqual({
      defaultOwner: 'Checkout',
      receiptHeader: 'Orders API, release 2027.02',
    });
  });

  it('opens every card', async () => {
    const { endpoints } = await openFixture();
    const fields =
      'method route changeType owner consumerCount risk state backwardCompatible archived';

    expect(endpoints.map((endpoint) => formatValues(endpoint, fields.split(' ')))).toEqual([
      'GET /v1/orders/{id} ResponseShape Checkout 10 High InReview No false',
      'POST /v1/refunds Added Billing 0 Low Draft Yes false',
      'DELETE /v1/carts/:id Removed Checkout 5 Medium Approved Unknown false',
      'PUT /v1/customers Renamed Accounts 21 Critical Shipped Partial false',
      'PATCH /v1/invoices RequestShape Billing 6 High RolledBack No false',
      'POST /oauth/token Auth Identity 100000 Critical Draft No false',
      'OTHER /_ping Behavior Platform 1 Low Draft Yes false',
      'GET /v1/trends Deprecation Search 20 Medium Draft Partial false',
      'GET /v2/search VersionBump Search 1200 Medium Draft Yes true',
    ]);
  });

  it('opens the id, text and timestamps of a card', async () => {
    expect((await openFixture()).endpoints[0]).toMatchObject({
      id: 'ff35bd7e-5140-432e-b3e9-bdc046e59e4e',
      compatibilityNotes: '"total" becomes an object.\nGröße, 注文 and 🚀 stay.',
      consumerImpact: 'Mobile app below 5.2 reads a number.',
      fallbackPlan: 'Turn the flag off.',
      validationProof: 'Contract suite green.',
      nextReleaseAction: 'Confirm the cut-over date.',
      createdAt: '2027-01-04T09:00:00.000Z',
      updatedAt: '2027-01-04T14:00:00.000Z',
    });
  });

  it('opens every timeline', async () => {
    const { endpoints } = await openFixture();

    expect(endpoints.map(({ events }) => events.length)).toEqual([6, 1, 1, 2, 1, 1, 1, 1, 2]);
  });

  it('opens every kind of event', async () => {
    const { endpoints } = await openFixture();
    const events = [...endpoints[0].events, endpoints[3].events[1]];
    const fields = ['at', 'kind', 'fromState', 'toState', 'text'];

    expect(events.map((event) => formatValues(event, fields).trimEnd())).toEqual([
      '2027-01-04T09:00:00.000Z Created null Draft',
      '2027-01-04T10:00:00.000Z Edited null null fallbackPlan',
      '2027-01-04T11:00:00.000Z StateChanged Draft InReview',
      '2027-01-04T12:00:00.000Z Note null null Partner confirmed.',
      '2027-01-04T13:00:00.000Z Archived null null',
      '2027-01-04T14:00:00.000Z Restored null null',
      '2027-01-04T23:00:00.000Z StateChanged Approved Shipped Shipped with gate Needs proof (no validation proof)',
    ]);
  });
});

it('finds no corrupt value among the stored values of schema version 1', async () => {
  expect(await openStoredValues()).toMatchObject({ status: 'ready', corruptDataKeys: [] });
});
