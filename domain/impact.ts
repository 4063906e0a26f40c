import type { EndpointFields, EndpointState, Risk } from './endpoint';

/** Highest first, which is the order of every list. */
export const IMPACT_LEVELS = ['High', 'Medium', 'Low'] as const;
export type ImpactLevel = (typeof IMPACT_LEVELS)[number];

export const CONSUMER_BANDS = [
  { label: '0', minCount: 0, points: 0 },
  { label: '1–5', minCount: 1, points: 1 },
  { label: '6–20', minCount: 6, points: 2 },
  { label: '21+', minCount: 21, points: 3 },
] as const;
export type ConsumerBand = (typeof CONSUMER_BANDS)[number];

export const RISK_POINTS: Record<Risk, number> = { Low: 0, Medium: 1, High: 2, Critical: 3 };

export const STATE_POINTS: Record<EndpointState, number> = {
  Draft: 0,
  InReview: 0,
  Approved: 0,
  Shipped: -1,
  RolledBack: 2,
};

export const MIN_SCORES: Record<ImpactLevel, number> = { High: 4, Medium: 2, Low: 0 };

export interface Impact {
  consumerPoints: number;
  riskPoints: number;
  statePoints: number;
  impactScore: number;
  impactLevel: ImpactLevel;
}

export function getConsumerBand(consumerCount: number): ConsumerBand {
  let matchingBand: ConsumerBand = CONSUMER_BANDS[0];
  for (const band of CONSUMER_BANDS) {
    if (consumerCount >= band.minCount) matchingBand = band;
  }
  return matchingBand;
}

export function getImpactLevel(impactScore: number): ImpactLevel {
  if (impactScore >= MIN_SCORES.High) return 'High';
  return impactScore >= MIN_SCORES.Medium ? 'Medium' : 'Low';
}

export function calculateImpact(
  fields: Pick<EndpointFields, 'consumerCount' | 'risk' | 'state'>,
): Impact {
  const consumerPoints = getConsumerBand(fields.consumerCount).points;
  const riskPoints = RISK_POINTS[fields.risk];
  const statePoints = STATE_POINTS[fields.state];
  const impactScore = Math.max(0, consumerPoints + riskPoints + statePoints);
  return {
    consumerPoints,
    riskPoints,
    statePoints,
    impactScore,
    impactLevel: getImpactLevel(impactScore),
  };
}
