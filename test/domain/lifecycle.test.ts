import {
  addNote,
  archiveEndpoint,
  changeState,
  createEndpoint,
  duplicateEndpoint,
  editEndpoint,
  getAllowedTransitions,
  getCommonTransitions,
  getSelectableStates,
  unarchiveEndpoint,
} from '@/domain/lifecycle';

import { buildEndpoint, buildFields, buildReadyEndpoint } from '../builders';

const EVENT_TIME = '2027-01-10T09:42:00.000Z';

function createContext() {
  let idCount = 0;
  return { at: EVENT_TIME, generateId: () => `id-${++idCount}` };
}

function listEventKinds(endpoint) {
  return endpoint.events.map(({ kind }) => kind);
}

describe('transitions', () => {
  it.each([
    ['Draft', ['InReview']],
    ['InReview', ['Approved', 'Draft']],
    ['Approved', ['Shipped', 'InReview']],
    ['Shipped', ['RolledBack']],
    ['RolledBack', ['Draft']],
  ])('allows %s to become %j', (state, expected) => {
    expect(getAllowedTransitions(state)).toEqual(expected);
  });

  it.each([
    [[], []],
    [
      ['Approved', 'Approved'],
      ['Shipped', 'InReview'],
    ],
    [['Draft', 'Approved'], ['InReview']],
    [['Draft', 'Shipped'], []],
  ])('allows a selection of %j to become %j', (states, expected) => {
    expect(getCommonTransitions(states.map((state) => buildEndpoint({ state })))).toEqual(expected);
  });

  it('offers every state for a new card', () => {
    expect(getSelectableStates(undefined)).toEqual([
      'Draft',
      'InReview',
      'Approved',
      'Shipped',
      'RolledBack',
    ]);
  });

  it('offers the saved state and its transitions for an existing card', () => {
    expect(getSelectableStates('Approved')).toEqual(['InReview', 'Approved', 'Shipped']);
  });
});

describe('createEndpoint', () => {
  it('returns an active card with a Created event', () => {
    expect(createEndpoint(buildFields({ state: 'InReview' }), createContext())).toEqual({
      ...buildFields({ state: 'InReview' }),
      id: 'id-1',
      archived: false,
      createdAt: EVENT_TIME,
      updatedAt: EVENT_TIME,
      events: [
        {
          id: 'id-2',
          endpointId: 'id-1',
          at: EVENT_TIME,
          kind: 'Created',
          fromState: null,
          toState: 'InReview',
          text: '',
        },
      ],
    });
  });

  it('records the gate of a card that is created as Shipped without being Ready', () => {
    const { events } = createEndpoint(buildFields({ state: 'Shipped' }), createContext());

    expect(events[0].text).toBe('Shipped with gate Blocked (no fallback for breaking change)');
  });

  it('never keeps a derived field', () => {
    const fields = { ...buildFields(), impactScore: 1 };

    expect(createEndpoint(fields, createContext())).not.toHaveProperty('impactScore');
  });
});

describe('editEndpoint', () => {
  it('applies the new values', () => {
    const fields = buildFields({ owner: 'Billing', consumerCount: 7 });

    expect(editEndpoint(buildEndpoint(), fields, createContext())).toMatchObject(fields);
  });

  it('logs the names of the changed fields', () => {
    const fields = buildFields({ risk: 'High', fallbackPlan: 'Revert' });

    const { events } = editEndpoint(buildEndpoint(), fields, createContext());

    expect(events.at(-1)).toMatchObject({ kind: 'Edited', text: 'risk, fallbackPlan' });
  });

  it('returns the same card when nothing changes', () => {
    const endpoint = buildEndpoint();

    expect(editEndpoint(endpoint, buildFields(), createContext())).toBe(endpoint);
  });

  it('logs StateChanged after an Edited event that does not list the state', () => {
    const fields = buildFields({ owner: 'Billing', state: 'InReview' });

    expect(editEndpoint(buildEndpoint(), fields, createContext()).events).toMatchObject([
      { kind: 'Created' },
      { kind: 'Edited', text: 'owner' },
      { kind: 'StateChanged', fromState: 'Draft', toState: 'InReview' },
    ]);
  });

  it('logs no Edited event when only the state changes', () => {
    const fields = buildFields({ state: 'InReview' });

    const endpoint = editEndpoint(buildEndpoint(), fields, createContext());

    expect(listEventKinds(endpoint)).toEqual(['Created', 'StateChanged']);
  });

  it('records the shipping gate of the edited values', () => {
    const fields = buildFields({ state: 'Shipped', fallbackPlan: 'Revert' });

    const { events } = editEndpoint(buildEndpoint({ state: 'Approved' }), fields, createContext());

    expect(events.at(-1).text).toBe('Shipped with gate Needs proof (no validation proof)');
  });

  it('keeps the timeline when the fields come from an older copy of the card', () => {
    const olderCopy = buildEndpoint();
    const notedEndpoint = addNote(olderCopy, 'Called the partner.', createContext());

    const endpoint = editEndpoint(notedEndpoint, { ...olderCopy, risk: 'Low' }, createContext());

    expect(listEventKinds(endpoint)).toEqual(['Created', 'Note', 'Edited']);
  });
});

describe('changeState', () => {
  it('moves the card and logs both states', () => {
    expect(changeState(buildEndpoint(), 'InReview', createContext())).toMatchObject({
      state: 'InReview',
      events: [{}, { kind: 'StateChanged', fromState: 'Draft', toState: 'InReview', text: '' }],
    });
  });

  it('refuses a transition that is not allowed', () => {
    expect(() => changeState(buildEndpoint(), 'Shipped', createContext())).toThrow(
      'Transition from Draft to Shipped is not allowed.',
    );
  });

  it('records the gate and reason of a card that ships without being Ready', () => {
    const { events } = changeState(
      buildEndpoint({ state: 'Approved' }),
      'Shipped',
      createContext(),
    );

    expect(events.at(-1).text).toBe('Shipped with gate Blocked (no fallback for breaking change)');
  });

  it('records no gate for a Ready card that ships', () => {
    expect(changeState(buildReadyEndpoint(), 'Shipped', createContext()).events[1].text).toBe('');
  });
});

describe('addNote', () => {
  it('logs the text', () => {
    const { events } = addNote(buildEndpoint(), 'Called the partner.', createContext());

    expect(events.at(-1)).toMatchObject({ kind: 'Note', text: 'Called the partner.' });
  });
});

describe('archiving', () => {
  it('archives a card and logs Archived', () => {
    expect(archiveEndpoint(buildEndpoint(), createContext())).toMatchObject({
      archived: true,
      events: [{}, { kind: 'Archived' }],
    });
  });

  it('restores a card and logs Restored', () => {
    expect(unarchiveEndpoint(buildEndpoint({ archived: true }), createContext())).toMatchObject({
      archived: false,
      events: [{}, { kind: 'Restored' }],
    });
  });

  it.each([
    ['archiving an archived card', archiveEndpoint, true],
    ['restoring an active card', unarchiveEndpoint, false],
  ])('logs nothing when %s', (_action, mutateEndpoint, archived) => {
    const endpoint = buildEndpoint({ archived });

    expect(mutateEndpoint(endpoint, createContext())).toBe(endpoint);
  });
});

describe('duplicateEndpoint', () => {
  it('returns an active Draft with a new timeline and no validation proof', () => {
    const original = buildReadyEndpoint({ archived: true, owner: 'Billing' });

    expect(duplicateEndpoint(original, createContext())).toMatchObject({
      id: 'id-1',
      owner: 'Billing',
      state: 'Draft',
      archived: false,
      fallbackPlan: 'Turn the flag off.',
      validationProof: '',
      createdAt: EVENT_TIME,
      events: [{ kind: 'Created', endpointId: 'id-1' }],
    });
  });
});

describe('timestamps', () => {
  it.each([
    ['Edited', () => editEndpoint(buildEndpoint(), buildFields({ risk: 'Low' }), createContext())],
    ['StateChanged', () => changeState(buildEndpoint(), 'InReview', createContext())],
    ['Note', () => addNote(buildEndpoint(), 'Note', createContext())],
    ['Archived', () => archiveEndpoint(buildEndpoint(), createContext())],
    ['Restored', () => unarchiveEndpoint(buildEndpoint({ archived: true }), createContext())],
  ])('sets only updatedAt when it logs %s', (_kind, logEvent) => {
    expect(logEvent()).toMatchObject({
      createdAt: '2027-01-06T08:14:00.000Z',
      updatedAt: '2027-01-10T09:42:00.000Z',
    });
  });
});
