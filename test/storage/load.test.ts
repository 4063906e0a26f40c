import { buildEndpoint, buildFields, buildStoredValues } from '../builders';
import { createFakeServices } from '../fakes/fakeServices';
import {
  launchStore,
  launchWithEndpoints,
  launchWithValues,
  listIds,
  loadSnapshot,
  rejectWritesTo,
} from './storeHelpers';

const STORED_VALUES = buildStoredValues([buildEndpoint({ id: 'a' })], { defaultOwner: 'Billing' });

describe('a successful load', () => {
  it('opens a fresh install as empty', async () => {
    const { store } = await launchWithValues();

    expect(store.getSnapshot()).toMatchObject({ status: 'ready', endpoints: [] });
  });

  it.each([
    ['a fresh install', {}],
    ['valid data', STORED_VALUES],
  ])('writes nothing for %s', async (_description, storedValues) => {
    const { storage } = await launchWithValues(storedValues);

    expect(storage.writtenKeys).toEqual([]);
  });

  it('reads data without a marker as version 1', async () => {
    const { store } = await launchWithValues({ endpoints: STORED_VALUES.endpoints });

    expect(listIds(store.getSnapshot())).toEqual(['a']);
  });
});

describe('a rejected read', () => {
  /** Rejects the first read of `failingKey`. Later reads of it return `laterValue`. */
  function launchWithRejectedRead(failingKey, laterValue, storedValues = STORED_VALUES) {
    const services = createFakeServices(storedValues);
    const { getItem } = services.storage;
    const readFailingKey = jest
      .fn()
      .mockRejectedValueOnce(new Error('Failed to read file.'))
      .mockResolvedValue(laterValue);
    services.storage.getItem = (key) => (key === failingKey ? readFailingKey() : getItem(key));
    return launchStore(services);
  }

  it.each(['migration', 'settings', 'endpoints'])('of %s fails the load', async (key) => {
    const { store } = await launchWithRejectedRead(key, null);

    expect(store.getSnapshot().status).toBe('loadFailed');
  });

  it('blocks every save', async () => {
    const { actions, storage } = await launchWithRejectedRead('endpoints', null);

    await expect(actions.createEndpoint(buildFields())).rejects.toThrow('"loadFailed"');

    expect(storage.writtenKeys).toEqual([]);
  });

  it('blocks the recovery of another key', async () => {
    const { storage } = await launchWithRejectedRead('endpoints', null, { settings: '{' });

    expect(storage.writtenKeys).toEqual([]);
  });

  it('opens the data when a retry reads it', async () => {
    const { store } = await launchWithRejectedRead('endpoints', STORED_VALUES.endpoints);

    await store.load();

    expect(store.getSnapshot()).toMatchObject({ status: 'ready', endpoints: [{ id: 'a' }] });
  });

  it('still fails when a retry returns null, as on iOS', async () => {
    const { store } = await launchWithRejectedRead('endpoints', null);

    await store.load();

    expect(store.getSnapshot().status).toBe('loadFailed');
  });

  it('no longer counts after an erase', async () => {
    const { store } = await launchWithRejectedRead('endpoints', null);

    await store.eraseAllData();
    await store.load();

    expect(store.getSnapshot().status).toBe('ready');
  });
});

describe('corrupt data', () => {
  it.each(['[{"id":"a"', '', 'null', '{}', '"text"', '[null, 1]'])(
    'keeps the endpoints value %j under backup and opens empty',
    async (endpoints) => {
      const { storage, store } = await launchWithValues({ endpoints });

      expect(Object.fromEntries(storage.values)).toMatchObject({
        backup: endpoints,
        endpoints: '[]',
      });
      expect(store.getSnapshot()).toMatchObject({ status: 'ready', corruptDataKeys: ['backup'] });
    },
  );

  it.each([
    ['an empty id', { id: '' }],
    ['a repeated id', { id: 'a' }],
    ['a route without a slash', { route: 'orders' }],
    ['an unknown method', { method: 'HEAD' }],
    ['an unknown change type', { changeType: 'Moved' }],
    ['an unknown risk', { risk: 'high' }],
    ['an unknown state', { state: 'Done' }],
    ['an unknown compatibility', { backwardCompatible: true }],
    ['no owner', { owner: undefined }],
    ['a null note', { validationProof: null }],
    ['a count as text', { consumerCount: '10' }],
    ['a fractional count', { consumerCount: 1.5 }],
    ['a negative count', { consumerCount: -1 }],
    ['a count above 100,000', { consumerCount: 100_001 }],
    ['a flag as text', { archived: 'false' }],
    ['an impossible date', { createdAt: '2027-13-01T00:00:00.000Z' }],
    ['an ambiguous date', { updatedAt: '01/02/2027' }],
    ['a time without an offset', { updatedAt: '2027-01-02T10:00:00' }],
    ['no events', { events: undefined }],
    ['a null event', { events: [null] }],
    ['the events of another card', { events: buildEndpoint().events }],
  ])('keeps the valid cards around a card with %s', async (_description, overrides) => {
    const { store } = await launchWithEndpoints([
      buildEndpoint({ id: 'a' }),
      buildEndpoint(overrides),
      buildEndpoint({ id: 'b' }),
    ]);

    expect(listIds(store.getSnapshot())).toEqual(['a', 'b']);
  });

  it('keeps the whole raw value of a partly invalid array', async () => {
    const endpoints = JSON.stringify([buildEndpoint(), null]);

    const { storage } = await launchWithValues({ endpoints });

    expect(storage.values.get('backup')).toBe(endpoints);
  });

  it('opens the recovered cards at the next launch without a second copy', async () => {
    const { services } = await launchWithEndpoints([buildEndpoint({ id: 'a' }), null]);

    expect(await loadSnapshot(services)).toMatchObject({
      endpoints: [{ id: 'a' }],
      corruptDataKeys: ['backup'],
    });
  });

  it('keeps the valid setting of partly invalid settings', async () => {
    const { store } = await launchWithEndpoints([], { defaultOwner: 'Billing', receiptHeader: 7 });

    expect(store.getSnapshot()).toMatchObject({
      settings: { defaultOwner: 'Billing', receiptHeader: '' },
      corruptDataKeys: ['backup'],
    });
  });

  it('puts each later corrupt value under the next free key', async () => {
    const { storage } = await launchWithValues({ backup: 'old', endpoints: '[', settings: '{' });

    expect(Object.fromEntries(storage.values)).toMatchObject({
      backup: 'old',
      'backup.2': '[',
      'backup.3': '{',
    });
  });

  it('fails the load and keeps the original when the copy fails', async () => {
    const services = createFakeServices({ endpoints: '[' });
    rejectWritesTo(services.storage, 'backup');

    expect((await loadSnapshot(services)).status).toBe('loadFailed');
    expect(services.storage.values.get('endpoints')).toBe('[');
  });

  it('reuses the copy of an interrupted recovery', async () => {
    const { store } = await launchWithValues({ backup: '[', endpoints: '[' });

    expect(store.getSnapshot().corruptDataKeys).toEqual(['backup']);
  });
});

describe.each([
  ['the marker', { migration: '2', endpoints: '{"cards":[]}' }],
  ['the settings', { settings: '{"schemaVersion":2}', endpoints: '{"cards":[]}' }],
])('a newer schema version in %s', (_location, storedValues) => {
  it('asks for an update', async () => {
    const { store } = await launchWithValues(storedValues);

    expect(store.getSnapshot().status).toBe('updateRequired');
  });

  it('is never overwritten or erased', async () => {
    const { actions, storage, store } = await launchWithValues(storedValues);

    await Promise.allSettled([
      actions.createEndpoint(buildFields()),
      store.updateSettings(() => ({ defaultOwner: 'Billing', receiptHeader: '' })),
      store.eraseAllData(),
    ]);

    expect(Object.fromEntries(storage.values)).toEqual(storedValues);
  });
});
