import { setImmediate as waitForPendingCallbacks } from 'node:timers/promises';

import { createStore } from '@/storage/store';

import { buildEndpoint, buildFields, buildStoredValues } from '../builders';
import { suspendCalls } from '../fakes/suspendCalls';
import { createFakeStorage } from '../fakes/fakeStorage';
import { launchWithEndpoints, launchWithValues, loadSnapshot } from './storeHelpers';

function setDefaultOwner(store, defaultOwner) {
  return store.updateSettings((settings) => ({ ...settings, defaultOwner }));
}

function listRoutes({ endpoints }) {
  return endpoints.map(({ route }) => route);
}

describe('write queue', () => {
  it('applies overlapping saves in call order', async () => {
    const { actions, services } = await launchWithValues();

    await Promise.all(
      ['/a', '/b', '/c'].map((route) => actions.createEndpoint(buildFields({ route }))),
    );

    expect(listRoutes(await loadSnapshot(services))).toEqual(['/a', '/b', '/c']);
  });

  it('publishes a change only after its write succeeds', async () => {
    const { actions, storage, store } = await launchWithValues();
    const resumeWrites = suspendCalls(storage, 'setItem');

    const save = actions.createEndpoint(buildFields({ route: '/a' }));
    await waitForPendingCallbacks();
    expect(listRoutes(store.getSnapshot())).toEqual([]);

    resumeWrites();
    await save;
    expect(listRoutes(store.getSnapshot())).toEqual(['/a']);
  });

  it.each([
    ['a card', ({ actions }) => actions.createEndpoint(buildFields())],
    ['the settings', ({ store }) => setDefaultOwner(store, 'Billing')],
    ['an erase', ({ store }) => store.eraseAllData()],
  ])('rejects and keeps the snapshot when the write of %s fails', async (_name, writeChange) => {
    const session = await launchWithEndpoints([buildEndpoint()]);
    const snapshot = session.store.getSnapshot();
    session.storage.rejectsWrites = true;

    await expect(writeChange(session)).rejects.toThrow('rejectsWrites');

    expect(session.store.getSnapshot()).toBe(snapshot);
  });

  it('runs a save that was queued behind a rejected one', async () => {
    const { actions, storage, services } = await launchWithValues();
    jest.spyOn(storage, 'setItem').mockRejectedValueOnce(new Error('Disk full.'));

    await Promise.allSettled([
      actions.createEndpoint(buildFields({ route: '/rejected' })),
      actions.createEndpoint(buildFields({ route: '/saved' })),
    ]);

    expect(listRoutes(await loadSnapshot(services))).toEqual(['/saved']);
  });

  it('erases a save that was queued before the erase', async () => {
    const { actions, storage, store } = await launchWithValues();

    await Promise.all([actions.createEndpoint(buildFields()), store.eraseAllData()]);

    expect([...storage.values.keys()]).toEqual([]);
  });

  it('refuses a write before the data is loaded', async () => {
    const store = createStore(createFakeStorage());

    await expect(setDefaultOwner(store, 'Billing')).rejects.toThrow('status is "loading"');
  });

  it('notifies a listener until it unsubscribes', async () => {
    const { store } = await launchWithValues();
    const listener = jest.fn();
    const unsubscribe = store.subscribe(listener);

    await setDefaultOwner(store, 'Billing');
    unsubscribe();
    await setDefaultOwner(store, 'Search');

    expect(listener).toHaveBeenCalledTimes(1);
  });
});

describe('settings', () => {
  it('stores the schema version with the settings', async () => {
    const { storage, store } = await launchWithValues();

    await setDefaultOwner(store, 'Billing');

    expect(storage.values.get('settings')).toBe(
      '{"defaultOwner":"Billing","receiptHeader":"","schemaVersion":1}',
    );
  });

  it('writes nothing when they do not change', async () => {
    const { storage, store } = await launchWithEndpoints([], { defaultOwner: 'Billing' });

    await setDefaultOwner(store, 'Billing');

    expect(storage.writtenKeys).toEqual([]);
  });
});

describe('migration marker', () => {
  it('is written once, before the first data write', async () => {
    const { actions, storage, store } = await launchWithValues();

    await actions.createEndpoint(buildFields());
    await setDefaultOwner(store, 'Billing');

    expect(storage.writtenKeys).toEqual(['migration', 'endpoints', 'settings']);
  });

  it('is written on the next save after its write failed', async () => {
    const { actions, storage } = await launchWithValues();
    jest.spyOn(storage, 'setItem').mockRejectedValueOnce(new Error('Disk full.'));

    await expect(actions.createEndpoint(buildFields())).rejects.toThrow('Disk full.');
    await actions.createEndpoint(buildFields());

    expect(storage.writtenKeys).toEqual(['migration', 'endpoints']);
  });

  it('is written again after an erase', async () => {
    const { actions, storage, store } = await launchWithValues();
    await actions.createEndpoint(buildFields());

    await store.eraseAllData();
    await actions.createEndpoint(buildFields());

    expect(storage.values.get('migration')).toBe('1');
  });
});

describe('corrupt values', () => {
  it('reads them in the order in which they were kept', async () => {
    const { store } = await launchWithValues({ 'backup.10': 'c', 'backup.2': 'b', backup: 'a' });

    expect(await store.readCorruptValues()).toEqual(['a', 'b', 'c']);
  });

  it('deletes them and nothing else', async () => {
    const { storage, store } = await launchWithValues({ ...buildStoredValues([]), backup: '{' });

    await store.deleteCorruptValues();

    expect([...storage.values.keys()]).toEqual(['migration', 'endpoints', 'settings']);
    expect(store.getSnapshot().corruptDataKeys).toEqual([]);
  });
});

describe('eraseAllData', () => {
  const STORED_VALUES = {
    ...buildStoredValues([buildEndpoint()], { defaultOwner: 'Billing' }),
    backup: '{',
    'backup.3': '[',
  };

  it('removes the cards, the settings, the marker and every corrupt value', async () => {
    const { storage, store } = await launchWithValues(STORED_VALUES);

    await store.eraseAllData();

    expect([...storage.values.keys()]).toEqual([]);
  });

  it('publishes the state of a fresh install', async () => {
    const { store } = await launchWithValues(STORED_VALUES);

    await store.eraseAllData();

    expect(store.getSnapshot()).toEqual({
      status: 'ready',
      endpoints: [],
      endpointsByteCount: 0,
      settings: { defaultOwner: '', receiptHeader: '' },
      corruptDataKeys: [],
    });
  });

  it('removes a corrupt value that iOS no longer lists after a rejected read', async () => {
    const { storage, store } = await launchWithValues({ backup: '{' });
    jest.spyOn(storage, 'getItem').mockRejectedValueOnce(new Error('Failed to read file.'));
    jest.spyOn(storage, 'getAllKeys').mockResolvedValue([]);
    await expect(store.readCorruptValues()).rejects.toThrow('Failed to read file.');

    await store.eraseAllData();

    expect([...storage.values.keys()]).toEqual([]);
  });
});
