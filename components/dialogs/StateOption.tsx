import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, RULE_WIDTH, spacing } from '@/constants/theme';
import type { Endpoint, EndpointState } from '@/domain/endpoint';
import { GATES } from '@/domain/gate';
import { formatGateCount, STATE_LABELS } from '@/domain/labels';
import { getShippingWarning } from '@/domain/shipping';
import { summarizeEndpoints } from '@/domain/summary';

import { GateChip } from '../GateChip';
import { Hint } from '../Hint';
import { describeResult, ResultChips } from '../ResultChips';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

interface StateOptionProps {
  endpoints: readonly Endpoint[];
  toState: EndpointState;
  onPress: () => void;
}

interface Preview {
  description: string;
  chips: ReactElement;
}

/** One card shows its impact and gate; several show their counts. */
function buildPreview(cards: readonly Endpoint[]): Preview {
  const [firstCard] = cards;
  if (firstCard !== undefined && cards.length === 1) {
    return { description: describeResult(firstCard), chips: <ResultChips fields={firstCard} /> };
  }
  const { highImpactCount, gateCounts } = summarizeEndpoints(cards);
  const gates = GATES.filter((gate) => gateCounts[gate] > 0);
  const impactText = `${highImpactCount} high impact`;
  return {
    description: [impactText, ...gates.map((gate) => formatGateCount(gate, gateCounts[gate]))].join(
      ', ',
    ),
    chips: (
      <View style={styles.counts}>
        <Text variant="small">{impactText}</Text>
        {gates.map((gate) => (
          <GateChip key={gate} gate={gate} count={gateCounts[gate]} />
        ))}
      </View>
    ),
  };
}

export function StateOption({ endpoints, toState, onPress }: StateOptionProps): ReactElement {
  const { description, chips } = buildPreview(
    endpoints.map((endpoint) => ({ ...endpoint, state: toState })),
  );
  const warning = toState === 'Shipped' ? getShippingWarning(endpoints) : undefined;
  const label = `${STATE_LABELS[toState]}, ${description}`;
  return (
    <Touchable
      aria-label={warning === undefined ? label : `${label}. ${warning}`}
      onPress={onPress}
      style={styles.option}
    >
      <View style={styles.line}>
        <Text variant="bodyStrong">{STATE_LABELS[toState]}</Text>
        {chips}
      </View>
      {warning !== undefined && <Hint text={warning} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: {
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.lg,
    borderWidth: RULE_WIDTH,
    borderColor: colors.outline,
  },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  counts: {
    width: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
  },
});
