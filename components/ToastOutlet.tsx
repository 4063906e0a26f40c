import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { useReducedMotion } from 'react-native-reanimated';

import { colors, GUTTER, RULE_WIDTH, spacing } from '@/constants/theme';
import { useCurrentToast, useToast, type Toast } from '@/context/ToastContext';

import { Icon } from './Icon';
import { Caption, Text } from './Text';
import { TextButton } from './TextButton';

function ToastView({ toast: { title, detail, isError, action } }: { toast: Toast }): ReactElement {
  const { hideToast } = useToast();
  const isMotionReduced = useReducedMotion();

  function handleAction(): void {
    hideToast();
    action?.onPress();
  }

  return (
    <Snackbar
      visible
      role="alert"
      accessibilityLiveRegion="none"
      elevation={0}
      // ToastProvider owns the timeout, which must outlast a change of screen.
      duration={Infinity}
      onDismiss={hideToast}
      theme={{ animation: { scale: isMotionReduced ? 0 : 1 } }}
      wrapperStyle={styles.wrapper}
      style={[styles.toast, isError && styles.errorToast]}
      contentStyle={styles.content}
    >
      <View style={styles.row}>
        {isError && <Icon name="alert-circle" size={18} color={colors.danger} />}
        <View style={styles.texts}>
          <Text>{title}</Text>
          {detail !== undefined && <Caption>{detail}</Caption>}
        </View>
        {action && <TextButton label={action.label} onPress={handleAction} />}
      </View>
    </Snackbar>
  );
}

/** Shows the current toast in the focused screen, which keeps it above the footer and keyboard. */
export function ToastOutlet(): ReactElement | null {
  const toast = useCurrentToast();
  const isFocused = useIsFocused();

  return toast && isFocused ? <ToastView key={toast.id} toast={toast} /> : null;
}

const styles = StyleSheet.create({
  wrapper: { paddingBottom: 0, paddingHorizontal: 0 },
  toast: {
    marginHorizontal: GUTTER,
    marginBottom: spacing.md,
    borderWidth: RULE_WIDTH,
    borderColor: colors.outline,
  },
  errorToast: { borderColor: colors.danger },
  content: { marginVertical: 0, marginHorizontal: 0 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
  },
  texts: { flex: 1, paddingRight: spacing.sm, paddingVertical: spacing.md },
});
