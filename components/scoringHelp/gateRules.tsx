import type { ReactElement } from 'react';

import { releaseStatusColors } from '@/constants/theme';
import { DEFAULT_GATE_RESULT, GATE_RULES, type GateReason } from '@/domain/gate';
import { RELEASE_STATUS_LABELS } from '@/domain/labels';
import type { ReleaseStatus } from '@/domain/summary';

import { GateChip } from '../GateChip';
import { Section } from '../Section';
import { Caption, Text } from '../Text';
import { RuleRow } from './RuleRow';

const GATE_CONDITIONS: Record<GateReason, string> = {
  shipped: 'The card has shipped',
  'rolled back': 'It was rolled back',
  'no fallback for breaking change': 'Compatibility is No or Unknown, with no fallback plan',
  'no validation proof': 'It has no validation proof',
  'approved with proof': 'It is approved',
  'awaiting approval': 'It is still awaiting approval',
};

const RELEASE_CONDITIONS: readonly { status: ReleaseStatus; condition: string }[] = [
  { status: 'NoGo', condition: 'Any card is blocked' },
  { status: 'Hold', condition: 'Any card needs proof' },
  { status: 'Go', condition: 'Any card is ready' },
  { status: 'AllShipped', condition: 'Every card is released' },
];

export function GateRules(): ReactElement {
  return (
    <Section title="Rollout gate">
      <Caption>The first line that fits a card decides its gate.</Caption>
      {[...GATE_RULES, DEFAULT_GATE_RESULT].map(({ gate, gateReason }) => (
        <RuleRow key={gateReason} condition={GATE_CONDITIONS[gateReason]}>
          <GateChip gate={gate} />
        </RuleRow>
      ))}
    </Section>
  );
}

export function ReleaseCheckRules(): ReactElement {
  return (
    <Section title="Release check">
      <Caption>The first line that fits your active cards decides the release check.</Caption>
      {RELEASE_CONDITIONS.map(({ status, condition }) => (
        <RuleRow key={status} condition={condition}>
          <Text variant="bodyStrong" color={releaseStatusColors[status]}>
            {RELEASE_STATUS_LABELS[status]}
          </Text>
        </RuleRow>
      ))}
    </Section>
  );
}
