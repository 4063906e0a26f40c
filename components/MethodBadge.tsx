import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { colors, spacing } from '@/constants/theme';
import type { HttpMethod } from '@/domain/endpoint';

import { Text } from './Text';

export function MethodBadge({ method }: { method: HttpMethod }): ReactElement {
  return (
    <Text variant="codeSmall" style={styles.badge}>
      {method}
    </Text>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 55,
    flexShrink: 0,
    paddingHorizontal: spacing.xs,
    paddingVertical: 1,
    textAlign: 'center',
    backgroundColor: colors.surfaceRaised,
  },
});
