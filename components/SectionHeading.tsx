import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { GUTTER, MIN_TOUCH_SIZE, spacing } from '@/constants/theme';

import { Label } from './Text';

interface SectionHeadingProps {
  title: string;
  /** A trailing text button. */
  children?: ReactNode;
}

export function SectionHeading({ title, children }: SectionHeadingProps): ReactElement {
  return (
    <View style={styles.row}>
      <Label role="heading" style={styles.title}>
        {title}
      </Label>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: spacing.sm,
    marginBottom: -spacing.xs,
    paddingLeft: GUTTER,
    paddingRight: spacing.xs,
  },
  title: { flex: 1 },
});
