import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, RULE_WIDTH, spacing } from '@/constants/theme';

import { Button, type ButtonProps } from './Button';
import { Icon, type IconName } from './Icon';
import { Caption, Text } from './Text';

const RING_SIZE = 88;

export interface EmptyStateProps {
  icon: IconName;
  title: string;
  description: string;
  buttons?: readonly ButtonProps[];
  iconColor?: string;
}

export function EmptyState({
  icon,
  title,
  description,
  buttons = [],
  iconColor = colors.textSecondary,
}: EmptyStateProps): ReactElement {
  return (
    <View style={styles.container}>
      <View style={styles.ring}>
        <Icon name={icon} size={28} color={iconColor} />
      </View>
      <Text role="heading" variant="title" style={styles.text}>
        {title}
      </Text>
      <Caption style={styles.text}>{description}</Caption>
      <View style={styles.buttons}>
        {buttons.map((button) => (
          <Button key={button.label} {...button} style={styles.button} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.xl,
  },
  ring: {
    width: RING_SIZE,
    height: RING_SIZE,
    borderRadius: RING_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.lg,
    borderWidth: RULE_WIDTH,
    borderStyle: 'dashed',
    borderColor: colors.outline,
  },
  text: { maxWidth: 320, textAlign: 'center' },
  buttons: { gap: spacing.sm, marginTop: spacing.lg },
  button: { paddingHorizontal: spacing.xl },
});
