import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, gateColors, GUTTER, RULE_WIDTH, spacing } from '@/constants/theme';
import { useCurrentTime } from '@/context/useCurrentTime';
import { CSV_COLUMNS, formatCsvFilename } from '@/domain/csv';
import type { Endpoint } from '@/domain/endpoint';
import { evaluateGate } from '@/domain/gate';
import { formatCount } from '@/domain/numbers';
import { sortEndpoints } from '@/domain/queries';

import { Caption, Text } from '../Text';

const MAX_ROW_COUNT = 4;

function PreviewRow({ endpoint }: { endpoint: Endpoint }): ReactElement {
  const { gate } = evaluateGate(endpoint);
  return (
    <View accessible style={styles.row}>
      <Text variant="codeSmall" color={colors.textTertiary} style={styles.method}>
        {endpoint.method}
      </Text>
      <Text variant="codeSmall" numberOfLines={1} ellipsizeMode="middle" style={styles.route}>
        {endpoint.route}
      </Text>
      <Text variant="codeSmall" color={gateColors[gate]}>
        {gate}
      </Text>
    </View>
  );
}

export function CsvPreview({ endpoints }: { endpoints: readonly Endpoint[] }): ReactElement {
  const now = useCurrentTime();
  const firstRows = useMemo(() => sortEndpoints(endpoints).slice(0, MAX_ROW_COUNT), [endpoints]);
  const hiddenRowCount = endpoints.length - firstRows.length;
  const columns = formatCount(CSV_COLUMNS.length, 'column');

  if (endpoints.length === 0) {
    return (
      <View style={styles.preview}>
        <Text variant="displayLarge" color={colors.textTertiary}>
          0 rows
        </Text>
        <Caption>There are no active cards. Choose All cards to export the archived ones.</Caption>
      </View>
    );
  }
  return (
    <View style={styles.preview}>
      <View>
        <Text variant="displayLarge">{formatCount(endpoints.length, 'row')}</Text>
        <Text variant="codeSmall" color={colors.textSecondary}>
          {formatCsvFilename(now)}
        </Text>
      </View>
      <View style={styles.table}>
        {firstRows.map((endpoint) => (
          <PreviewRow key={endpoint.id} endpoint={endpoint} />
        ))}
        <Caption color={colors.textTertiary} style={styles.remainder}>
          {hiddenRowCount > 0 ? `and ${hiddenRowCount} more · ${columns}` : columns}
        </Caption>
      </View>
      <Caption color={colors.textTertiary}>
        The file is removed from this phone when the share sheet closes.
      </Caption>
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { gap: spacing.md, paddingHorizontal: GUTTER, paddingBottom: GUTTER },
  table: { paddingHorizontal: spacing.md, backgroundColor: colors.surface },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm + 2,
    borderBottomWidth: RULE_WIDTH,
    borderColor: colors.divider,
  },
  method: { minWidth: 48 },
  route: { flex: 1 },
  remainder: { paddingVertical: spacing.md },
});
