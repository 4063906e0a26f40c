import type { EndpointFields } from './endpoint';
import { evaluateShippingGate } from './gate';
import { formatGateResult } from './labels';

/** The text of the event that ships a card: its gate and reason, or empty if it was Ready. */
export function formatShippingRecord(fields: EndpointFields): string {
  const result = evaluateShippingGate(fields);
  return result.gate === 'Ready' ? '' : `Shipped with gate ${formatGateResult(result)}`;
}

/** The warning to show before shipping `cards`, or undefined if every one is Ready. */
export function getShippingWarning(cards: readonly EndpointFields[]): string | undefined {
  const unreadyResults = cards.map(evaluateShippingGate).filter(({ gate }) => gate !== 'Ready');
  if (unreadyResults.length === 0) return undefined;

  const verb = unreadyResults.length === 1 ? 'is' : 'are';
  const subject =
    cards.length === 1 ? 'This card' : `${unreadyResults.length} of ${cards.length} cards`;
  const gates = [...new Set(unreadyResults.map(formatGateResult))].join(', ');
  return `${subject} ${verb} not Ready: ${gates}. If you ship anyway, the timeline records it.`;
}
