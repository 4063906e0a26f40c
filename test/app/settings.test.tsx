import { screen } from '@testing-library/react-native';

import { buildEndpoint } from '../builders';
import { buildPaddedEndpoint, rejectWritesTo } from '../storage/storeHelpers';
import {
  enterText,
  getButton,
  getHeading,
  getLabel,
  listTexts,
  openNewCardEditor,
  openTab,
  pressButton,
  readStoredEndpoints,
  renderCardDetail,
  renderSettings,
  restartApp,
} from './harness';

const active = buildEndpoint({ route: '/active' });
const archived = buildEndpoint({ route: '/archived', archived: true });

async function saveSetting(rowName, fieldLabel, text) {
  await pressButton(rowName);
  await enterText(fieldLabel, text);
  await pressButton('Save');
}

async function eraseAllData() {
  await pressButton(/^Erase all data/);
  await enterText('Type ERASE to confirm', 'ERASE');
  await pressButton('Erase');
}

describe('defaults', () => {
  test('the default owner fills a new card after a restart', async () => {
    const services = await renderSettings();
    await saveSetting('Default owner, Not set', 'Owner', 'Payments');

    await restartApp(services);

    await openNewCardEditor();
    expect(screen.getByLabelText('Owner')).toHaveDisplayValue('Payments');
  });

  test('the receipt header starts the receipt', async () => {
    const { clipboard } = await renderSettings([active]);
    await saveSetting('Receipt header, Not set', 'Header', 'Orders API, release 2027.02');

    await openTab('Dashboard');
    await pressButton('Copy diff receipt');

    expect(clipboard.copiedText).toMatch(/^Orders API, release 2027\.02\nGenerated /);
  });

  test('a receipt header over 80 characters is refused', async () => {
    const { storage } = await renderSettings();

    await saveSetting(/^Receipt header/, 'Header', 'a'.repeat(81));

    expect(screen.getByRole('alert')).toHaveTextContent('Header must be 80 characters or fewer');
    expect(storage.writtenKeys).toEqual([]);
  });

  test('a setting can be emptied', async () => {
    await renderSettings([], { defaultOwner: 'Payments' });

    await saveSetting('Default owner, Payments', 'Owner', '');

    expect(getButton('Default owner, Not set')).toBeOnTheScreen();
  });
});

describe('Delete archived cards', () => {
  test('gives the count, and keeps the active cards', async () => {
    const services = await renderSettings([active, archived, buildEndpoint({ archived: true })]);
    await pressButton(/^Delete archived cards/);
    expect(screen.getByText(/^This removes 2 cards and their timelines/)).toBeOnTheScreen();

    await pressButton('Delete');

    expect(readStoredEndpoints(services)).toEqual([active]);
  });

  test('is disabled without archived cards', async () => {
    await renderSettings([active]);

    expect(getButton(/^Delete archived cards/)).toBeDisabled();
  });
});

describe('Erase all data', () => {
  test('stays disabled until ERASE is typed', async () => {
    await renderSettings([active]);
    await pressButton(/^Erase all data/);

    await enterText('Type ERASE to confirm', 'erase');
    expect(getButton('Erase')).toBeDisabled();

    await enterText('Type ERASE to confirm', 'ERASE');
    expect(getButton('Erase')).toBeEnabled();
  });

  test('removes every key and export file', async () => {
    const { storage, files } = await renderSettings([active], { defaultOwner: 'Payments' });
    storage.values.set('backup', '[{');
    files.cacheFiles.set('endpoint-changes-20270109-0900.csv', 'route');

    await eraseAllData();

    expect(screen.getByText('All data erased')).toBeOnTheScreen();
    expect(storage.values.size).toBe(0);
    expect(files.cacheFiles.size).toBe(0);
  });

  test('resets the screens without a restart', async () => {
    await renderSettings([active], { defaultOwner: 'Payments' });

    await eraseAllData();

    expect(getButton('Default owner, Not set')).toBeOnTheScreen();
    await openTab('Dashboard');
    expect(getHeading('No endpoint changes yet')).toBeOnTheScreen();
  });
});

describe('backup file', () => {
  function formatBackup(endpoints, overrides = {}) {
    const settings = { defaultOwner: 'Payments', receiptHeader: 'From backup', schemaVersion: 1 };
    return JSON.stringify({
      format: 'routebrief-backup',
      schemaVersion: 1,
      settings,
      endpoints,
      ...overrides,
    });
  }

  async function pickBackupFile(files, content) {
    files.pickedBytes = Buffer.from(content);
    await pressButton(/^Restore a backup/);
  }

  test('Settings says that a new phone starts empty without one', async () => {
    await renderSettings();

    expect(
      screen.getByText(/A new phone starts empty unless you restore a backup/),
    ).toBeOnTheScreen();
  });

  test('backup, erase and restore returns the same cards and settings', async () => {
    const services = await renderSettings([active, archived], { defaultOwner: 'Payments' });
    await pressButton(/^Save a backup/);
    expect(screen.getByText('Backup saved')).toBeOnTheScreen();
    await eraseAllData();

    await pickBackupFile(services.files, services.files.savedFiles[0].content);
    await pressButton('Restore');

    expect(readStoredEndpoints(services)).toEqual([active, archived]);
    expect(getButton('Default owner, Payments')).toBeOnTheScreen();
  });

  test('shows what a restore will change before it writes', async () => {
    const { files, storage } = await renderSettings([active], { defaultOwner: 'Checkout' });

    await pickBackupFile(files, formatBackup([active, archived]));

    expect(listTexts(/^(Adds|Skips|Sets) /)).toEqual([
      'Adds 1 card',
      'Skips 1 card already on this phone',
      'Sets the receipt header to “From backup”',
    ]);
    expect(storage.writtenKeys).toEqual([]);
  });

  test('a restore reports the skipped cards, and leaves them unchanged', async () => {
    const services = await renderSettings([active]);
    await pickBackupFile(services.files, formatBackup([{ ...active, owner: 'Other' }, archived]));

    await pressButton('Restore');

    expect(screen.getByText('1 card added, 1 skipped.')).toBeOnTheScreen();
    expect(readStoredEndpoints(services)).toEqual([active, archived]);
  });

  test('says so when the backup adds nothing', async () => {
    const { files } = await renderSettings([active], { defaultOwner: 'a', receiptHeader: 'b' });

    await pickBackupFile(files, formatBackup([active]));

    expect(getHeading('Nothing to restore')).toBeOnTheScreen();
  });

  test.each([
    ['is not a backup', 'route,method\r\n', /not a Routebrief backup/],
    ['has a newer version', formatBackup([], { schemaVersion: 2 }), /newer version/],
    ['exceeds 8 MB', ' '.repeat(8_000_001), /larger than 8 MB/],
    ['would not fit', formatBackup([buildPaddedEndpoint(1_900_000)]), /storage has no room/],
  ])('a file that %s gets its cause, and changes nothing', async (_name, content, cause) => {
    const { files, storage } = await renderSettings([active]);

    await pickBackupFile(files, content);

    expect(screen.getByText(cause)).toBeOnTheScreen();
    expect(storage.writtenKeys).toEqual([]);
  });

  test.each([/^Save a backup/, /^Restore a backup/])(
    'a cancelled picker of %s shows no message',
    async (name) => {
      const { files } = await renderSettings([active]);
      files.cancelsPickers = true;

      await pressButton(name);

      expect(getHeading('Settings')).toBeOnTheScreen();
      expect(screen.queryByText(/Could not|Backup saved/)).toBeNull();
    },
  );

  test('a failed file write is reported', async () => {
    const { files } = await renderSettings([active]);
    files.rejectsWrites = true;

    await pressButton(/^Save a backup/);

    expect(screen.getByText('Could not save the file')).toBeOnTheScreen();
  });

  test.each([
    ['endpoints', 'Could not restore; nothing was changed', []],
    ['settings', 'Could not restore the settings', [active]],
  ])('a failed write of %s reports "%s"', async (key, message, expectedEndpoints) => {
    const services = await renderSettings();
    rejectWritesTo(services.storage, key);
    await pickBackupFile(services.files, formatBackup([active]));

    await pressButton('Restore');

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(readStoredEndpoints(services)).toEqual(expectedEndpoints);
  });
});

describe('How scores and gates work', () => {
  test('lists the points of the specification', async () => {
    await renderSettings();

    await pressButton(/^How scores and gates work/);

    expect(screen.getAllByLabelText(/^(Consumers|Risk|State) /).map(getLabel)).toEqual([
      'Consumers 0: 0',
      'Consumers 1–5: +1',
      'Consumers 6–20: +2',
      'Consumers 21+: +3',
      'Risk Low: 0',
      'Risk Medium: +1',
      'Risk High: +2',
      'Risk Critical: +3',
      'State Shipped: −1',
      'State Rolled back: +2',
      'State Any other: 0',
    ]);
    expect(listTexts(/^Score /)).toEqual(['Score 4 or more', 'Score 2 to 3', 'Score 0 to 1']);
  });

  test('lists the gates in the order of evaluation', async () => {
    await renderSettings();

    await pressButton(/^How scores and gates work/);

    expect(listTexts(/^(Blocked|Needs proof|Ready|Released)$/)).toEqual([
      'Released',
      'Blocked',
      'Blocked',
      'Needs proof',
      'Ready',
      'Needs proof',
    ]);
  });

  test('also opens from card detail', async () => {
    await renderCardDetail(active);

    await pressButton('How scores and gates work');

    expect(getHeading('How scores and gates work')).toBeOnTheScreen();
  });
});
