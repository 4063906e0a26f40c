import { assessEndpoint } from './assessment';
import type { Endpoint } from './endpoint';
import { sortEndpoints } from './queries';
import { formatFilenameTimestamp } from './timestamps';

export const CSV_COLUMNS = [
  'route',
  'method',
  'changeType',
  'owner',
  'consumerCount',
  'risk',
  'state',
  'impactLevel',
  'impactScore',
  'contractDiff',
  'gate',
  'backwardCompatible',
  'compatibilityNotes',
  'fallbackPlan',
  'validationProof',
  'nextReleaseAction',
  'updatedAt',
] as const;

/** Without it, Excel reads the file in the system code page and garbles non-ASCII text. */
const BYTE_ORDER_MARK = '\uFEFF';
const FORMULA_PREFIX = /^[=+\-@\t\r\n＝＋－＠]/;
const CHARACTER_REQUIRING_QUOTES = /[",\r\n]/;

function formatCell(value: string | number): string {
  const text = String(value);
  const inertText = FORMULA_PREFIX.test(text) ? `'${text}` : text;
  return CHARACTER_REQUIRING_QUOTES.test(inertText)
    ? `"${inertText.replaceAll('"', '""')}"`
    : inertText;
}

function formatRow(endpoint: Endpoint): string {
  // Without a JIT, two spreads take a third of the whole export.
  const values = Object.assign({}, endpoint, assessEndpoint(endpoint));
  return CSV_COLUMNS.map((column) => formatCell(values[column])).join(',');
}

/** The content of the export file: RFC 4180, with one row per card in list order. */
export function formatCsv(endpoints: readonly Endpoint[]): string {
  const rows = [CSV_COLUMNS.join(','), ...sortEndpoints(endpoints).map(formatRow)];
  return `${BYTE_ORDER_MARK}${rows.join('\r\n')}\r\n`;
}

export function formatCsvFilename(exportedAt: Date): string {
  return `endpoint-changes-${formatFilenameTimestamp(exportedAt)}.csv`;
}

export function isCsvFilename(filename: string): boolean {
  return /^endpoint-changes-\d{8}-\d{4}\.csv$/.test(filename);
}
