import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, GUTTER, RULE_WIDTH, spacing } from '@/constants/theme';

import { Label } from './Text';

interface SectionProps {
  title?: string;
  children: ReactNode;
}

/** A padded block with a rule below it. */
export function Section({ title, children }: SectionProps): ReactElement {
  return (
    <View style={styles.section}>
      {title !== undefined && <Label role="heading">{title}</Label>}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: {
    gap: spacing.sm,
    padding: GUTTER,
    borderBottomWidth: RULE_WIDTH,
    borderColor: colors.divider,
  },
});
