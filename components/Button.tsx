import type { ReactElement } from 'react';
import {
  StyleSheet,
  useWindowDimensions,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { colors, RULE_WIDTH, spacing } from '@/constants/theme';

import { Icon, type IconName } from './Icon';
import { useIsCompact } from './layoutHooks';
import { Text } from './Text';
import { Touchable } from './Touchable';

const MIN_ROW_BUTTON_WIDTH = 112;

const APPEARANCES = {
  primary: { backgroundColor: colors.text, borderColor: colors.text, color: colors.textOnSolid },
  danger: { backgroundColor: colors.danger, borderColor: colors.danger, color: colors.textOnSolid },
  outline: { backgroundColor: 'transparent', borderColor: colors.outline, color: colors.text },
  disabled: {
    backgroundColor: colors.surface,
    borderColor: colors.divider,
    color: colors.textDisabled,
  },
};

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: 'primary' | 'danger' | 'outline';
  icon?: IconName;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Paper's own button is not used, because it cuts its label to one line at large text sizes. */
export function Button({
  label,
  onPress,
  variant = 'outline',
  icon,
  disabled = false,
  style,
}: ButtonProps): ReactElement {
  const { color, ...fill } = APPEARANCES[disabled ? 'disabled' : variant];
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      disabled={disabled}
      isSolid={variant !== 'outline'}
      style={[styles.button, fill, style]}
    >
      {icon && <Icon name={icon} size={18} color={color} />}
      <Text variant="bodyStrong" color={color} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

/** Buttons of equal width. Each takes its own line when its label needs the room. */
export function ButtonRow({ buttons }: { buttons: readonly ButtonProps[] }): ReactElement {
  const { fontScale } = useWindowDimensions();
  const isCompact = useIsCompact();
  return (
    <View style={styles.row}>
      {buttons.map((button) => (
        <Button
          key={button.label}
          {...button}
          icon={isCompact ? undefined : button.icon}
          style={{ flexGrow: 1, flexBasis: MIN_ROW_BUTTON_WIDTH * fontScale }}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.sm,
    borderWidth: RULE_WIDTH,
  },
  label: { flexShrink: 1, textAlign: 'center' },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
