import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';
import type { EndpointFields } from '@/domain/endpoint';
import { evaluateGate } from '@/domain/gate';
import { calculateImpact } from '@/domain/impact';
import { GATE_LABELS } from '@/domain/labels';

import { GateChip } from './GateChip';
import { ImpactChip } from './ImpactChip';

/** What `ResultChips` shows, as text for screen readers. */
export function describeResult(fields: EndpointFields): string {
  return `${calculateImpact(fields).impactLevel} impact, ${GATE_LABELS[evaluateGate(fields).gate]}`;
}

/** The impact level and gate of a card. */
export function ResultChips({ fields }: { fields: EndpointFields }): ReactElement {
  return (
    <View style={styles.chips}>
      <ImpactChip level={calculateImpact(fields).impactLevel} />
      <GateChip gate={evaluateGate(fields).gate} />
    </View>
  );
}

const styles = StyleSheet.create({
  chips: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
    rowGap: spacing.xs,
  },
});
