import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { colors, GUTTER, RULE_WIDTH, spacing } from '@/constants/theme';
import type { Endpoint } from '@/domain/endpoint';
import { CHANGE_TYPE_LABELS, STATE_LABELS } from '@/domain/labels';

import { joinPhrases } from './joinPhrases';
import { describeResult, ResultChips } from './ResultChips';
import { RouteLine } from './RouteLine';
import { Caption } from './Text';

/** With less room than this beside them, the chips move to a line of their own. */
const MIN_ATTRIBUTES_WIDTH = 108;

function listAttributes({ changeType, state, archived }: Endpoint): string[] {
  return [CHANGE_TYPE_LABELS[changeType], STATE_LABELS[state], ...(archived ? ['Archived'] : [])];
}

/** What `CardSummary` shows, as the accessible name of its row. */
export function describeCard(endpoint: Endpoint): string {
  return [
    `${endpoint.method} ${endpoint.route}`,
    ...listAttributes(endpoint),
    describeResult(endpoint),
  ].join(', ');
}

interface CardSummaryProps {
  endpoint: Endpoint;
  /** For a list that mixes active and archived cards. */
  marksArchived?: boolean;
}

/** The content of a card's row. */
export function CardSummary({ endpoint, marksArchived = false }: CardSummaryProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const attributes = listAttributes({ ...endpoint, archived: marksArchived && endpoint.archived });
  return (
    <View style={styles.summary}>
      <RouteLine endpoint={endpoint} />
      <View style={styles.statusLine}>
        <Caption style={{ flexGrow: 1, flexBasis: MIN_ATTRIBUTES_WIDTH * fontScale }}>
          {joinPhrases(attributes)}
        </Caption>
        <ResultChips fields={endpoint} />
      </View>
    </View>
  );
}

export const cardRowStyle = {
  flexDirection: 'row',
  alignItems: 'center',
  gap: spacing.md,
  paddingHorizontal: GUTTER,
  paddingVertical: spacing.md + 2,
  borderBottomWidth: RULE_WIDTH,
  borderColor: colors.divider,
} as const;

const styles = StyleSheet.create({
  summary: { flex: 1, gap: spacing.sm },
  statusLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
});
