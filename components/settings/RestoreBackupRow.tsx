import { useState, type ReactElement } from 'react';

import { useAppContext } from '@/context/AppContext';
import { useAsyncAction } from '@/context/useAsyncAction';
import { openBackupFile } from '@/services/backupTransfer';
import { InvalidBackupError, type Backup } from '@/storage/backupFile';
import { planRestore, type RestorePlan } from '@/storage/restore';

import { MessageDialog } from '../dialogs/MessageDialog';
import { Chevron, ListRow } from '../ListRow';
import { RestoreDialog } from './RestoreDialog';

const READ_FAILURE = 'This file could not be read. Copy it to the phone, then try again.';

export function RestoreBackupRow(): ReactElement {
  const { store, services } = useAppContext();
  const { runAction } = useAsyncAction();
  const [restore, setRestore] = useState<{ backup: Backup; plan: RestorePlan }>();
  const [failureCause, setFailureCause] = useState<string>();

  async function pickBackup(): Promise<void> {
    try {
      const backup = await openBackupFile(services.files);
      if (backup !== null) setRestore({ backup, plan: planRestore(store.getSnapshot(), backup) });
    } catch (error) {
      setFailureCause(error instanceof InvalidBackupError ? error.message : READ_FAILURE);
    }
  }

  return (
    <>
      <ListRow
        icon="download"
        title="Restore a backup"
        subtitle="Adds the cards from a backup file"
        trailing={<Chevron />}
        onPress={() => runAction(pickBackup)}
      />
      {restore && <RestoreDialog {...restore} onClose={() => setRestore(undefined)} />}
      {failureCause !== undefined && (
        <MessageDialog
          title="Could not restore"
          description={`${failureCause} Nothing was changed.`}
          onClose={() => setFailureCause(undefined)}
        />
      )}
    </>
  );
}
