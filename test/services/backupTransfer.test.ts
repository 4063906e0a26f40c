import { openBackupFile, saveBackupFile, saveCorruptValues } from '@/services/backupTransfer';
import { applyRestore } from '@/storage/restore';

import { buildEndpoint, buildReadyEndpoint } from '../builders';
import { createFakeServices } from '../fakes/fakeServices';
import { launchWithEndpoints, loadSnapshot } from '../storage/storeHelpers';

const BACKUP = { endpoints: [buildEndpoint()], settings: { defaultOwner: '', receiptHeader: '' } };

it('returns identical cards, timelines and settings after backup, erase and restore', async () => {
  const { actions, services, store } = await launchWithEndpoints(
    [buildReadyEndpoint({ id: 'a' }), buildEndpoint({ archived: true, owner: 'Zoë 🚀' })],
    { defaultOwner: 'Checkout', receiptHeader: 'Release 2027.02' },
  );
  await actions.addNote('a', 'Partner said "yes".\n注文');
  await actions.changeState(['a'], 'Shipped');
  const originalSnapshot = store.getSnapshot();

  await saveBackupFile(services, originalSnapshot);
  await store.eraseAllData();
  services.files.pickedBytes = Buffer.from(services.files.savedFiles[0].content);
  await applyRestore(store, await openBackupFile(services.files));

  expect(await loadSnapshot(services)).toEqual(originalSnapshot);
});

describe('saveBackupFile', () => {
  it('writes one JSON file, named after the local time', async () => {
    const services = createFakeServices();

    expect(await saveBackupFile(services, BACKUP)).toBe(true);
    expect(services.files.savedFiles).toMatchObject([
      { filename: 'routebrief-backup-20270110-1042.json', mimeType: 'application/json' },
    ]);
  });

  it('resolves to false when the user cancels', async () => {
    const services = createFakeServices();
    services.files.cancelsPickers = true;

    expect(await saveBackupFile(services, BACKUP)).toBe(false);
  });

  it('rejects when the write fails', async () => {
    const services = createFakeServices();
    services.files.rejectsWrites = true;

    await expect(saveBackupFile(services, BACKUP)).rejects.toThrow('writeFile failed');
  });
});

describe('saveCorruptValues', () => {
  it('writes each raw value to its own file', async () => {
    const services = createFakeServices();

    await saveCorruptValues(services, ['[{"id"', '{']);

    expect(services.files.savedFiles).toMatchObject([
      { filename: 'routebrief-damaged-data-20270110-1042-1.txt', content: '[{"id"' },
      { filename: 'routebrief-damaged-data-20270110-1042-2.txt', content: '{' },
    ]);
  });
});

describe('openBackupFile', () => {
  it('resolves to null when the user cancels', async () => {
    const { files } = createFakeServices();
    files.cancelsPickers = true;

    expect(await openBackupFile(files)).toBeNull();
  });

  it('refuses a 100 MB file after reading one byte past 8 MB', async () => {
    const { files } = createFakeServices();
    files.pickedBytes = new Uint8Array(100_000_000);
    const readBytes = jest.fn((await files.pickFile()).readBytes);
    files.pickFile = async () => ({ readBytes });

    await expect(openBackupFile(files)).rejects.toThrow('This file is larger than 8 MB');

    expect(readBytes.mock.calls).toEqual([[8_000_001]]);
  });
});
