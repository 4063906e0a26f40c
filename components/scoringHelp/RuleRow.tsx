import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';

import { Text } from '../Text';

/** A condition, and the result that it gives. */
export function RuleRow({
  condition,
  children,
}: {
  condition: string;
  children: ReactNode;
}): ReactElement {
  return (
    <View accessible style={styles.row}>
      <Text style={styles.condition}>{condition}</Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.lg,
    rowGap: spacing.xs,
    paddingVertical: spacing.xs,
  },
  condition: { flexGrow: 1, flexBasis: 150 },
});
