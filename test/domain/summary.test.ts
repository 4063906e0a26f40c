import { getReleaseStatus, summarizeEndpoints } from '@/domain/summary';

import { buildEndpoint, buildReadyEndpoint } from '../builders';

describe('summarizeEndpoints', () => {
  it('is all zeros without cards', () => {
    expect(summarizeEndpoints([])).toEqual({
      cardCount: 0,
      highImpactCount: 0,
      consumerTotal: 0,
      editedAfterApprovalCount: 0,
      gateCounts: { Blocked: 0, NeedsProof: 0, Ready: 0, Released: 0 },
    });
  });

  it('counts cards, high impact, consumers, edits after approval and gates', () => {
    const endpoints = [
      buildEndpoint({ risk: 'High', consumerCount: 10 }),
      buildEndpoint({ risk: 'High', consumerCount: 10, state: 'Shipped' }),
      buildEndpoint({ backwardCompatible: 'Yes', consumerCount: 1200 }),
      buildReadyEndpoint(),
      buildReadyEndpoint({ events: [{ kind: 'Created' }, { kind: 'Edited' }] }),
    ];

    expect(summarizeEndpoints(endpoints)).toEqual({
      cardCount: 5,
      highImpactCount: 2,
      consumerTotal: 1220,
      editedAfterApprovalCount: 1,
      gateCounts: { Blocked: 1, NeedsProof: 1, Ready: 2, Released: 1 },
    });
  });
});

describe('getReleaseStatus', () => {
  it.each([
    ['NoGo', { Blocked: 1, NeedsProof: 1, Ready: 1, Released: 1 }],
    ['Hold', { Blocked: 0, NeedsProof: 1, Ready: 1, Released: 1 }],
    ['Go', { Blocked: 0, NeedsProof: 0, Ready: 1, Released: 1 }],
    ['AllShipped', { Blocked: 0, NeedsProof: 0, Ready: 0, Released: 1 }],
    [undefined, { Blocked: 0, NeedsProof: 0, Ready: 0, Released: 0 }],
  ])('is %s for %j', (expected, gateCounts) => {
    expect(getReleaseStatus(gateCounts)).toBe(expected);
  });
});
