import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, RULE_WIDTH, spacing } from '@/constants/theme';
import { ENDPOINT_STATES, RISKS } from '@/domain/endpoint';
import { CONSUMER_BANDS, MIN_SCORES, RISK_POINTS, STATE_POINTS } from '@/domain/impact';
import { STATE_LABELS } from '@/domain/labels';
import { formatPoints } from '@/domain/numbers';

import { ImpactChip } from '../ImpactChip';
import { useHasLargeText } from '../layoutHooks';
import { Section } from '../Section';
import { Caption, Text } from '../Text';
import { RuleRow } from './RuleRow';

interface PointsTableProps {
  title: string;
  entries: readonly { label: string; points: number }[];
}

function PointsTable({ title, entries }: PointsTableProps): ReactElement {
  const minWidth = useHasLargeText() ? '48%' : '24%';
  return (
    <View style={styles.table}>
      <Text variant="bodyStrong">{title}</Text>
      <View style={styles.cells}>
        {entries.map(({ label, points }) => (
          <View
            key={label}
            accessible
            role="img"
            aria-label={`${title} ${label}: ${formatPoints(points)}`}
            style={[styles.cell, { minWidth }]}
          >
            <Text variant="figure">{formatPoints(points)}</Text>
            <Text variant="small" color={colors.textSecondary}>
              {label}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

export function ScoreRules(): ReactElement {
  const adjustedStates = ENDPOINT_STATES.filter((state) => STATE_POINTS[state] !== 0);
  return (
    <Section title="Impact score">
      <Caption>
        A card’s score adds up the points for its consumers, its risk and its state. It never goes
        below 0.
      </Caption>
      <PointsTable title="Consumers" entries={CONSUMER_BANDS} />
      <PointsTable
        title="Risk"
        entries={RISKS.map((risk) => ({ label: risk, points: RISK_POINTS[risk] }))}
      />
      <PointsTable
        title="State"
        entries={[
          ...adjustedStates.map((state) => ({
            label: STATE_LABELS[state],
            points: STATE_POINTS[state],
          })),
          { label: 'Any other', points: 0 },
        ]}
      />
    </Section>
  );
}

export function LevelRules(): ReactElement {
  const { High, Medium, Low } = MIN_SCORES;
  return (
    <Section title="Impact level">
      <RuleRow condition={`Score ${High} or more`}>
        <ImpactChip level="High" />
      </RuleRow>
      <RuleRow condition={`Score ${Medium} to ${High - 1}`}>
        <ImpactChip level="Medium" />
      </RuleRow>
      <RuleRow condition={`Score ${Low} to ${Medium - 1}`}>
        <ImpactChip level="Low" />
      </RuleRow>
    </Section>
  );
}

const styles = StyleSheet.create({
  table: { gap: spacing.sm, marginTop: spacing.sm },
  cells: { flexDirection: 'row', flexWrap: 'wrap', gap: RULE_WIDTH * 2 },
  cell: {
    flexGrow: 1,
    flexBasis: 0,
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm + 2,
    backgroundColor: colors.surface,
  },
});
