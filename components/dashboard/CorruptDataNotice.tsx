import { useState, type ReactElement } from 'react';

import { useAppContext, useStoreValue } from '@/context/AppContext';
import { useFileSaving } from '@/context/useFileSaving';
import { saveCorruptValues } from '@/services/backupTransfer';

import { DeleteDialog } from '../dialogs/DeleteDialog';
import { Notice } from '../Notice';
import { TextButton } from '../TextButton';

/** Stays until the user deletes the copy, because this notice is the only way to reach it. */
export function CorruptDataNotice(): ReactElement | null {
  const { store, services } = useAppContext();
  const hasCorruptData = useStoreValue(({ corruptDataKeys }) => corruptDataKeys.length > 0);
  const [isDeleting, setIsDeleting] = useState(false);
  const saveCopy = useFileSaving('Damaged data saved', async () =>
    saveCorruptValues(services, await store.readCorruptValues()),
  );

  if (!hasCorruptData) return null;
  return (
    <>
      <Notice
        title="Some stored data was damaged"
        detail="Everything readable was recovered, and a copy of the damaged data was kept on this phone."
      >
        <TextButton label="Save to a file" onPress={saveCopy} />
        <TextButton label="Delete the copy" onPress={() => setIsDeleting(true)} />
      </Notice>
      {isDeleting && (
        <DeleteDialog
          title="Delete the damaged data"
          description="It may hold cards that could not be recovered, so consider saving it to a file first. Your other cards stay."
          onDelete={store.deleteCorruptValues}
          onClose={() => setIsDeleting(false)}
        />
      )}
    </>
  );
}
