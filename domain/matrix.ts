import { RISKS, type Endpoint, type Risk } from './endpoint';
import {
  calculateImpact,
  CONSUMER_BANDS,
  getConsumerBand,
  getImpactLevel,
  RISK_POINTS,
  type ConsumerBand,
  type ImpactLevel,
} from './impact';

export interface MatrixCell {
  risk: Risk;
  band: ConsumerBand;
  endpoints: Endpoint[];
  /** The highest level among `endpoints`; for an empty cell, the level of its risk and band. */
  impactLevel: ImpactLevel;
}

export interface MatrixRow {
  risk: Risk;
  cells: MatrixCell[];
}

function buildCell(risk: Risk, band: ConsumerBand, endpoints: Endpoint[]): MatrixCell {
  const scores = endpoints.map((endpoint) => calculateImpact(endpoint).impactScore);
  const impactScore = scores.length > 0 ? Math.max(...scores) : RISK_POINTS[risk] + band.points;
  return { risk, band, endpoints, impactLevel: getImpactLevel(impactScore) };
}

/** One row per risk, Low to Critical, with one cell per consumer band. */
export function buildMatrix(endpoints: readonly Endpoint[]): MatrixRow[] {
  return RISKS.map((risk) => {
    const rowEndpoints = endpoints.filter((endpoint) => endpoint.risk === risk);
    const cells = CONSUMER_BANDS.map((band) =>
      buildCell(
        risk,
        band,
        rowEndpoints.filter(({ consumerCount }) => getConsumerBand(consumerCount) === band),
      ),
    );
    return { risk, cells };
  });
}
