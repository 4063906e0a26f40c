import { StorageFullError } from '@/storage/capacity';
import { applyRestore, planRestore } from '@/storage/restore';

import { buildEndpoint } from '../builders';
import {
  buildPaddedEndpoint,
  launchWithEndpoints,
  listIds,
  loadSnapshot,
  rejectWritesTo,
} from './storeHelpers';

const EXISTING = {
  endpoints: [buildEndpoint({ id: 'local' }), buildEndpoint({ id: 'shared', owner: 'Local' })],
  settings: { defaultOwner: 'Local', receiptHeader: '' },
};
const BACKUP = {
  endpoints: [buildEndpoint({ id: 'shared', owner: 'Restored' }), buildEndpoint({ id: 'missing' })],
  settings: { defaultOwner: 'Restored', receiptHeader: 'Release 2027.02' },
};

function launchWithExistingData() {
  return launchWithEndpoints(EXISTING.endpoints, EXISTING.settings);
}

describe('planRestore', () => {
  it('counts added and skipped cards, and names the settings to fill', () => {
    expect(planRestore(EXISTING, BACKUP)).toEqual({
      addedCount: 1,
      skippedCount: 1,
      filledSettings: ['receiptHeader'],
      fitsInStorage: true,
    });
  });

  it.each([
    [true, 1_899_001, [buildPaddedEndpoint(1000, { id: 'local' })]],
    [false, 1_899_002, [buildPaddedEndpoint(1000, { id: 'local' })]],
    [true, 2_000_000, []],
    [false, 2_000_001, []],
  ])('reports fitsInStorage as %s for %i bytes of cards', (expected, byteCount, endpoints) => {
    const backup = { ...BACKUP, endpoints: [buildPaddedEndpoint(byteCount)] };

    expect(planRestore({ ...EXISTING, endpoints }, backup).fitsInStorage).toBe(expected);
  });

  it('fits a backup that adds no card to a full storage', () => {
    const fullData = { ...EXISTING, endpoints: [buildPaddedEndpoint(2_000_000)] };

    expect(planRestore(fullData, fullData).fitsInStorage).toBe(true);
  });
});

describe('applyRestore', () => {
  it('adds the missing cards and leaves the existing ones unchanged', async () => {
    const { services, store } = await launchWithExistingData();

    await applyRestore(store, BACKUP);

    expect((await loadSnapshot(services)).endpoints).toMatchObject([
      { id: 'local' },
      { id: 'shared', owner: 'Local' },
      { id: 'missing' },
    ]);
  });

  it('fills only the empty settings', async () => {
    const { services, store } = await launchWithExistingData();

    expect(await applyRestore(store, BACKUP)).toEqual({ areSettingsSaved: true });
    expect((await loadSnapshot(services)).settings).toEqual({
      defaultOwner: 'Local',
      receiptHeader: 'Release 2027.02',
    });
  });

  it('writes nothing when the backup adds nothing', async () => {
    const { storage, store } = await launchWithExistingData();

    await applyRestore(store, EXISTING);

    expect(storage.writtenKeys).toEqual([]);
  });

  it('restores the backup of a full storage into an empty one', async () => {
    const { services, store } = await launchWithEndpoints([]);

    await applyRestore(store, { ...BACKUP, endpoints: [buildPaddedEndpoint(2_000_000)] });

    expect(listIds(await loadSnapshot(services))).toEqual(['padded']);
  });

  it('changes nothing when the cards would not fit', async () => {
    const { storage, store } = await launchWithExistingData();
    const backup = { ...BACKUP, endpoints: [buildPaddedEndpoint(1_900_000)] };

    await expect(applyRestore(store, backup)).rejects.toThrow(StorageFullError);

    expect(storage.writtenKeys).toEqual([]);
  });

  it('leaves the settings unchanged when the write of the cards fails', async () => {
    const { storage, store } = await launchWithExistingData();
    rejectWritesTo(storage, 'endpoints');

    await expect(applyRestore(store, BACKUP)).rejects.toThrow('Disk full.');

    expect(storage.writtenKeys).not.toContain('settings');
  });

  it('keeps the cards and reports it when the write of the settings fails', async () => {
    const { services, storage, store } = await launchWithExistingData();
    rejectWritesTo(storage, 'settings');

    expect(await applyRestore(store, BACKUP)).toEqual({ areSettingsSaved: false });
    expect(listIds(await loadSnapshot(services))).toEqual(['local', 'shared', 'missing']);
  });
});
