import { formatCount, formatPoints } from '@/domain/numbers';

describe('formatCount', () => {
  it.each([
    [0, '0 cards'],
    [1, '1 card'],
    [999, '999 cards'],
    [1000, '1,000 cards'],
    [1_234_567, '1,234,567 cards'],
  ])('formats %i as %j', (count, expected) => {
    expect(formatCount(count, 'card')).toBe(expected);
  });
});

describe('formatPoints', () => {
  it.each([
    [2, '+2'],
    [0, '0'],
    [-1, '−1'],
  ])('formats %i as %j', (points, expected) => {
    expect(formatPoints(points)).toBe(expected);
  });
});
