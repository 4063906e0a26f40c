import { GATES, type Gate } from '@/domain/gate';
import type { GateCounts } from '@/domain/summary';

interface GateSegment {
  gate: Gate;
  offset: number;
  length: number;
}

/**
 * Divides `totalLength` among the gates that have cards, with `gap` between segments. Each segment
 * is at least `gap` long, so that one blocked card among hundreds stays visible.
 */
export function layOutGateSegments(
  gateCounts: GateCounts,
  totalLength: number,
  gap: number,
): GateSegment[] {
  const gates = GATES.filter((gate) => gateCounts[gate] > 0);
  const cardCount = gates.reduce((total, gate) => total + gateCounts[gate], 0);
  const proportionalLength = totalLength - gap * (2 * gates.length - 1);

  const segments: GateSegment[] = [];
  let offset = 0;
  for (const gate of gates) {
    const length = gap + (proportionalLength * gateCounts[gate]) / cardCount;
    segments.push({ gate, offset, length });
    offset += length + gap;
  }
  return segments;
}
