import { describeEvent, isEditedAfterApproval } from '@/domain/timeline';

import { buildEndpoint } from '../builders';

function buildEvent(overrides) {
  return { ...buildEndpoint().events[0], toState: null, ...overrides };
}

describe('describeEvent', () => {
  it.each([
    [{ kind: 'Created', toState: 'Draft' }, 'Created'],
    [{ kind: 'Created', toState: 'InReview' }, 'Created as In review'],
    [{ kind: 'StateChanged', fromState: 'RolledBack', toState: 'Draft' }, 'Rolled back → Draft'],
    [{ kind: 'Edited', text: 'consumerCount, fallbackPlan' }, 'Edited consumers, fallback plan'],
    [{ kind: 'Note', text: 'Called the partner.' }, 'Called the partner.'],
    [{ kind: 'Archived' }, 'Archived'],
    [{ kind: 'Restored' }, 'Restored'],
  ])('titles %j as %j', (overrides, title) => {
    expect(describeEvent(buildEvent(overrides))).toEqual({ title, warning: '' });
  });

  it('shows the recorded shipping gate as a warning', () => {
    const event = buildEvent({
      kind: 'StateChanged',
      fromState: 'Approved',
      toState: 'Shipped',
      text: 'Shipped with gate Needs proof (no validation proof)',
    });

    expect(describeEvent(event)).toEqual({
      title: 'Approved → Shipped',
      warning: 'Shipped with gate Needs proof (no validation proof)',
    });
  });
});

describe('isEditedAfterApproval', () => {
  it.each([
    [true, 'Approved', ['Created', 'StateChanged', 'Edited']],
    [true, 'Approved', ['Created', 'StateChanged', 'Edited', 'Note']],
    [true, 'Approved', ['Created', 'Edited']],
    [false, 'Approved', ['Created']],
    [false, 'Approved', ['Created', 'Edited', 'StateChanged']],
    [false, 'Approved', ['Created', 'StateChanged', 'Note', 'Archived', 'Restored']],
    [false, 'Approved', ['Created', 'Edited', 'StateChanged', 'StateChanged']],
    [false, 'InReview', ['Created', 'StateChanged', 'Edited']],
    [false, 'Shipped', ['Created', 'StateChanged', 'Edited']],
  ])('is %s for a card in state %s with events %j', (expected, state, kinds) => {
    const events = kinds.map((kind) => buildEvent({ kind }));

    expect(isEditedAfterApproval(buildEndpoint({ state, events }))).toBe(expected);
  });
});
