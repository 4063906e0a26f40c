import { useEffect, type ReactElement, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { colors, getTintColor, GUTTER, spacing } from '@/constants/theme';
import { useAnnouncement } from '@/context/announcements';
import type { Message } from '@/context/messages';

import { Icon, type IconName } from './Icon';
import { Caption, Text } from './Text';

interface NoticeProps extends Message {
  icon?: IconName;
  color?: string;
  /** Text buttons. */
  children?: ReactNode;
}

/** A tinted block for a condition that lasts. */
export function Notice({
  title,
  detail,
  icon = 'alert-triangle',
  color = colors.warning,
  children,
}: NoticeProps): ReactElement {
  return (
    <View style={[styles.notice, { backgroundColor: getTintColor(color) }]}>
      <Icon name={icon} size={18} color={color} />
      <View style={styles.texts}>
        <Text variant="captionStrong" color={color}>
          {title}
        </Text>
        {detail !== undefined && <Caption>{detail}</Caption>}
        {children !== undefined && <View style={styles.actions}>{children}</View>}
      </View>
    </View>
  );
}

/** A failure shown in place, where the keyboard cannot hide it. Renders nothing without one. */
export function ErrorNotice({ message }: { message: Message | undefined }): ReactElement | null {
  useAnnouncement(message?.title, message?.detail);
  // On a small phone, the notice and the buttons below it need the keyboard's room.
  useEffect(() => {
    if (message !== undefined) Keyboard.dismiss();
  }, [message]);
  if (message === undefined) return null;
  return (
    <View accessible role="alert">
      <Notice {...message} icon="alert-circle" color={colors.danger} />
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: GUTTER,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1, gap: 2 },
  // The negative margins align the buttons' labels, rather than their touch areas, with the text.
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginLeft: -spacing.md,
    marginBottom: -spacing.md,
  },
});
