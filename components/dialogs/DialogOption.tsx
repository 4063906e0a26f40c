import type { ReactElement } from 'react';
import { StyleSheet, type AccessibilityProps } from 'react-native';

import { colors, spacing } from '@/constants/theme';

import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

interface DialogOptionProps extends Pick<AccessibilityProps, 'role' | 'aria-checked'> {
  label: string;
  icon: IconName;
  color?: string;
  onPress: () => void;
}

/** One line of a menu or of a checkbox list. */
export function DialogOption({
  label,
  icon,
  color = colors.text,
  ...touchableProps
}: DialogOptionProps): ReactElement {
  return (
    <Touchable {...touchableProps} aria-label={label} style={styles.option}>
      <Icon name={icon} color={color} />
      <Text color={color} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The negative margin extends the pressed state to the edges of the dialog.
  option: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    marginHorizontal: -spacing.xl,
    paddingHorizontal: spacing.xl,
  },
  label: { flex: 1 },
});
