import { useScrollToTop } from '@react-navigation/native';
import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, type FlatList } from 'react-native';
import Animated, { LinearTransition } from 'react-native-reanimated';

import { ANIMATION_DURATION_MS } from '@/constants/theme';
import { useCardCommands } from '@/context/useCardCommands';
import type { Endpoint } from '@/domain/endpoint';

import { CardRow } from './CardRow';

const ROW_TRANSITION = LinearTransition.duration(ANIMATION_DURATION_MS);

interface CardListProps {
  rows: readonly Endpoint[];

  /** Undefined unless selection is active. */
  selectedIds: ReadonlySet<string> | undefined;
  onOpenCard: (id: string) => void;
  onToggleCard: (id: string) => void;
  emptyState: ReactElement;
}

export function CardList({
  rows,
  selectedIds,
  onOpenCard,
  onToggleCard,
  emptyState,
}: CardListProps): ReactElement {
  const commands = useCardCommands();
  const [initialRows] = useState(() => new Set(rows));
  const listRef = useRef<FlatList<Endpoint>>(null);
  useScrollToTop(listRef);

  return (
    <Animated.FlatList
      ref={listRef}
      data={rows}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => (
        <CardRow
          endpoint={item}
          isSelected={selectedIds?.has(item.id)}
          isNew={!initialRows.has(item)}
          commands={commands}
          onOpen={onOpenCard}
          onToggle={onToggleCard}
        />
      )}
      ListEmptyComponent={emptyState}
      initialNumToRender={8}
      maxToRenderPerBatch={4}
      windowSize={5}
      itemLayoutAnimation={ROW_TRANSITION}

      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
