import { assessEndpoint, formatContractDiff } from '@/domain/assessment';

import { buildEndpoint, buildFields } from '../builders';

describe('assessEndpoint', () => {
  it('derives the impact, contract diff and gate', () => {
    expect(assessEndpoint(buildEndpoint({ risk: 'High', consumerCount: 10 }))).toEqual({
      impactScore: 4,
      impactLevel: 'High',
      contractDiff: 'GET /v1/orders: Added; compat Unknown; no notes',
      gate: 'Blocked',
      gateReason: 'no fallback for breaking change',
    });
  });
});

describe('formatContractDiff', () => {
  it('uses enum values rather than labels', () => {
    const fields = buildFields({
      method: 'PATCH',
      changeType: 'ResponseShape',
      backwardCompatible: 'No',
      compatibilityNotes: 'total becomes an object',
    });

    expect(formatContractDiff(fields)).toBe(
      'PATCH /v1/orders: ResponseShape; compat No; total becomes an object',
    );
  });

  it.each([
    ['says "no notes" for blank notes', ' \u200B', 'no notes'],
    ['keeps 120 characters', 'a'.repeat(120), 'a'.repeat(120)],
    ['cuts the 121st character', `${'a'.repeat(120)}b`, 'a'.repeat(120)],
    ['counts an emoji as one character', '🚀'.repeat(121), '🚀'.repeat(120)],
    ['never splits a surrogate pair', `a${'🚀'.repeat(120)}`, `a${'🚀'.repeat(119)}`],
    ['turns line breaks into single spaces', 'a\nb\r\nc\rd\u2028e\u2029f\n\ng', 'a b c d e f g'],
  ])('%s', (_behavior, compatibilityNotes, expected) => {
    expect(formatContractDiff(buildFields({ compatibilityNotes }))).toBe(
      `GET /v1/orders: Added; compat Unknown; ${expected}`,
    );
  });
});
