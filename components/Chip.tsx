import type { ReactElement } from 'react';
import { StyleSheet, type AccessibilityProps, type StyleProp, type ViewStyle } from 'react-native';

import { colors, RULE_WIDTH, spacing } from '@/constants/theme';

import { Icon, type IconName } from './Icon';
import { useIsCompact } from './layoutHooks';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps extends Pick<AccessibilityProps, 'role' | 'aria-label' | 'aria-checked'> {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  isCode?: boolean;
  leadingIcon?: IconName;
  trailingIcon?: IconName;
  style?: StyleProp<ViewStyle>;
}

export function Chip({
  label,
  isSelected = false,
  isCode = false,
  leadingIcon,
  trailingIcon,
  style,
  ...touchableProps
}: ChipProps): ReactElement {
  const hasIcons = !useIsCompact();
  const color = isSelected ? colors.textOnSolid : colors.textSecondary;
  const textVariant = isSelected ? 'captionStrong' : 'caption';
  return (
    <Touchable
      aria-label={label}
      {...touchableProps}
      isSolid={isSelected}
      style={[styles.chip, isSelected && styles.selectedChip, style]}
    >
      {hasIcons && leadingIcon && <Icon name={leadingIcon} size={14} color={color} />}
      <Text variant={isCode ? 'codeSmall' : textVariant} color={color} style={styles.label}>
        {label}
      </Text>
      {hasIcons && trailingIcon && <Icon name={trailingIcon} size={14} color={color} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs + 2,
    paddingHorizontal: spacing.sm + 2,
    borderWidth: RULE_WIDTH,
    borderColor: colors.outline,
  },
  selectedChip: { backgroundColor: colors.text, borderColor: colors.text, zIndex: 1 },
  label: { flexShrink: 1, paddingVertical: spacing.xs, textAlign: 'center' },
});
