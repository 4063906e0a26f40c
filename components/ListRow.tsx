import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';

import { colors, GUTTER, RULE_WIDTH, spacing } from '@/constants/theme';

import { Icon, type IconName } from './Icon';
import { Caption, Text } from './Text';
import { Touchable } from './Touchable';

interface ListRowProps extends Pick<AccessibilityProps, 'role' | 'aria-checked'> {
  title: string;
  subtitle?: string;
  icon?: IconName;
  color?: string;
  trailing?: ReactNode;
  /** Without it, the row is only information. */
  onPress?: () => void;
  disabled?: boolean;
}

export function ListRow({
  title,
  subtitle,
  icon,
  color = colors.text,
  trailing,
  onPress,
  disabled = false,
  ...accessibilityProps
}: ListRowProps): ReactElement {
  const titleColor = disabled ? colors.textDisabled : color;
  const content = (
    <>
      {icon && <Icon name={icon} color={titleColor} />}
      <View style={styles.texts}>
        <Text color={titleColor}>{title}</Text>
        {subtitle !== undefined && <Caption color={colors.textTertiary}>{subtitle}</Caption>}
      </View>
      {trailing}
    </>
  );
  if (onPress === undefined)
    return (
      <View accessible style={styles.row}>
        {content}
      </View>
    );

  const label = subtitle === undefined ? title : `${title}, ${subtitle}`;
  return (
    <Touchable
      {...accessibilityProps}
      aria-label={label}
      onPress={onPress}
      disabled={disabled}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

export function Chevron(): ReactElement {
  return <Icon name="chevron-right" size={18} color={colors.textTertiary} />;
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingHorizontal: GUTTER,
    paddingVertical: spacing.sm + 2,
    borderBottomWidth: RULE_WIDTH,
    borderColor: colors.divider,
  },
  texts: { flex: 1 },
});
