import { useMemo, useRef, type ReactElement, type ReactNode } from 'react';
import { FlatList, StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { GUTTER, spacing } from '@/constants/theme';
import type { Endpoint } from '@/domain/endpoint';
import type { MatrixCell } from '@/domain/matrix';
import { formatCount } from '@/domain/numbers';
import { sortEndpoints } from '@/domain/queries';

import { cardRowStyle, CardSummary, describeCard } from '../CardSummary';
import { SectionHeading } from '../SectionHeading';
import { Caption } from '../Text';
import { Touchable } from '../Touchable';

/** Enough of the list, below its heading, to show about two rows. */
const REVEALED_HEIGHT = 170;

interface CellCardListProps {
  cell: MatrixCell | undefined;
  onOpenCard: (id: string) => void;
  /** The content that scrolls above the list. */
  children: ReactNode;
}

/** Lists the cards of `cell`, and scrolls them into view when another cell is selected. */
export function CellCardList({ cell, onOpenCard, children }: CellCardListProps): ReactElement {
  const listRef = useRef<FlatList<Endpoint>>(null);
  const viewportHeightRef = useRef(0);
  const isMotionReduced = useReducedMotion();
  const rows = useMemo(() => sortEndpoints(cell?.endpoints ?? []), [cell]);
  const title = cell && `${cell.risk} risk · ${cell.band.label} consumers`;

  function revealRows({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    const offset = layout.y + layout.height + REVEALED_HEIGHT - viewportHeightRef.current;
    if (offset > 0) listRef.current?.scrollToOffset({ offset, animated: !isMotionReduced });
  }

  return (
    <FlatList
      ref={listRef}
      data={rows}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => (
        <Touchable
          aria-label={describeCard(item)}
          onPress={() => onOpenCard(item.id)}
          style={cardRowStyle}
        >
          <CardSummary marksArchived endpoint={item} />
        </Touchable>
      )}
      ListHeaderComponent={
        <>
          {children}
          {title !== undefined && (
            // The key makes each newly selected cell lay out, and so scroll, again.
            <View key={title} onLayout={revealRows}>
              <SectionHeading title={title}>
                <Caption style={styles.count}>{formatCount(rows.length, 'card')}</Caption>
              </SectionHeading>
            </View>
          )}
        </>
      }
      ListEmptyComponent={
        <Caption style={styles.hint}>
          {cell ? 'No card has this risk and consumer count.' : 'Tap a cell to list its cards.'}
        </Caption>
      }
      initialNumToRender={4}
      windowSize={5}
      onLayout={({ nativeEvent }) => {
        viewportHeightRef.current = nativeEvent.layout.height;
      }}
    />
  );
}

const styles = StyleSheet.create({
  count: { paddingHorizontal: spacing.md },
  hint: { padding: GUTTER },
});
