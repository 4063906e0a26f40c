import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, impactColors, spacing } from '@/constants/theme';
import type { ImpactLevel } from '@/domain/impact';

import { Text } from './Text';

const FILLED_BAR_COUNTS: Record<ImpactLevel, number> = { Low: 1, Medium: 2, High: 3 };
const BAR_HEIGHT_RATIOS = [0.4, 0.7, 1];

export function ImpactBars({
  level,
  size = 12,
}: {
  level: ImpactLevel;
  size?: number;
}): ReactElement {
  return (
    <View style={[styles.bars, { gap: size / 8 }]}>
      {BAR_HEIGHT_RATIOS.map((ratio, index) => (
        <View
          key={ratio}
          style={{
            width: size / 4,
            height: size * ratio,
            backgroundColor:
              index < FILLED_BAR_COUNTS[level] ? impactColors[level] : colors.outline,
          }}
        />
      ))}
    </View>
  );
}

export function ImpactChip({ level }: { level: ImpactLevel }): ReactElement {
  return (
    <View style={styles.chip}>
      <ImpactBars level={level} />
      <Text variant="small">{level}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs + 2 },
  bars: { flexDirection: 'row', alignItems: 'flex-end' },
});
