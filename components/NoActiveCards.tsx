import type { ReactElement } from 'react';

import { formatCount } from '@/domain/numbers';

import type { ButtonProps } from './Button';
import { EmptyState } from './EmptyState';

interface NoActiveCardsProps {
  archivedCount: number;
  onCreateCard: () => void;
  onShowArchived: () => void;
}

export function NoActiveCards({
  archivedCount,
  onCreateCard,
  onShowArchived,
}: NoActiveCardsProps): ReactElement {
  const createButton: ButtonProps = {
    label: 'New card',
    icon: 'plus',
    variant: 'primary',
    onPress: onCreateCard,
  };
  if (archivedCount === 0) {
    return (
      <EmptyState
        icon="git-pull-request"
        title="No endpoint changes yet"
        description="Add a card for each endpoint that changes in your next release."
        buttons={[createButton]}
      />
    );
  }
  return (
    <EmptyState
      icon="archive"
      title="All cards are archived"
      description="Start the next release with a new card."
      buttons={[
        createButton,
        { label: `Show ${formatCount(archivedCount, 'archived card')}`, onPress: onShowArchived },
      ]}
    />
  );
}
