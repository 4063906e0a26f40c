import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { releaseStatusColors, spacing } from '@/constants/theme';
import { RELEASE_STATUS_LABELS } from '@/domain/labels';
import type { EndpointSummary, ReleaseStatus } from '@/domain/summary';

import { joinPhrases } from '../joinPhrases';
import { Section } from '../Section';
import { Caption, Label, Text } from '../Text';
import { useIsCompact } from '../layoutHooks';
import { GateRing } from './GateRing';

const MIN_TEXT_WIDTH = 160;

interface ReleaseCheckProps {
  status: ReleaseStatus;
  summary: EndpointSummary;
}

/** The counts that explain the status: what holds the release back, or else what is cleared. */
function formatCounts({ gateCounts, editedAfterApprovalCount }: EndpointSummary): string {
  const { Blocked, NeedsProof, Ready, Released } = gateCounts;
  const gateEntries: [number, string][] =
    Blocked + NeedsProof > 0
      ? [
          [Blocked, 'blocked'],
          [NeedsProof, NeedsProof === 1 ? 'needs proof' : 'need proof'],
        ]
      : [
          [Ready, 'ready'],
          [Released, 'released'],
        ];
  const phrases = [...gateEntries, [editedAfterApprovalCount, 'edited after approval'] as const]
    .filter(([count]) => count > 0)
    .map(([count, text]) => `${count} ${text}`);
  return joinPhrases(phrases);
}

export function ReleaseCheck({ status, summary }: ReleaseCheckProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const isCompact = useIsCompact();
  return (
    <Section>
      <View style={styles.row}>
        <View
          accessible
          style={{ flexGrow: 1, flexShrink: 1, flexBasis: MIN_TEXT_WIDTH * fontScale }}
        >
          <Label>Release check</Label>
          <Text
            variant={isCompact ? 'display' : 'displayLarge'}
            color={releaseStatusColors[status]}
          >
            {RELEASE_STATUS_LABELS[status]}
          </Text>
          <Caption>{formatCounts(summary)}</Caption>
        </View>
        <GateRing summary={summary} />
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.md },
});
