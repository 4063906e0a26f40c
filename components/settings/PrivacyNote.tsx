import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, GUTTER, spacing } from '@/constants/theme';

import { Logo } from '../Logo';
import { Caption } from '../Text';

export function PrivacyNote(): ReactElement {
  return (
    <View style={styles.note}>
      <Logo size={20} />
      <Caption color={colors.textTertiary} style={styles.text}>
        Routebrief keeps everything on this phone, and out of its cloud backup. A new phone starts
        empty unless you restore a backup file.
      </Caption>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', gap: spacing.lg, padding: GUTTER, paddingBottom: spacing.xl },
  text: { flex: 1 },
});
