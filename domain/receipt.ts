import { assessEndpoint, isContractDiffTruncated } from './assessment';
import type { Endpoint } from './endpoint';
import { formatGateResult, RELEASE_STATUS_LABELS, STATE_LABELS } from './labels';
import { sortEndpointsByGate } from './queries';
import { summarizeEndpoints, type ReleaseStatus } from './summary';
import { isBlank, replaceLineBreaks } from './text';
import { formatZonedTimestamp } from './timestamps';

export interface ReceiptOptions {
  receiptHeader: string;
  generatedAt: Date;
  /** Describes all active cards, so a receipt for one card or a selection omits it. */
  releaseStatus?: ReleaseStatus;
}

/** Marks continuation lines, so that a user's text can never read as another field or block. */
function formatText(text: string): string {
  return isBlank(text) ? 'none recorded' : replaceLineBreaks(text, '\n  | ');
}

function formatBlock(endpoint: Endpoint): string {
  const assessment = assessEndpoint(endpoint);
  const consumerImpact = isBlank(endpoint.consumerImpact)
    ? ''
    : ` (${formatText(endpoint.consumerImpact)})`;
  const status = `${STATE_LABELS[endpoint.state]}${endpoint.archived ? ', archived' : ''}`;
  const lines = [
    assessment.contractDiff,
    `Impact: ${assessment.impactLevel} (score ${assessment.impactScore})`,
    `Gate: ${formatGateResult(assessment)}`,
    `Consumers: ${endpoint.consumerCount}${consumerImpact}`,
    `Fallback: ${formatText(endpoint.fallbackPlan)}`,
    `Proof: ${formatText(endpoint.validationProof)}`,
    `Next action: ${formatText(endpoint.nextReleaseAction)}`,
    `Owner: ${formatText(endpoint.owner)} (${status})`,
  ];
  if (isContractDiffTruncated(endpoint)) {
    lines.push(`Full notes: ${formatText(endpoint.compatibilityNotes)}`);
  }
  return lines.join('\n');
}

function formatTotals(endpoints: readonly Endpoint[], releaseStatus?: ReleaseStatus): string {
  const { cardCount, highImpactCount, consumerTotal, gateCounts } = summarizeEndpoints(endpoints);
  // Numbers have no thousands separator here, because commas separate the totals.
  const cards = `${cardCount} ${cardCount === 1 ? 'card' : 'cards'}`;
  const consumers = `${consumerTotal} ${consumerTotal === 1 ? 'consumer' : 'consumers'}`;
  const sentences = [
    `Totals: ${cards}, ${highImpactCount} high impact, ${consumers}.`,
    `Gates: ${gateCounts.Blocked} blocked, ${gateCounts.NeedsProof} needing proof, ${gateCounts.Ready} ready, ${gateCounts.Released} released.`,
  ];
  if (releaseStatus !== undefined) {
    sentences.push(`Release check: ${RELEASE_STATUS_LABELS[releaseStatus]}.`);
  }
  return sentences.join(' ');
}

export function formatReceipt(
  endpoints: readonly Endpoint[],
  { receiptHeader, generatedAt, releaseStatus }: ReceiptOptions,
): string {
  const header = isBlank(receiptHeader) ? '' : `${formatText(receiptHeader)}\n`;
  return [
    `${header}Generated ${formatZonedTimestamp(generatedAt)}`,
    ...sortEndpointsByGate(endpoints).map(formatBlock),
    formatTotals(endpoints, releaseStatus),
  ].join('\n\n');
}
