import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { GUTTER, spacing } from '@/constants/theme';

import type { FieldFocus } from './useFieldFocus';

interface FormScrollViewProps {
  focus: FieldFocus;
  children: ReactNode;
}

export function FormScrollView({
  focus: { scrollViewRef, contentRef, scrollViewProps },
  children,
}: FormScrollViewProps): ReactElement {
  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      {...scrollViewProps}
      scrollEventThrottle={16}
    >
      <View ref={contentRef} collapsable={false} style={styles.content}>
        {children}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg + spacing.xs, padding: GUTTER },
});
