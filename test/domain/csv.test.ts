import { parse } from 'csv-parse/sync';
import * as fc from 'fast-check';

import { formatCsv, formatCsvFilename, isCsvFilename } from '@/domain/csv';

import { endpointArbitrary, PROPERTY_PARAMETERS } from '../arbitraries';
import { buildEndpoint } from '../builders';

const HEADER =
  'route,method,changeType,owner,consumerCount,risk,state,impactLevel,impactScore,contractDiff,gate,backwardCompatible,compatibilityNotes,fallbackPlan,validationProof,nextReleaseAction,updatedAt';

function parseRows(endpoints) {
  return parse(formatCsv(endpoints), { bom: true, columns: true });
}

describe('formatCsv', () => {
  it('writes a BOM, the header and CRLF-terminated rows of enum values', () => {
    const endpoint = buildEndpoint({
      changeType: 'ResponseShape',
      consumerCount: 1200,
      state: 'InReview',
      backwardCompatible: 'No',
      compatibilityNotes: 'Größe is gone',
      fallbackPlan: 'Revert',
      validationProof: 'Tested',
      nextReleaseAction: 'Announce',
    });

    expect(formatCsv([endpoint])).toBe(
      `\uFEFF${HEADER}\r\n/v1/orders,GET,ResponseShape,Checkout,1200,Medium,InReview,High,4,GET /v1/orders: ResponseShape; compat No; Größe is gone,NeedsProof,No,Größe is gone,Revert,Tested,Announce,2027-01-06T08:14:00.000Z\r\n`,
    );
  });

  it('writes rows in list order', () => {
    const rows = parseRows([
      buildEndpoint({ route: '/older' }),
      buildEndpoint({ route: '/newer', updatedAt: '2027-01-07T00:00:00.000Z' }),
      buildEndpoint({ route: '/medium', risk: 'High' }),
    ]);

    expect(rows.map(({ route }) => route)).toEqual(['/medium', '/newer', '/older']);
  });

  it.each([
    ['a, b', '"a, b"'],
    ['say "hi"', '"say ""hi"""'],
    ['a\nb', '"a\nb"'],
    ['a\rb', '"a\rb"'],
    ['a=b', 'a=b'],
    ['=SUM(A1)', "'=SUM(A1)"],
    ['=SUM(A1,B1)', `"'=SUM(A1,B1)"`],
  ])('writes the text %j as the cell %j', (owner, expectedCell) => {
    expect(formatCsv([buildEndpoint({ owner })])).toContain(`,Added,${expectedCell},0,`);
  });

  it.each([...'=+-@\t\r\n＝＋－＠'])('puts an apostrophe before a leading %j', (prefix) => {
    const [row] = parseRows([buildEndpoint({ fallbackPlan: `${prefix}1` })]);

    expect(row.fallbackPlan).toBe(`'${prefix}1`);
  });

  it('keeps any card text through an RFC 4180 parser, apart from the formula apostrophe', () => {
    const textColumns = [
      'route',
      'owner',
      'compatibilityNotes',
      'fallbackPlan',
      'validationProof',
      'nextReleaseAction',
    ];

    fc.assert(
      fc.property(endpointArbitrary, (endpoint) => {
        const expectedCells = textColumns.map((column) => [
          column,
          endpoint[column].replace(/^[=+\-@\t\r\n＝＋－＠]/, "'$&"),
        ]);

        expect(parseRows([endpoint])).toMatchObject([Object.fromEntries(expectedCells)]);
      }),
      PROPERTY_PARAMETERS,
    );
  });
});

describe('export filenames', () => {
  it('holds the local date and 24-hour time', () => {
    expect(formatCsvFilename(new Date('2027-01-02T14:05:00Z'))).toBe(
      'endpoint-changes-20270102-1505.csv',
    );
  });

  it.each([
    ['endpoint-changes-20270102-1505.csv', true],
    ['endpoint-changes-20270102-1505.csv.bak', false],
    ['report.csv', false],
  ])('recognizes %s as an export file: %s', (filename, expected) => {
    expect(isCsvFilename(filename)).toBe(expected);
  });
});
