import type { ReactElement } from 'react';

import { EMPTY_FILTER, type EndpointFilter } from '@/domain/queries';

import { EmptyState } from '../EmptyState';
import { NoActiveCards } from '../NoActiveCards';

interface ListEmptyStateProps {
  filter: EndpointFilter;
  cardCount: number;
  /** The number of active or archived cards, before the search and filters. */
  scopeCount: number;
  onChangeFilter: (filter: EndpointFilter) => void;
  onCreateCard: () => void;
}

export function ListEmptyState({
  filter: { archived },
  cardCount,
  scopeCount,
  onChangeFilter,
  onCreateCard,
}: ListEmptyStateProps): ReactElement {
  if (scopeCount > 0) {
    return (
      <EmptyState
        icon="search"
        title="No matching cards"
        description={`No ${archived ? 'archived' : 'active'} card fits this search and these filters.`}
        buttons={[
          { label: 'Clear filters', onPress: () => onChangeFilter({ ...EMPTY_FILTER, archived }) },
        ]}
      />
    );
  }
  if (archived && cardCount > 0) {
    return (
      <EmptyState
        icon="archive"
        title="No archived cards"
        description="Swipe a card left to archive it. You can restore it from here."
        buttons={[{ label: 'Show active cards', onPress: () => onChangeFilter(EMPTY_FILTER) }]}
      />
    );
  }
  return (
    <NoActiveCards
      archivedCount={cardCount}
      onCreateCard={onCreateCard}
      onShowArchived={() => onChangeFilter({ ...EMPTY_FILTER, archived: true })}
    />
  );
}
