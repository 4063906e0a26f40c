import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, gateColors, GUTTER, MIN_TOUCH_SIZE, spacing } from '@/constants/theme';
import type { Endpoint, NoteField } from '@/domain/endpoint';
import { evaluateGate, listGateRequirements, type GateRequirement } from '@/domain/gate';
import { FIELD_LABELS, GATE_LABELS, NEXT_STEP_LABELS } from '@/domain/labels';
import { isEditedAfterApproval } from '@/domain/timeline';

import { Icon } from '../Icon';
import { Notice } from '../Notice';
import { Section } from '../Section';
import { Caption, Text } from '../Text';
import { Touchable } from '../Touchable';

interface OpenStepProps {
  label: string;
  actionLabel: string;
  onPress: () => void;
}

function OpenStep({ label, actionLabel, onPress }: OpenStepProps): ReactElement {
  return (
    <Touchable aria-label={`${label}, to do. ${actionLabel}`} onPress={onPress} style={styles.step}>
      <Icon name="circle" size={18} color={colors.textTertiary} />
      <View style={styles.stepTexts}>
        <Text style={styles.stepLabel}>{label}</Text>
        <Text variant="captionStrong" color={colors.info}>
          {actionLabel}
        </Text>
      </View>
    </Touchable>
  );
}

function CompletedStep({ label }: { label: string }): ReactElement {
  return (
    <View accessible role="img" aria-label={`${label}, done`} style={styles.step}>
      <Icon name="check-circle" size={18} color={colors.success} />
      <Text color={colors.textSecondary} style={styles.stepLabel}>
        {label}
      </Text>
    </View>
  );
}

interface GateSectionProps {
  endpoint: Endpoint;
  onEditField: (field: NoteField) => void;
  onChangeState: () => void;
}

export function GateSection({
  endpoint,
  onEditField,
  onChangeState,
}: GateSectionProps): ReactElement {
  const { gate, gateReason } = evaluateGate(endpoint);
  const rollbackStep = endpoint.state === 'RolledBack' ? NEXT_STEP_LABELS[gateReason] : undefined;

  function renderRequirement({ name, isMet }: GateRequirement): ReactElement {
    const label = name === 'approval' ? 'Approval' : FIELD_LABELS[name];
    if (isMet) return <CompletedStep key={name} label={label} />;
    return name === 'approval' ? (
      <OpenStep key={name} label={label} actionLabel="Change state" onPress={onChangeState} />
    ) : (
      <OpenStep key={name} label={label} actionLabel="Add" onPress={() => onEditField(name)} />
    );
  }

  return (
    <Section title="Rollout gate">
      <View accessible style={styles.result}>
        <Text variant="display" color={gateColors[gate]}>
          {GATE_LABELS[gate]}
        </Text>
        <Caption>{gateReason.charAt(0).toUpperCase() + gateReason.slice(1)}</Caption>
      </View>
      {isEditedAfterApproval(endpoint) && (
        <Notice
          title="Edited after approval"
          detail="The timeline shows what changed. Check that the approval still holds."
        />
      )}
      <View style={styles.steps}>
        {listGateRequirements(endpoint).map(renderRequirement)}
        {rollbackStep !== undefined && (
          <OpenStep label={rollbackStep} actionLabel="Change state" onPress={onChangeState} />
        )}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  result: { marginTop: -spacing.xs },
  // The negative margins extend each step's pressed state to the edges of the screen.
  steps: { marginHorizontal: -GUTTER, marginBottom: -spacing.sm },
  step: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: GUTTER,
  },
  stepTexts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  stepLabel: { flexShrink: 1 },
});
