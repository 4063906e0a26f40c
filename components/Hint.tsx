import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '@/constants/theme';
import { useAnnouncement } from '@/context/announcements';

import { Icon } from './Icon';
import { Caption } from './Text';

interface HintProps {
  text: string;
  isError?: boolean;
}

/** A warning, or an announced error, next to the control that it is about. */
export function Hint({ text, isError = false }: HintProps): ReactElement {
  const color = isError ? colors.danger : colors.warning;
  useAnnouncement(isError ? text : undefined);
  return (
    <View style={styles.hint}>
      <View style={styles.icon}>
        <Icon name={isError ? 'alert-circle' : 'alert-triangle'} size={14} color={color} />
      </View>
      <Caption role={isError ? 'alert' : undefined} color={color} style={styles.text}>
        {text}
      </Caption>
    </View>
  );
}

const styles = StyleSheet.create({
  hint: { flexDirection: 'row', gap: spacing.sm },
  icon: { paddingTop: 2 },
  text: { flex: 1 },
});
