import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { colors, getTintColor, impactColors } from '@/constants/theme';
import type { MatrixCell } from '@/domain/matrix';
import { formatCount } from '@/domain/numbers';

import { Text } from '../Text';
import { Touchable } from '../Touchable';

interface MatrixCellButtonProps {
  cell: MatrixCell;
  isSelected: boolean;
  onPress: () => void;
}

export function MatrixCellButton({
  cell: { risk, band, endpoints, impactLevel },
  isSelected,
  onPress,
}: MatrixCellButtonProps): ReactElement {
  const hasCards = endpoints.length > 0;
  const color = impactColors[impactLevel];
  const content = hasCards
    ? `${formatCount(endpoints.length, 'card')}, ${impactLevel} impact`
    : 'no cards';
  return (
    <Touchable
      aria-label={`${risk} risk, ${band.label} consumers: ${content}`}
      accessibilityState={{ selected: isSelected }}
      isSolid={hasCards}
      onPress={onPress}
      style={[styles.cell, isSelected && styles.selectedCell]}
    >
      <Svg aria-hidden style={styles.fill}>
        <Rect width="100%" height="100%" fill={hasCards ? color : getTintColor(color)} />
      </Svg>
      <Text
        variant={hasCards ? 'title' : 'caption'}
        color={hasCards ? colors.textOnSolid : colors.textSecondary}
      >
        {endpoints.length}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The border is the gap between cells, and turns white around the selected one.
  cell: {
    flex: 1,
    minHeight: 64,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.background,
  },
  selectedCell: { borderColor: colors.text },
  fill: { position: 'absolute', width: '100%', height: '100%', pointerEvents: 'none' },
});
