import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';
import type { Endpoint } from '@/domain/endpoint';

import { MethodBadge } from './MethodBadge';
import { Text } from './Text';

export function RouteLine({ endpoint }: { endpoint: Endpoint }): ReactElement {
  return (
    <View style={styles.line}>
      <MethodBadge method={endpoint.method} />
      <Text variant="code" numberOfLines={1} ellipsizeMode="middle" style={styles.route}>
        {endpoint.route}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  route: { flex: 1 },
});
