import { useScrollToTop } from '@react-navigation/native';
import { useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet, type FlatList } from 'react-native';
import Animated, { LinearTransition } from 'react-native-reanimated';

import { ANIMATION_DURATION_MS } from '@/constants/theme';
import { useCardCommands } from '@/context/useCardCommands';
import type { Endpoint } from '@/domain/endpoint';
import type { EndpointFilter } from '@/domain/queries';

import { CardRow } from './CardRow';

const ROW_TRANSITION = LinearTransition.duration(ANIMATION_DURATION_MS);

interface CardListProps {
  rows: readonly Endpoint[];
  /** A change scrolls the list to its top. */
  filter: EndpointFilter;
  /** Undefined unless selection is active. */
  selectedIds: ReadonlySet<string> | undefined;
  onOpenCard: (id: string) => void;
  onToggleCard: (id: string) => void;
  emptyState: ReactElement;
}

export function CardList({
  rows,
  filter,
  selectedIds,
  onOpenCard,
  onToggleCard,
  emptyState,
}: CardListProps): ReactElement {
  const commands = useCardCommands();
  const listRef = useRef<FlatList<Endpoint>>(null);
  useScrollToTop(listRef);
  useEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [filter]);

  return (
    <Animated.FlatList
      ref={listRef}
      data={rows}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => (
        <CardRow
          endpoint={item}
          isSelected={selectedIds?.has(item.id)}
          commands={commands}
          onOpen={onOpenCard}
          onToggle={onToggleCard}
        />
      )}
      ListEmptyComponent={emptyState}
      initialNumToRender={9}
      maxToRenderPerBatch={6}
      windowSize={5}
      itemLayoutAnimation={ROW_TRANSITION}
      skipEnteringExitingAnimations
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
