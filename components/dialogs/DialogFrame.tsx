import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { Modal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, GUTTER, RULE_WIDTH, spacing } from '@/constants/theme';
import { useAnnouncement } from '@/context/announcements';
import type { Message } from '@/context/messages';

import { ButtonRow, type ButtonProps } from '../Button';
import { Icon } from '../Icon';
import { ErrorNotice } from '../Notice';
import { Caption, Text } from '../Text';
import { DoubleTapBlocker } from './DoubleTapBlocker';

export interface DialogProps {
  title: string;
  description?: string;
  isDestructive?: boolean;
  errorMessage?: Message;
  buttons: readonly ButtonProps[];
  /** Called for Android back, the screen reader's escape gesture and a tap outside. */
  onDismiss: () => void;
  children?: ReactNode;
}

interface DialogFrameProps extends DialogProps {
  /** Keeps the end of the content, where the field is, in view as the keyboard opens. */
  endsWithTextField?: boolean;
}

/** The dialog itself, without a portal. Its buttons stay above the keyboard; the rest scrolls. */
export function DialogFrame({
  title,
  description,
  isDestructive = false,
  errorMessage,
  buttons,
  onDismiss,
  endsWithTextField = false,
  children,
}: DialogFrameProps): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const insets = useSafeAreaInsets();
  const [availableHeight, setAvailableHeight] = useState<number>();
  const maxHeight = availableHeight && availableHeight - insets.top - insets.bottom - spacing.lg;
  useAnnouncement(title, description);

  function revealTextField(): void {
    if (endsWithTextField) scrollViewRef.current?.scrollToEnd({ animated: false });
  }

  return (
    <KeyboardAvoidingView behavior="padding" style={StyleSheet.absoluteFill}>
      <View
        style={styles.fill}
        onLayout={({ nativeEvent }) => setAvailableHeight(nativeEvent.layout.height)}
      >
        <Modal
          visible
          onDismiss={onDismiss}
          overlayAccessibilityLabel="Close dialog"
          style={styles.modal}
          contentContainerStyle={styles.surface}
        >
          <View role="dialog" aria-label={title} aria-modal style={[styles.panel, { maxHeight }]}>
            <ScrollView
              ref={scrollViewRef}
              onLayout={revealTextField}
              onContentSizeChange={revealTextField}
              keyboardShouldPersistTaps="handled"
              alwaysBounceVertical={false}
              contentContainerStyle={styles.body}
            >
              {isDestructive && <Icon name="alert-triangle" size={28} color={colors.danger} />}
              <View style={styles.heading}>
                <Text role="heading" variant="dialogTitle">
                  {title}
                </Text>
                {description !== undefined && <Caption>{description}</Caption>}
              </View>
              {children}
            </ScrollView>
            <View style={styles.footer}>
              <ErrorNotice message={errorMessage} />
              <ButtonRow buttons={buttons} />
            </View>
          </View>
        </Modal>
        <DoubleTapBlocker key={title} />
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  modal: { paddingHorizontal: GUTTER },
  surface: { width: '100%', maxWidth: 420, alignSelf: 'center' },
  panel: { borderWidth: RULE_WIDTH, borderColor: colors.outline, backgroundColor: colors.surface },
  body: { gap: spacing.lg, paddingHorizontal: spacing.xl, paddingTop: spacing.xl },
  heading: { gap: spacing.xs + 2 },
  footer: {
    gap: spacing.md,
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.lg + spacing.xs,
    paddingBottom: spacing.xl,
  },
});
