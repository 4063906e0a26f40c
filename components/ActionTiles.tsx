import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, RULE_WIDTH, spacing } from '@/constants/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useIsCompact } from './layoutHooks';

interface TileAction {
  label: string;
  icon: IconName;
  onPress: () => void;
  disabled?: boolean;
}

const MAX_COMPACT_COLUMN_COUNT = 3;

export function ActionTiles({ actions }: { actions: readonly TileAction[] }): ReactElement {
  const hasTwoColumns = useIsCompact() && actions.length > MAX_COMPACT_COLUMN_COUNT;
  return (
    <View style={styles.row}>
      {actions.map(({ label, icon, onPress, disabled = false }) => {
        const color = disabled ? colors.textDisabled : colors.text;
        return (
          <Touchable
            key={label}
            aria-label={label}
            onPress={onPress}
            disabled={disabled}
            style={[
              styles.tile,
              hasTwoColumns && styles.halfWidthTile,
              disabled && styles.disabledTile,
            ]}
          >
            <Icon name={icon} size={18} color={color} />
            <Text variant="caption" color={color} style={styles.label}>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexGrow: 1,
    flexBasis: 0,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.sm + 2,
    borderWidth: RULE_WIDTH,
    borderColor: colors.outline,
  },
  halfWidthTile: { flexBasis: '40%' },
  disabledTile: { backgroundColor: colors.surface, borderColor: colors.divider },
  label: { textAlign: 'center' },
});
