import { evaluateGate, listGateRequirements } from '@/domain/gate';

import { buildFields } from '../builders';

describe('evaluateGate', () => {
  it.each([
    ['Shipped', 'No', '', '', 'Released', 'shipped'],
    ['RolledBack', 'No', '', '', 'Blocked', 'rolled back'],
    ['RolledBack', 'Yes', 'Revert', 'Tested', 'Blocked', 'rolled back'],
    ['Draft', 'No', '', '', 'Blocked', 'no fallback for breaking change'],
    ['Approved', 'No', '', 'Tested', 'Blocked', 'no fallback for breaking change'],
    ['Approved', 'Unknown', '', 'Tested', 'Blocked', 'no fallback for breaking change'],
    ['Approved', 'No', ' \u200B\n', 'Tested', 'Blocked', 'no fallback for breaking change'],
    ['Draft', 'Yes', '', '', 'NeedsProof', 'no validation proof'],
    ['Approved', 'No', 'Revert', '', 'NeedsProof', 'no validation proof'],
    ['Approved', 'No', 'Revert', '\u00A0\u2060', 'NeedsProof', 'no validation proof'],
    ['Approved', 'No', 'Revert', 'Tested', 'Ready', 'approved with proof'],
    ['Approved', 'Yes', '', 'Tested', 'Ready', 'approved with proof'],
    ['Approved', 'Partial', '', 'Tested', 'Ready', 'approved with proof'],
    ['Draft', 'No', 'Revert', 'Tested', 'NeedsProof', 'awaiting approval'],
    ['InReview', 'Yes', '', 'Tested', 'NeedsProof', 'awaiting approval'],
  ])(
    'gates %s, compatible %s, fallback %j, proof %j as %s (%s)',
    (state, backwardCompatible, fallbackPlan, validationProof, gate, gateReason) => {
      const fields = buildFields({ state, backwardCompatible, fallbackPlan, validationProof });

      expect(evaluateGate(fields)).toEqual({ gate, gateReason });
    },
  );
});

describe('listGateRequirements', () => {
  it.each(['No', 'Unknown'])('starts with the fallback plan when compatible is %s', (value) => {
    expect(listGateRequirements(buildFields({ backwardCompatible: value }))).toEqual([
      { name: 'fallbackPlan', isMet: false },
      { name: 'validationProof', isMet: false },
      { name: 'approval', isMet: false },
    ]);
  });

  it.each(['Yes', 'Partial'])('omits the fallback plan when compatible is %s', (value) => {
    expect(listGateRequirements(buildFields({ backwardCompatible: value }))).toEqual([
      { name: 'validationProof', isMet: false },
      { name: 'approval', isMet: false },
    ]);
  });

  it.each([
    [{ fallbackPlan: 'Revert' }, [true, false, false]],
    [{ validationProof: 'Tested' }, [false, true, false]],
    [{ state: 'Approved' }, [false, false, true]],
    [{ state: 'InReview' }, [false, false, false]],
  ])('marks only the requirement that %j meets', (overrides, expected) => {
    const requirements = listGateRequirements(buildFields(overrides));

    expect(requirements.map(({ isMet }) => isMet)).toEqual(expected);
  });

  it.each(['Shipped', 'RolledBack'])('is empty for a %s card', (state) => {
    expect(listGateRequirements(buildFields({ state }))).toEqual([]);
  });
});
