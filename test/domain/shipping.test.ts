import { getShippingWarning } from '@/domain/shipping';

import { buildFields, buildReadyEndpoint } from '../builders';

describe('getShippingWarning', () => {
  it('gives no warning when every card is Ready', () => {
    expect(getShippingWarning([buildReadyEndpoint(), buildReadyEndpoint()])).toBeUndefined();
  });

  it('names the gate and reason of a single card', () => {
    expect(getShippingWarning([buildReadyEndpoint({ validationProof: '' })])).toBe(
      'This card is not Ready: Needs proof (no validation proof). If you ship anyway, the timeline records it.',
    );
  });

  it('warns about editor values whose state is already Shipped', () => {
    expect(getShippingWarning([buildFields({ state: 'Shipped' })])).toMatch(
      'This card is not Ready: Blocked (no fallback for breaking change).',
    );
  });

  it('counts one unready card in a selection', () => {
    const endpoints = [buildReadyEndpoint(), buildReadyEndpoint({ validationProof: '' })];

    expect(getShippingWarning(endpoints)).toMatch('1 of 2 cards is not Ready');
  });

  it('names each distinct reason in a selection once', () => {
    const endpoints = [
      buildReadyEndpoint({ fallbackPlan: '' }),
      buildReadyEndpoint({ fallbackPlan: '' }),
      buildReadyEndpoint({ validationProof: '' }),
      buildReadyEndpoint(),
    ];

    expect(getShippingWarning(endpoints)).toMatch(
      '3 of 4 cards are not Ready: Blocked (no fallback for breaking change), Needs proof (no validation proof).',
    );
  });
});
