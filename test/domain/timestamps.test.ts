import { formatTimestamp, formatZonedTimestamp } from '@/domain/timestamps';

describe('formatTimestamp', () => {
  it.each([
    ['2027-01-09T23:00:00.000Z', 'Today, 00:00'],
    ['2027-01-09T22:59:00.000Z', 'Yesterday, 23:59'],
    ['2027-01-08T23:00:00.000Z', 'Yesterday, 00:00'],
    ['2027-01-08T22:59:00.000Z', '8 Jan 2027, 23:59'],
    ['2027-01-11T08:00:00.000Z', '11 Jan 2027, 09:00'],
  ])('formats %s as %j on 10 January', (timestamp, expected) => {
    expect(formatTimestamp(timestamp, new Date('2027-01-10T09:42:00Z'))).toBe(expected);
  });

  it('counts calendar days across a daylight saving change', () => {
    const now = new Date('2027-03-28T22:10:00Z');

    expect(formatTimestamp('2027-03-27T22:50:00.000Z', now)).toBe('27 Mar 2027, 23:50');
  });
});

describe('formatZonedTimestamp', () => {
  it.each([
    ['2026-12-31T23:30:00Z', '1 Jan 2027, 00:30 (UTC+01:00)'],
    ['2027-07-01T12:00:00Z', '1 Jul 2027, 14:00 (UTC+02:00)'],
  ])('formats %s as %j', (timestamp, expected) => {
    expect(formatZonedTimestamp(new Date(timestamp))).toBe(expected);
  });
});
