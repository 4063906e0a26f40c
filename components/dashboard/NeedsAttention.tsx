import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';
import type { Endpoint } from '@/domain/endpoint';
import { evaluateGate, UNCLEARED_GATES } from '@/domain/gate';
import { GATE_LABELS, NEXT_STEP_LABELS } from '@/domain/labels';
import { sortEndpointsByGate, type EndpointFilter } from '@/domain/queries';

import { cardRowStyle } from '../CardSummary';
import { GateIcon } from '../GateChip';
import { Chevron } from '../ListRow';
import { RouteLine } from '../RouteLine';
import { SectionHeading } from '../SectionHeading';
import { Caption } from '../Text';
import { TextButton } from '../TextButton';
import { Touchable } from '../Touchable';

const MAX_ROW_COUNT = 3;

function AttentionRow({
  endpoint,
  onPress,
}: {
  endpoint: Endpoint;
  onPress: () => void;
}): ReactElement {
  const { gate, gateReason } = evaluateGate(endpoint);
  const nextStep = NEXT_STEP_LABELS[gateReason];
  return (
    <Touchable
      aria-label={`${endpoint.method} ${endpoint.route}, ${GATE_LABELS[gate]}, ${nextStep}, ${endpoint.owner}`}
      onPress={onPress}
      style={[cardRowStyle, styles.row]}
    >
      <View style={styles.lines}>
        <RouteLine endpoint={endpoint} />
        <View style={styles.nextStep}>
          <GateIcon gate={gate} size={13} />
          <Caption style={styles.nextStepText}>
            {nextStep} · {endpoint.owner}
          </Caption>
        </View>
      </View>
      <Chevron />
    </Touchable>
  );
}

interface NeedsAttentionProps {
  endpoints: readonly Endpoint[];
  onOpenCard: (id: string) => void;
  onOpenList: (filter: Partial<EndpointFilter>) => void;
}

export function NeedsAttention({
  endpoints,
  onOpenCard,
  onOpenList,
}: NeedsAttentionProps): ReactElement | null {
  const unclearedEndpoints = useMemo(
    () => sortEndpointsByGate(endpoints, UNCLEARED_GATES),
    [endpoints],
  );
  if (unclearedEndpoints.length === 0) return null;
  return (
    <View style={styles.section}>
      <SectionHeading title="Needs attention">
        <TextButton
          label={`See all ${unclearedEndpoints.length}`}
          onPress={() => onOpenList({ gates: UNCLEARED_GATES })}
        />
      </SectionHeading>
      {unclearedEndpoints.slice(0, MAX_ROW_COUNT).map((endpoint) => (
        <AttentionRow
          key={endpoint.id}
          endpoint={endpoint}
          onPress={() => onOpenCard(endpoint.id)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // The actions above already end with padding.
  section: { marginTop: -spacing.lg },
  row: { paddingVertical: spacing.sm + 2 },
  lines: { flex: 1, gap: spacing.xs + 2 },
  nextStep: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs + 2 },
  nextStepText: { flex: 1 },
});
