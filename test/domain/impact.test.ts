import { calculateImpact, getImpactLevel } from '@/domain/impact';

import { buildFields } from '../builders';

function calculateScore(overrides) {
  return calculateImpact(buildFields(overrides)).impactScore;
}

describe('calculateImpact', () => {
  it.each([
    [0, 0],
    [1, 1],
    [5, 1],
    [6, 2],
    [20, 2],
    [21, 3],
    [100_000, 3],
  ])('scores %i consumers as %i', (consumerCount, expected) => {
    expect(calculateScore({ consumerCount, risk: 'Low' })).toBe(expected);
  });

  it.each([
    ['Low', 0],
    ['Medium', 1],
    ['High', 2],
    ['Critical', 3],
  ])('scores %s risk as %i', (risk, expected) => {
    expect(calculateScore({ consumerCount: 0, risk })).toBe(expected);
  });

  it.each([
    ['Draft', 4],
    ['InReview', 4],
    ['Approved', 4],
    ['Shipped', 3],
    ['RolledBack', 6],
  ])('scores a High-risk %s card with 10 consumers as %i', (state, expected) => {
    expect(calculateScore({ consumerCount: 10, risk: 'High', state })).toBe(expected);
  });

  it('floors the score at 0', () => {
    expect(calculateScore({ consumerCount: 0, risk: 'Low', state: 'Shipped' })).toBe(0);
  });

  it('reports each term of the score', () => {
    const fields = buildFields({ consumerCount: 3, risk: 'Critical', state: 'Shipped' });

    expect(calculateImpact(fields)).toEqual({
      consumerPoints: 1,
      riskPoints: 3,
      statePoints: -1,
      impactScore: 3,
      impactLevel: 'Medium',
    });
  });
});

describe('getImpactLevel', () => {
  it.each([
    [0, 'Low'],
    [1, 'Low'],
    [2, 'Medium'],
    [3, 'Medium'],
    [4, 'High'],
    [8, 'High'],
  ])('rates score %i as %s', (impactScore, expected) => {
    expect(getImpactLevel(impactScore)).toBe(expected);
  });
});
