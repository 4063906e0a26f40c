import { countUtf8Bytes, getUsagePercent, StorageFullError } from '@/storage/capacity';

import { buildFields } from '../builders';
import {
  buildPaddedEndpoint,
  launchStore,
  launchWithEndpoints,
  loadSnapshot,
} from './storeHelpers';

const CONTENT_ACTIONS = [
  ['a new card', (actions) => actions.createEndpoint(buildFields())],
  ['a note', (actions) => actions.addNote('padded', '注文🚀')],
  ['an edit', (actions, endpoint) => actions.editEndpoint('padded', { ...endpoint, risk: 'High' })],
];

const STATUS_ACTIONS = [
  ['archiving', (actions) => actions.archiveEndpoints(['padded'])],
  ['a state change', (actions) => actions.changeState(['padded'], 'InReview')],
  [
    'a state change in the editor',
    (actions, endpoint) => actions.editEndpoint('padded', { ...endpoint, state: 'InReview' }),
  ],
];

/** Runs `runAction` on a value of `byteCount` bytes, and resolves to the stored size after it. */
async function runAtSize(byteCount, runAction) {
  const endpoint = buildPaddedEndpoint(byteCount);
  const { actions, storage } = await launchWithEndpoints([endpoint]);
  await runAction(actions, endpoint);
  return Buffer.byteLength(storage.values.get('endpoints'));
}

describe.each([
  [1_900_000, CONTENT_ACTIONS],
  [2_000_000, STATUS_ACTIONS],
])('the limit of %i bytes', (maxByteCount, namedActions) => {
  async function measureGrowth(runAction) {
    return (await runAtSize(1000, runAction)) - 1000;
  }

  it.each(namedActions)('accepts %s that reaches it exactly', async (_name, runAction) => {
    const byteCount = maxByteCount - (await measureGrowth(runAction));

    expect(await runAtSize(byteCount, runAction)).toBe(maxByteCount);
  });

  it.each(namedActions)('refuses %s that passes it by one byte', async (_name, runAction) => {
    const byteCount = maxByteCount - (await measureGrowth(runAction)) + 1;

    await expect(runAtSize(byteCount, runAction)).rejects.toThrow(StorageFullError);
  });
});

describe('above the limits', () => {
  it('refuses a duplicate', async () => {
    const duplicateEndpoint = (actions, endpoint) => actions.duplicateEndpoint(endpoint);

    await expect(runAtSize(1_000_000, duplicateEndpoint)).rejects.toThrow(StorageFullError);
  });

  it('accepts an edit that shrinks the value', async () => {
    const shortenText = (actions, endpoint) =>
      actions.editEndpoint('padded', {
        ...endpoint,
        consumerImpact: endpoint.consumerImpact.slice(1000),
      });

    expect(await runAtSize(1_950_000, shortenText)).toBeLessThan(1_950_000);
  });

  it('accepts a deletion that leaves the value too large', async () => {
    const { actions, services } = await launchWithEndpoints([
      buildPaddedEndpoint(2_050_000),
      buildPaddedEndpoint(1000, { id: 'small' }),
    ]);

    await actions.deleteEndpoints(['small']);

    expect((await loadSnapshot(services)).endpointsByteCount).toBe(2_050_000);
  });
});

describe('a storage filled to the limit', () => {
  // Each card takes a little over 100,000 bytes, so 18 fit in 1,900,000.
  const LARGE_FIELDS = buildFields({ compatibilityNotes: '🚀'.repeat(25_000) });

  async function fillAndRestart() {
    const { actions, services } = await launchWithEndpoints([]);
    await Promise.allSettled(
      Array.from({ length: 25 }, () => actions.createEndpoint(LARGE_FIELDS)),
    );
    return launchStore(services);
  }

  it('opens every saved card after a restart', async () => {
    const { store } = await fillAndRestart();

    expect(store.getSnapshot().endpoints).toHaveLength(18);
  });

  it('accepts a new card as soon as one is deleted', async () => {
    const { actions, store } = await fillAndRestart();
    await expect(actions.createEndpoint(LARGE_FIELDS)).rejects.toThrow(StorageFullError);

    await actions.deleteEndpoints([store.getSnapshot().endpoints[0].id]);
    await actions.createEndpoint(LARGE_FIELDS);

    expect(store.getSnapshot().endpoints).toHaveLength(18);
  });
});

describe('usage', () => {
  it('counts UTF-8 bytes', () => {
    expect(countUtf8Bytes('aö注🚀')).toBe(10);
  });

  it.each([
    [0, 0],
    [1_519_999, 79],
    [1_520_000, 80],
    [1_900_000, 100],
    [2_000_000, 100],
  ])('reports %i bytes as %i percent', (byteCount, expected) => {
    expect(getUsagePercent(byteCount)).toBe(expected);
  });
});
