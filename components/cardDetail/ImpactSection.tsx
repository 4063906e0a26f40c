import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '@/constants/theme';
import type { Endpoint } from '@/domain/endpoint';
import { calculateImpact } from '@/domain/impact';
import { STATE_LABELS } from '@/domain/labels';
import { formatCount, formatPoints } from '@/domain/numbers';

import { IconButton } from '../IconButton';
import { ImpactBars } from '../ImpactChip';
import { useHasLargeText } from '../layoutHooks';
import { Section } from '../Section';
import { Text } from '../Text';

function ScoreTerm({ value, label }: { value: string; label: string }): ReactElement {
  const hasLargeText = useHasLargeText();
  return (
    <View
      accessible
      role="img"
      aria-label={`${label}: ${value}`}
      style={hasLargeText && styles.halfWidthTerm}
    >
      <Text variant="figure">{value}</Text>
      <Text variant="small" color={colors.textTertiary}>
        {label}
      </Text>
    </View>
  );
}

interface ImpactSectionProps {
  endpoint: Endpoint;
  onOpenHelp: () => void;
}

export function ImpactSection({ endpoint, onOpenHelp }: ImpactSectionProps): ReactElement {
  const { impactLevel, impactScore, consumerPoints, riskPoints, statePoints } =
    calculateImpact(endpoint);
  const isFloored = consumerPoints + riskPoints + statePoints !== impactScore;
  return (
    <Section title="Impact">
      <View style={styles.levelLine}>
        <ImpactBars level={impactLevel} size={21} />
        <Text variant="display" style={styles.level}>
          {impactLevel}
        </Text>
        <IconButton
          icon="help-circle"
          label="How scores and gates work"
          size={18}
          color={colors.textTertiary}
          onPress={onOpenHelp}
        />
      </View>
      <View style={styles.terms}>
        <ScoreTerm
          value={formatPoints(consumerPoints)}
          label={formatCount(endpoint.consumerCount, 'consumer')}
        />
        <ScoreTerm value={formatPoints(riskPoints)} label={`${endpoint.risk} risk`} />
        <ScoreTerm value={formatPoints(statePoints)} label={STATE_LABELS[endpoint.state]} />
        <ScoreTerm value={`= ${impactScore}`} label={isFloored ? 'Score (min. 0)' : 'Score'} />
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  // The negative margins cancel the padding inside the help button's touch area.
  levelLine: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm + 2,
    marginTop: -spacing.sm,
    marginRight: -spacing.md,
  },
  level: { flex: 1 },
  halfWidthTerm: { width: '47%' },
  terms: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    rowGap: spacing.sm,
  },
});
