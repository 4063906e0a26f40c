import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, GUTTER, RULE_WIDTH, spacing } from '@/constants/theme';
import type { Endpoint } from '@/domain/endpoint';
import { CHANGE_TYPE_LABELS, STATE_LABELS } from '@/domain/labels';

import { describeResult, ResultChips } from './ResultChips';
import { RouteLine } from './RouteLine';
import { Caption } from './Text';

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

/** The content of a card's row. */
export function CardSummary({ endpoint }: { endpoint: Endpoint }): ReactElement {
  // No-break spaces make the line wrap between attributes, and not inside "In review".
  const attributes = listAttributes(endpoint).map((text) => text.replaceAll(' ', '\u00A0'));
  return (
    <View style={styles.summary}>
      <RouteLine endpoint={endpoint} />
      <View style={styles.statusLine}>
        <Caption style={styles.attributes}>{attributes.join(' · ')}</Caption>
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
  attributes: { flexGrow: 1, flexBasis: 112 },
});
