import { useState, type ReactElement } from 'react';

import { colors } from '@/constants/theme';
import { useAppContext, useEndpoints } from '@/context/AppContext';
import { useToast } from '@/context/ToastContext';
import { formatCount } from '@/domain/numbers';

import { DeleteDialog } from '../dialogs/DeleteDialog';
import { EraseDialog } from '../dialogs/EraseDialog';
import { ListRow } from '../ListRow';

function describeCardsWithTimelines(count: number): string {
  return `${formatCount(count, 'card')} and ${count === 1 ? 'its timeline' : 'their timelines'}`;
}

export function DeleteArchivedRow(): ReactElement {
  const { actions } = useAppContext();
  const { showToast } = useToast();
  const archivedIds = useEndpoints()
    .filter(({ archived }) => archived)
    .map(({ id }) => id);
  const [isConfirming, setIsConfirming] = useState(false);
  const cards = describeCardsWithTimelines(archivedIds.length);

  async function deleteArchivedCards(): Promise<void> {
    await actions.deleteEndpoints(archivedIds);
    showToast({ title: `${formatCount(archivedIds.length, 'card')} deleted` });
  }

  return (
    <>
      <ListRow
        icon="archive"
        color={colors.danger}
        title="Delete archived cards"
        subtitle={archivedIds.length > 0 ? cards : 'No archived cards'}
        disabled={archivedIds.length === 0}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <DeleteDialog
          title="Delete archived cards"
          description={`This removes ${cards}. It cannot be undone.`}
          onDelete={deleteArchivedCards}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

export function EraseRow(): ReactElement {
  const cardCount = useEndpoints().length;
  const [isConfirming, setIsConfirming] = useState(false);
  const consequence =
    cardCount === 0
      ? 'This removes your settings.'
      : `This removes ${describeCardsWithTimelines(cardCount)}, and your settings.`;
  return (
    <>
      <ListRow
        icon="trash-2"
        color={colors.danger}
        title="Erase all data"
        subtitle="Removes every card and setting"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <EraseDialog consequence={consequence} onClose={() => setIsConfirming(false)} />
      )}
    </>
  );
}
