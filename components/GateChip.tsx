import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { gateColors, getTintColor, spacing } from '@/constants/theme';
import type { Gate } from '@/domain/gate';
import { formatGateCount, GATE_LABELS } from '@/domain/labels';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const GATE_ICONS: Record<Gate, IconName> = {
  Blocked: 'slash',
  NeedsProof: 'clock',
  Ready: 'check',
  Released: 'send',
};

export function GateIcon({ gate, size = 12 }: { gate: Gate; size?: number }): ReactElement {
  return <Icon name={GATE_ICONS[gate]} size={size} color={gateColors[gate]} />;
}

export function GateChip({ gate, count }: { gate: Gate; count?: number }): ReactElement {
  return (
    <View style={[styles.chip, { backgroundColor: getTintColor(gateColors[gate]) }]}>
      <GateIcon gate={gate} />
      <Text variant="smallStrong" color={gateColors[gate]}>
        {count === undefined ? GATE_LABELS[gate] : formatGateCount(gate, count)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs + 1,
    paddingHorizontal: spacing.sm - 1,
    paddingVertical: spacing.xs - 1,
  },
});
