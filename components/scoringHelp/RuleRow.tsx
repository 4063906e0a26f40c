import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';

import { useHasLargeText } from '../layoutHooks';
import { Text } from '../Text';

/** A condition, and the result that it gives. */
export function RuleRow({
  condition,
  children,
}: {
  condition: string;
  children: ReactNode;
}): ReactElement {
  const hasLargeText = useHasLargeText();
  return (
    <View accessible style={styles.row}>
      <Text style={hasLargeText ? styles.conditionAbove : styles.conditionBeside}>{condition}</Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  conditionBeside: { flex: 1 },
  conditionAbove: { width: '100%' },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.lg,
    rowGap: spacing.xs,
    paddingVertical: spacing.xs,
  },
});
