import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, GUTTER, RULE_WIDTH, spacing } from '@/constants/theme';

import { ToastOutlet } from './ToastOutlet';

interface ScreenProps {
  header: ReactNode;
  /** Pinned below the content, and above the keyboard. */
  footer?: ReactNode;
  /** The tab bar covers the bottom inset, so the screen does not. */
  hasTabBar?: boolean;
  children: ReactNode;
}

export function Screen({ header, footer, hasTabBar = false, children }: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const bottomInset = hasTabBar ? 0 : insets.bottom;
  return (
    // Android is edge-to-edge, so the keyboard resizes the window on neither platform.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={styles.screen}
    >
      <View
        style={[
          styles.fill,
          {
            paddingTop: insets.top,
            paddingBottom: bottomInset,
            paddingLeft: insets.left,
            paddingRight: insets.right,
          },
        ]}
      >
        {header}
        <View style={styles.fill}>
          {children}
          <ToastOutlet />
        </View>
        {footer !== undefined && <View style={styles.footer}>{footer}</View>}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  footer: {
    gap: spacing.md,
    paddingHorizontal: GUTTER,
    paddingVertical: spacing.md,
    borderTopWidth: RULE_WIDTH,
    borderColor: colors.divider,
  },
});
