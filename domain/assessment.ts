import type { EndpointFields } from './endpoint';
import { evaluateGate, type GateResult } from './gate';
import { calculateImpact, type ImpactLevel } from './impact';
import { isBlank, joinLines, takeCodePoints } from './text';

const MAX_DIFF_NOTES_LENGTH = 120;

/** The fields that are derived from a card. */
export interface Assessment extends GateResult {
  impactScore: number;
  impactLevel: ImpactLevel;
  contractDiff: string;
}

export function formatContractDiff(fields: EndpointFields): string {
  const { method, route, changeType, backwardCompatible, compatibilityNotes } = fields;
  const notes = isBlank(compatibilityNotes)
    ? 'no notes'
    : takeCodePoints(compatibilityNotes, MAX_DIFF_NOTES_LENGTH);
  return joinLines(`${method} ${route}: ${changeType}; compat ${backwardCompatible}; ${notes}`);
}

export function isContractDiffTruncated({ compatibilityNotes }: EndpointFields): boolean {
  return (
    !isBlank(compatibilityNotes) &&
    takeCodePoints(compatibilityNotes, MAX_DIFF_NOTES_LENGTH) !== compatibilityNotes
  );
}

export function assessEndpoint(endpoint: EndpointFields): Assessment {
  const { impactScore, impactLevel } = calculateImpact(endpoint);
  const { gate, gateReason } = evaluateGate(endpoint);
  return { impactScore, impactLevel, contractDiff: formatContractDiff(endpoint), gate, gateReason };
}
