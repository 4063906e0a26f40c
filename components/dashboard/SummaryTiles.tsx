import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { colors, GUTTER, spacing } from '@/constants/theme';
import { formatInteger } from '@/domain/numbers';
import type { EndpointFilter } from '@/domain/queries';
import type { EndpointSummary } from '@/domain/summary';

import { CellGrid } from '../CellGrid';
import { Label, Text } from '../Text';
import { Touchable } from '../Touchable';

/** Totals in the millions need a smaller font to fit half of a narrow screen. */
const MAX_LARGE_VALUE_LENGTH = 7;

interface TileProps {
  label: string;
  value: number;
  color?: string;
  onPress: () => void;
}

function Tile({ label, value, color = colors.text, onPress }: TileProps): ReactElement {
  const text = formatInteger(value);
  return (
    <Touchable
      aria-label={`${label}: ${text}`}
      accessibilityHint="Opens these cards"
      onPress={onPress}
      style={styles.tile}
    >
      <Label>{label}</Label>
      <Text
        variant={text.length > MAX_LARGE_VALUE_LENGTH ? 'figure' : 'display'}
        color={value === 0 ? colors.textTertiary : color}
      >
        {text}
      </Text>
    </Touchable>
  );
}

interface SummaryTilesProps {
  summary: EndpointSummary;
  onOpenList: (filter: Partial<EndpointFilter>) => void;
}

export function SummaryTiles({ summary, onOpenList }: SummaryTilesProps): ReactElement {
  return (
    <CellGrid
      cells={[
        <Tile
          key="high"
          label="High impact"
          value={summary.highImpactCount}
          color={colors.danger}
          onPress={() => onOpenList({ impactLevels: ['High'] })}
        />,
        <Tile
          key="ready"
          label="Ready gates"
          value={summary.gateCounts.Ready}
          color={colors.success}
          onPress={() => onOpenList({ gates: ['Ready'] })}
        />,
        <Tile
          key="consumers"
          label="Consumer total"
          value={summary.consumerTotal}
          onPress={() => onOpenList({})}
        />,
        <Tile
          key="active"
          label="Active cards"
          value={summary.cardCount}
          onPress={() => onOpenList({})}
        />,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    justifyContent: 'space-between',
    paddingHorizontal: GUTTER,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
  },
});
