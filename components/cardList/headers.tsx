import type { ReactElement } from 'react';

import type { Endpoint } from '@/domain/endpoint';

import { Header } from '../Header';
import { IconButton } from '../IconButton';
import { TextButton } from '../TextButton';

interface ListHeaderProps {
  isArchive: boolean;
  rowCount: number;
  /** The number of active or archived cards, before the search and filters. */
  scopeCount: number;
  onStartSelecting: () => void;
  onCreateCard: () => void;
}

export function ListHeader({
  isArchive,
  rowCount,
  scopeCount,
  onStartSelecting,
  onCreateCard,
}: ListHeaderProps): ReactElement {
  return (
    <Header
      title={isArchive ? 'Archived' : 'Cards'}
      detail={rowCount === scopeCount ? String(rowCount) : `${rowCount} of ${scopeCount}`}
    >
      {scopeCount > 0 && (
        <IconButton icon="check-square" label="Select cards" size={20} onPress={onStartSelecting} />
      )}
      <IconButton icon="plus" label="New card" size={24} onPress={onCreateCard} />
    </Header>
  );
}

interface SelectionHeaderProps {
  rows: readonly Endpoint[];
  selectedCount: number;
  onSelect: (ids: readonly string[]) => void;
  onClose: () => void;
}

export function SelectionHeader({
  rows,
  selectedCount,
  onSelect,
  onClose,
}: SelectionHeaderProps): ReactElement {
  const areAllSelected = selectedCount > 0 && selectedCount === rows.length;
  return (
    <Header
      title={`${selectedCount} selected`}
      leading={<IconButton icon="x" label="Stop selecting" onPress={onClose} />}
    >
      <TextButton
        label={areAllSelected ? 'Select none' : 'Select all'}
        onPress={() => onSelect(areAllSelected ? [] : rows.map(({ id }) => id))}
      />
    </Header>
  );
}
