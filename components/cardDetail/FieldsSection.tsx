import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, GUTTER, RULE_WIDTH, spacing } from '@/constants/theme';
import { useCurrentTime } from '@/context/useCurrentTime';
import { NOTE_FIELDS, type Endpoint } from '@/domain/endpoint';
import { FIELD_LABELS } from '@/domain/labels';
import { formatInteger } from '@/domain/numbers';
import { isBlank } from '@/domain/text';
import { formatTimestamp } from '@/domain/timestamps';

import { CellGrid } from '../CellGrid';
import { Caption, Text } from '../Text';

function FieldValue({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <View accessible style={styles.field}>
      <Caption color={colors.textTertiary}>{label}</Caption>
      {isBlank(value) ? (
        <Text color={colors.textTertiary}>Not recorded</Text>
      ) : (
        <Text selectable>{value}</Text>
      )}
    </View>
  );
}

export function FieldsSection({ endpoint }: { endpoint: Endpoint }): ReactElement {
  const now = useCurrentTime();
  const facts = [
    { label: FIELD_LABELS.owner, value: endpoint.owner },
    { label: 'Known consumers', value: formatInteger(endpoint.consumerCount) },
    { label: FIELD_LABELS.risk, value: endpoint.risk },
    { label: FIELD_LABELS.backwardCompatible, value: endpoint.backwardCompatible },
    { label: 'Created', value: formatTimestamp(endpoint.createdAt, now) },
    { label: 'Updated', value: formatTimestamp(endpoint.updatedAt, now) },
  ];
  return (
    <>
      <CellGrid
        cells={facts.map((fact) => (
          <FieldValue key={fact.label} {...fact} />
        ))}
      />
      <View style={styles.notes}>
        {NOTE_FIELDS.map((field) => (
          <FieldValue key={field} label={FIELD_LABELS[field]} value={endpoint[field]} />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  field: { gap: 2, paddingHorizontal: GUTTER, paddingVertical: spacing.md },
  notes: {
    paddingVertical: spacing.xs,
    borderBottomWidth: RULE_WIDTH,
    borderColor: colors.divider,
  },
});
