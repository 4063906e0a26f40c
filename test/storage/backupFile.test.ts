import { formatCsv } from '@/domain/csv';
import { deserializeBackup, InvalidBackupError, serializeBackup } from '@/storage/backupFile';

import { buildEndpoint } from '../builders';

const BACKUP = {
  endpoints: [buildEndpoint({ fallbackPlan: 'Größe\n注文 🚀' }), buildEndpoint({ archived: true })],
  settings: { defaultOwner: 'Checkout', receiptHeader: 'Release 2027.02' },
};
const BACKUP_TEXT = serializeBackup(BACKUP, new Date('2027-01-10T09:42:00Z'));

function buildFileText(overrides) {
  return JSON.stringify({ ...JSON.parse(BACKUP_TEXT), ...overrides });
}

function escapeNonAscii(text) {
  return text.replace(
    /[\u0080-\uFFFF]/g,
    (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
}

describe('serializeBackup', () => {
  it('writes the format, version, time, settings and cards, and nothing else of a snapshot', () => {
    const snapshot = { ...BACKUP, endpoints: [], status: 'ready' };

    expect(JSON.parse(serializeBackup(snapshot, new Date('2027-01-10T09:42:00Z')))).toEqual({
      format: 'routebrief-backup',
      schemaVersion: 1,
      savedAt: '2027-01-10T09:42:00.000Z',
      settings: { defaultOwner: 'Checkout', receiptHeader: 'Release 2027.02' },
      endpoints: [],
    });
  });
});

describe('deserializeBackup', () => {
  it.each([
    ['as it was saved', BACKUP_TEXT],
    ['with a BOM', `\uFEFF${BACKUP_TEXT}`],
    ['with CRLF line breaks', BACKUP_TEXT.replaceAll('\n', '\r\n')],
    ['minified', JSON.stringify(JSON.parse(BACKUP_TEXT))],
    ['indented with tabs', JSON.stringify(JSON.parse(BACKUP_TEXT), null, '\t')],
    ['with escaped non-ASCII text', escapeNonAscii(BACKUP_TEXT)],
    ['of exactly 8 MB', escapeNonAscii(BACKUP_TEXT).padEnd(8_000_000)],
  ])('reads a backup %s', (_description, text) => {
    expect(deserializeBackup(Buffer.from(text))).toEqual(BACKUP);
  });

  it.each(['2027-01-06T08:14:00Z', '2027-01-06T13:44:00.0000000+05:30'])(
    'reads a timestamp that a JSON tool rewrote as %s',
    (updatedAt) => {
      const text = buildFileText({ endpoints: [buildEndpoint({ updatedAt })] });

      const [endpoint] = deserializeBackup(Buffer.from(text)).endpoints;

      expect(new Date(endpoint.updatedAt).toISOString()).toBe('2027-01-06T08:14:00.000Z');
    },
  );

  it.each([
    ['an empty file', '', 'This file is empty.'],
    ['a file with only a BOM and a line break', '\uFEFF\r\n', 'This file is empty.'],
    ['a CSV export', formatCsv(BACKUP.endpoints), 'A CSV export cannot be restored.'],
    ['UTF-16 text', Buffer.from(`\uFEFF${BACKUP_TEXT}`, 'utf16le'), 'not UTF-8 text'],
    ['Latin-1 text', Buffer.from(BACKUP_TEXT, 'latin1'), 'not UTF-8 text'],
    ['another JSON object', '{"openapi":"3.1.0"}', 'This JSON file is not a Routebrief backup.'],
    ['a JSON array', '[]', 'This JSON file is not a Routebrief backup.'],
    ['JSON null', 'null', 'This JSON file is not a Routebrief backup.'],
    ['a truncated backup', BACKUP_TEXT.slice(0, 200), 'damaged or incomplete'],
    ['one byte more than 8 MB', ' '.repeat(8_000_001), 'larger than 8 MB'],
    ['a newer version', buildFileText({ schemaVersion: 2, endpoints: {} }), 'Update the app'],
    ['no version', buildFileText({ schemaVersion: undefined }), 'its version is not valid'],
    ['no cards', buildFileText({ endpoints: undefined }), 'its list of cards is missing'],
    ['no settings', buildFileText({ settings: undefined }), 'its settings are not valid'],
    [
      'an invalid card',
      buildFileText({ endpoints: [buildEndpoint(), buildEndpoint({ risk: 'Severe' })] }),
      '"risk" is not valid in card 2',
    ],
    [
      'a repeated id',
      buildFileText({ endpoints: [buildEndpoint({ id: 'a' }), buildEndpoint({ id: 'a' })] }),
      '"id" is not valid in card 2',
    ],
    [
      'a default owner of 61 characters',
      buildFileText({ settings: { defaultOwner: 'a'.repeat(61), receiptHeader: '' } }),
      'its default owner is longer than 60 characters',
    ],
    [
      'a receipt header of 81 characters',
      buildFileText({ settings: { defaultOwner: '', receiptHeader: 'a'.repeat(81) } }),
      'its receipt header is longer than 80 characters',
    ],
  ])('refuses %s and names the cause', (_description, content, expectedMessage) => {
    const readBackup = () => deserializeBackup(Buffer.from(content));

    expect(readBackup).toThrow(InvalidBackupError);
    expect(readBackup).toThrow(expectedMessage);
  });

  it('reads settings of the maximum length', () => {
    const settings = { defaultOwner: '🚀'.repeat(60), receiptHeader: '🚀'.repeat(80) };

    expect(deserializeBackup(Buffer.from(buildFileText({ settings }))).settings).toEqual(settings);
  });
});
