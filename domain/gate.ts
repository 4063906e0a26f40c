import type { EndpointFields } from './endpoint';
import { isBlank } from './text';

/** Most urgent first, which is the order of a receipt. */
export const GATES = ['Blocked', 'NeedsProof', 'Ready', 'Released'] as const;
export type Gate = (typeof GATES)[number];

/** The gates that hold a release back. */
export const UNCLEARED_GATES: readonly Gate[] = ['Blocked', 'NeedsProof'];

export type GateReason =
  | 'shipped'
  | 'rolled back'
  | 'no fallback for breaking change'
  | 'no validation proof'
  | 'approved with proof'
  | 'awaiting approval';

export interface GateResult {
  gate: Gate;
  gateReason: GateReason;
}

export interface GateRequirement {
  name: 'fallbackPlan' | 'validationProof' | 'approval';
  isMet: boolean;
}

type GateInputs = Pick<
  EndpointFields,
  'state' | 'backwardCompatible' | 'fallbackPlan' | 'validationProof'
>;

interface GateRule extends GateResult {
  matches: (fields: GateInputs) => boolean;
}

function requiresFallback({ backwardCompatible }: GateInputs): boolean {
  return backwardCompatible === 'No' || backwardCompatible === 'Unknown';
}

/** The first rule that matches decides the gate. */
export const GATE_RULES: readonly GateRule[] = [
  { gate: 'Released', gateReason: 'shipped', matches: ({ state }) => state === 'Shipped' },
  { gate: 'Blocked', gateReason: 'rolled back', matches: ({ state }) => state === 'RolledBack' },
  {
    gate: 'Blocked',
    gateReason: 'no fallback for breaking change',
    matches: (fields) => requiresFallback(fields) && isBlank(fields.fallbackPlan),
  },
  {
    gate: 'NeedsProof',
    gateReason: 'no validation proof',
    matches: ({ validationProof }) => isBlank(validationProof),
  },
  {
    gate: 'Ready',
    gateReason: 'approved with proof',
    matches: ({ state }) => state === 'Approved',
  },
];

/** The result when no rule matches. */
export const DEFAULT_GATE_RESULT: GateResult = {
  gate: 'NeedsProof',
  gateReason: 'awaiting approval',
};

export function evaluateGate(fields: GateInputs): GateResult {
  const { gate, gateReason } =
    GATE_RULES.find((rule) => rule.matches(fields)) ?? DEFAULT_GATE_RESULT;
  return { gate, gateReason };
}

/** The gate that a card has at the moment it ships. Only an Approved card can ship. */
export function evaluateShippingGate(fields: GateInputs): GateResult {
  return evaluateGate({ ...fields, state: 'Approved' });
}

/** What a card needs in order to be Ready. Empty once it has shipped or been rolled back. */
export function listGateRequirements(fields: GateInputs): GateRequirement[] {
  if (fields.state === 'Shipped' || fields.state === 'RolledBack') return [];
  const requirements: GateRequirement[] = [
    { name: 'validationProof', isMet: !isBlank(fields.validationProof) },
    { name: 'approval', isMet: fields.state === 'Approved' },
  ];
  if (requiresFallback(fields)) {
    requirements.unshift({ name: 'fallbackPlan', isMet: !isBlank(fields.fallbackPlan) });
  }
  return requirements;
}
