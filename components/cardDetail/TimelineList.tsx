import type { ReactElement, ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { colors, GUTTER, RULE_WIDTH, spacing } from '@/constants/theme';
import { useCurrentTime } from '@/context/useCurrentTime';
import type { EventKind, TimelineEvent } from '@/domain/endpoint';
import { describeEvent } from '@/domain/timeline';
import { formatTimestamp } from '@/domain/timestamps';

import { Icon, type IconName } from '../Icon';
import { SectionHeading } from '../SectionHeading';
import { Caption, Text } from '../Text';

const MARKER_SIZE = 26;

const EVENT_ICONS: Record<EventKind, IconName> = {
  Created: 'plus',
  Edited: 'edit-2',
  StateChanged: 'arrow-right',
  Note: 'message-square',
  Archived: 'archive',
  Restored: 'rotate-ccw',
};

interface EventRowProps {
  event: TimelineEvent;
  now: Date;
  isLast: boolean;
}

function EventRow({ event, now, isLast }: EventRowProps): ReactElement {
  const { title, warning } = describeEvent(event);
  return (
    <View accessible style={styles.row}>
      <View style={styles.rail}>
        <View style={styles.marker}>
          <Icon name={EVENT_ICONS[event.kind]} size={12} color={colors.textSecondary} />
        </View>
        {!isLast && <View style={styles.connector} />}
      </View>
      <View style={styles.texts}>
        <Text selectable>{title}</Text>
        {warning !== '' && <Caption color={colors.warning}>{warning}</Caption>}
        <Caption color={colors.textTertiary}>{formatTimestamp(event.at, now)}</Caption>
      </View>
    </View>
  );
}

interface TimelineListProps {
  /** Oldest first, as stored. */
  events: readonly TimelineEvent[];
  /** The content that scrolls above the timeline. */
  children: ReactNode;
}

export function TimelineList({ events, children }: TimelineListProps): ReactElement {
  const now = useCurrentTime();
  return (
    <FlatList
      data={[...events].reverse()}
      keyExtractor={({ id }) => id}
      renderItem={({ item, index }) => (
        <EventRow event={item} now={now} isLast={index === events.length - 1} />
      )}
      ListHeaderComponent={
        <>
          {children}
          <SectionHeading title="Timeline" />
        </>
      }
      ListHeaderComponentStyle={styles.header}
    />
  );
}

const styles = StyleSheet.create({
  header: { marginBottom: spacing.sm },
  row: { flexDirection: 'row', gap: spacing.md, paddingHorizontal: GUTTER },
  rail: { alignItems: 'center' },
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    borderRadius: MARKER_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: RULE_WIDTH,
    borderColor: colors.outline,
  },
  connector: { flex: 1, width: RULE_WIDTH, backgroundColor: colors.outline },
  texts: { flex: 1, paddingTop: 2, paddingBottom: spacing.lg + 2 },
});
