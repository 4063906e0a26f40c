import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { colors, gateColors } from '@/constants/theme';
import type { EndpointSummary } from '@/domain/summary';

import { layOutGateSegments } from '../gateSegments';
import { Text } from '../Text';

const SIZE = 100;
const STROKE_WIDTH = 5;
const CENTER = SIZE / 2;
const RADIUS = CENTER - STROKE_WIDTH / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const SEGMENT_GAP = 4;
/** Longer fractions, such as 120/500, need a smaller font to fit inside the ring. */
const MAX_LARGE_FRACTION_LENGTH = 5;

export function GateRing({
  summary: { gateCounts, cardCount },
}: {
  summary: EndpointSummary;
}): ReactElement {
  const size = SIZE * Math.max(1, useWindowDimensions().fontScale);
  const clearedCount = gateCounts.Ready + gateCounts.Released;
  const fraction = `${clearedCount}/${cardCount}`;
  // In a closed ring, the last segment also needs a gap before the first.
  const hasSeveralGates = !Object.values(gateCounts).includes(cardCount);
  const segments = layOutGateSegments(
    gateCounts,
    CIRCUMFERENCE - (hasSeveralGates ? SEGMENT_GAP : 0),
    SEGMENT_GAP,
  );

  return (
    <View
      accessible
      role="img"
      aria-label={`${clearedCount} of ${cardCount} cleared`}
      style={[styles.ring, { width: size, height: size }]}
    >
      <Svg width={size} height={size} viewBox={`0 0 ${SIZE} ${SIZE}`} style={styles.arcs}>
        {segments.map(({ gate, offset, length }) => (
          <Circle
            key={gate}
            cx={CENTER}
            cy={CENTER}
            r={RADIUS}
            fill="none"
            stroke={gateColors[gate]}
            strokeWidth={STROKE_WIDTH}
            strokeDasharray={[length, CIRCUMFERENCE - length]}
            strokeDashoffset={CIRCUMFERENCE - offset}
          />
        ))}
      </Svg>
      <Text variant={fraction.length > MAX_LARGE_FRACTION_LENGTH ? 'body' : 'figure'}>
        {fraction}
      </Text>
      <Text variant="small" color={colors.textTertiary}>
        cleared
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  // An SVG circle starts at three o'clock.
  arcs: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
