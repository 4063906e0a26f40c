import type { EndpointFields } from './endpoint';
import { evaluateGate, type GateResult } from './gate';
import { calculateImpact, type ImpactLevel } from './impact';
import { isBlank, joinLines } from './text';

/** The `u` flag makes the quantifier count code points. */
const FIRST_120_CHARACTERS = /^.{0,120}/su;

/** The fields that are derived from a card. */
export interface Assessment extends GateResult {
  impactScore: number;
  impactLevel: ImpactLevel;
  contractDiff: string;
}

function truncateNotes(notes: string): string {
  return FIRST_120_CHARACTERS.exec(notes)?.[0] ?? '';
}

export function formatContractDiff(fields: EndpointFields): string {
  const { method, route, changeType, backwardCompatible, compatibilityNotes } = fields;
  const notes = isBlank(compatibilityNotes) ? 'no notes' : truncateNotes(compatibilityNotes);
  return joinLines(`${method} ${route}: ${changeType}; compat ${backwardCompatible}; ${notes}`);
}

export function isContractDiffTruncated({ compatibilityNotes }: EndpointFields): boolean {
  return !isBlank(compatibilityNotes) && truncateNotes(compatibilityNotes) !== compatibilityNotes;
}

export function assessEndpoint(endpoint: EndpointFields): Assessment {
  const { impactScore, impactLevel } = calculateImpact(endpoint);
  const { gate, gateReason } = evaluateGate(endpoint);
  return { impactScore, impactLevel, contractDiff: formatContractDiff(endpoint), gate, gateReason };
}
