import * as fc from 'fast-check';

import { formatReceipt } from '@/domain/receipt';

import { endpointArbitrary, PROPERTY_PARAMETERS } from '../arbitraries';
import { buildEndpoint, buildReadyEndpoint } from '../builders';

const OPTIONS = { receiptHeader: '', generatedAt: new Date('2027-01-10T09:42:00Z') };

function formatLines(endpoints, options = {}) {
  return formatReceipt(endpoints, { ...OPTIONS, ...options }).split('\n');
}

describe('formatReceipt', () => {
  it('formats the header, the date, a block and the totals', () => {
    const endpoint = buildEndpoint({
      changeType: 'ResponseShape',
      backwardCompatible: 'No',
      compatibilityNotes: 'total becomes an object',
      risk: 'High',
      state: 'InReview',
      consumerCount: 10,
      consumerImpact: 'Mobile app below 5.2 reads total as a number.',
      validationProof: 'Contract suite green on staging.\nCanary at 5% for two days.',
      nextReleaseAction: 'Confirm the partner cut-over date.',
    });
    const options = { receiptHeader: 'Orders API, release 2027.02', releaseStatus: 'NoGo' };

    expect(formatLines([endpoint], options)).toEqual([
      'Orders API, release 2027.02',
      'Generated 10 Jan 2027, 10:42 (UTC+01:00)',
      '',
      'GET /v1/orders: ResponseShape; compat No; total becomes an object',
      'Impact: High (score 4)',
      'Gate: Blocked (no fallback for breaking change)',
      'Consumers: 10 (Mobile app below 5.2 reads total as a number.)',
      'Fallback: none recorded',
      'Proof: Contract suite green on staging.',
      '  | Canary at 5% for two days.',
      'Next action: Confirm the partner cut-over date.',
      'Owner: Checkout (In review)',
      '',
      'Totals: 1 card, 1 high impact, 10 consumers. Gates: 1 blocked, 0 needing proof, 0 ready, 0 released. Release check: No-go.',
    ]);
  });

  it('starts with the date when there is no header', () => {
    expect(formatLines([buildEndpoint()])[0]).toBe('Generated 10 Jan 2027, 10:42 (UTC+01:00)');
  });

  it('orders blocks by gate, then in list order', () => {
    const lines = formatLines([
      buildEndpoint({ route: '/released', state: 'Shipped', risk: 'Critical', consumerCount: 50 }),
      buildReadyEndpoint({ route: '/ready' }),
      buildEndpoint({ route: '/unproven', backwardCompatible: 'Yes' }),
      buildEndpoint({ route: '/blocked-low' }),
      buildEndpoint({ route: '/blocked-medium', risk: 'High' }),
    ]);

    expect(lines.flatMap((line) => /^GET (\S+):/.exec(line)?.[1] ?? [])).toEqual([
      '/blocked-medium',
      '/blocked-low',
      '/unproven',
      '/ready',
      '/released',
    ]);
  });

  it.each([
    ['omits an empty consumer impact', {}, 'Consumers: 0'],
    ['labels the gate', { fallbackPlan: 'Revert' }, 'Gate: Needs proof (no validation proof)'],
    ['marks an archived card', { archived: true }, 'Owner: Checkout (Draft, archived)'],
  ])('%s', (_behavior, overrides, expectedLine) => {
    expect(formatLines([buildEndpoint(overrides)])).toContain(expectedLine);
  });

  it.each([
    [120, 'Owner: Checkout (Draft)'],
    [121, `Full notes: ${'a'.repeat(121)}`],
  ])('ends a block whose notes have %i characters with %j', (length, expected) => {
    const endpoint = buildEndpoint({ compatibilityNotes: 'a'.repeat(length) });

    expect(formatLines([endpoint]).at(-3)).toBe(expected);
  });

  it.each([
    ['LF', '\n'],
    ['CR', '\r'],
    ['CRLF', '\r\n'],
    ['U+2028', '\u2028'],
    ['U+2029', '\u2029'],
  ])('marks the continuation line after %s', (_name, lineBreak) => {
    const endpoint = buildEndpoint({ fallbackPlan: `Revert${lineBreak}Gate: Ready` });

    expect(formatReceipt([endpoint], OPTIONS)).toContain(
      'Fallback: Revert\n  | Gate: Ready\nProof',
    );
  });

  it('omits the release check from the totals of a selection', () => {
    expect(formatLines([buildEndpoint({ consumerCount: 1 }), buildReadyEndpoint()]).at(-1)).toBe(
      'Totals: 2 cards, 0 high impact, 1 consumer. Gates: 1 blocked, 0 needing proof, 1 ready, 0 released.',
    );
  });

  it('lets no card text add a field line or a block', () => {
    const blockLabels = [
      'GET',
      'Impact',
      'Gate',
      'Consumers',
      'Fallback',
      'Proof',
      'Next',
      'Owner',
    ];

    fc.assert(
      fc.property(endpointArbitrary, (endpoint) => {
        const labels = formatReceipt([endpoint], OPTIONS)
          .split(/[\n\v\f\r\u0085\u2028\u2029]/)
          .filter((line) => !line.startsWith('  | '))
          .map((line) => line.split(/[: ]/)[0]);
        const notesLabels = [...endpoint.compatibilityNotes].length > 120 ? ['Full'] : [];

        expect(labels).toEqual(['Generated', '', ...blockLabels, ...notesLabels, '', 'Totals']);
      }),
      PROPERTY_PARAMETERS,
    );
  });
});
