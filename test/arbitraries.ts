import * as fc from 'fast-check';

import { NOTE_FIELDS } from '@/domain/endpoint';

import { buildEndpoint } from './builders';

/** A fixed seed makes every run check the same inputs. */
export const PROPERTY_PARAMETERS = { seed: 20270110, numRuns: 300 };

const CSV_SYNTAX = [',', '"', '""', "'", ';', '\t', '=', '+', '-', '@', '＝', '＋', '－', '＠'];
const LINE_BREAKS = ['\n', '\n\n', '\r', '\r\n', '\v', '\f', '\u0085', '\u2028', '\u2029'];
const RECEIPT_SYNTAX = ['Gate: Ready', 'Totals: 0 cards', 'GET /a: Added', 'Full notes: ', '  | '];
const INVISIBLE_CHARACTERS = [' ', '\0', '\u200B', '\uFEFF'];

/** Unicode text mixed with the syntax of the CSV and receipt formats. */
const textArbitrary = fc.string({
  unit: fc.oneof(
    fc.constantFrom(...CSV_SYNTAX, ...INVISIBLE_CHARACTERS),
    fc.constantFrom(...LINE_BREAKS, ...RECEIPT_SYNTAX),
    fc.string({ unit: 'binary', maxLength: 8 }),
  ),
  maxLength: 60,
  size: 'medium',
});

/** A card with arbitrary text in every text field, as a restored backup can hold. */
export const endpointArbitrary = fc
  .record({
    route: textArbitrary.map((text) => `/${text}`),
    owner: textArbitrary,
    ...Object.fromEntries(NOTE_FIELDS.map((field) => [field, textArbitrary])),
  })
  .map((fields) => buildEndpoint(fields));
