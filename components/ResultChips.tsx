import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';
import type { EndpointFields } from '@/domain/endpoint';
import { evaluateGate } from '@/domain/gate';
import { calculateImpact } from '@/domain/impact';
import { GATE_LABELS } from '@/domain/labels';

import { GateChip } from './GateChip';
import { ImpactChip } from './ImpactChip';
import { useHasLargeText } from './layoutHooks';

/** What `ResultChips` shows, as text for screen readers. */
export function describeResult(fields: EndpointFields): string {
  return `${calculateImpact(fields).impactLevel} impact, ${GATE_LABELS[evaluateGate(fields).gate]}`;
}

/** The impact level and gate of a card. */
export function ResultChips({ fields }: { fields: EndpointFields }): ReactElement {
  // At some Android densities, rounding makes Yoga wrap a row that is sized by its own content.
  const flexWrap = useHasLargeText() ? 'wrap' : 'nowrap';
  return (
    <View style={[styles.chips, { flexWrap }]}>
      <ImpactChip level={calculateImpact(fields).impactLevel} />
      <GateChip gate={evaluateGate(fields).gate} />
    </View>
  );
}

const styles = StyleSheet.create({
  chips: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: spacing.md,
    rowGap: spacing.xs,
  },
});
