import type { ReactElement } from 'react';

import { useAppContext } from '@/context/AppContext';
import { useFileSaving } from '@/context/useFileSaving';
import { saveBackupFile } from '@/services/backupTransfer';

import { Chevron, ListRow } from '../ListRow';

export function SaveBackupRow(): ReactElement {
  const { store, services } = useAppContext();
  const saveBackup = useFileSaving('Backup saved', () =>
    saveBackupFile(services, store.getSnapshot()),
  );
  return (
    <ListRow
      icon="upload"
      title="Save a backup"
      subtitle="Cards, timelines and settings in one file"
      trailing={<Chevron />}
      onPress={saveBackup}
    />
  );
}
