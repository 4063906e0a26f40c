import type { Endpoint, EndpointFields } from './endpoint';
import { evaluateGate, type Gate } from './gate';
import { calculateImpact } from './impact';
import { isEditedAfterApproval } from './timeline';

export type GateCounts = Record<Gate, number>;

export type ReleaseStatus = 'NoGo' | 'Hold' | 'Go' | 'AllShipped';

export interface EndpointSummary {
  cardCount: number;
  highImpactCount: number;
  consumerTotal: number;
  editedAfterApprovalCount: number;
  gateCounts: GateCounts;
}

export function countGates(cards: readonly EndpointFields[]): GateCounts {
  const gateCounts: GateCounts = { Blocked: 0, NeedsProof: 0, Ready: 0, Released: 0 };
  for (const card of cards) {
    gateCounts[evaluateGate(card).gate] += 1;
  }
  return gateCounts;
}

/** Counts all of `endpoints`; the caller decides whether archived cards are among them. */
export function summarizeEndpoints(endpoints: readonly Endpoint[]): EndpointSummary {
  return {
    cardCount: endpoints.length,
    highImpactCount: endpoints.filter(
      (endpoint) => calculateImpact(endpoint).impactLevel === 'High',
    ).length,
    consumerTotal: endpoints.reduce((total, { consumerCount }) => total + consumerCount, 0),
    editedAfterApprovalCount: endpoints.filter(isEditedAfterApproval).length,
    gateCounts: countGates(endpoints),
  };
}

/** Returns undefined when there is no card. */
export function getReleaseStatus(gateCounts: GateCounts): ReleaseStatus | undefined {
  if (gateCounts.Blocked > 0) return 'NoGo';
  if (gateCounts.NeedsProof > 0) return 'Hold';
  if (gateCounts.Ready > 0) return 'Go';
  return gateCounts.Released > 0 ? 'AllShipped' : undefined;
}
