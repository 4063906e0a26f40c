import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { colors } from '@/constants/theme';
import { useAsyncAction } from '@/context/useAsyncAction';
import { useCardCommands } from '@/context/useCardCommands';
import type { Endpoint } from '@/domain/endpoint';

import { createArchiveAction } from '../archiveAction';
import { DeleteDialog } from '../dialogs/DeleteDialog';
import { Dialog } from '../dialogs/Dialog';
import { DialogOption } from '../dialogs/DialogOption';
import { IconButton } from '../IconButton';

interface CardMenuProps {
  endpoint: Endpoint;
  onDelete: () => Promise<void>;
}

/** The header button for Duplicate, Archive or Restore, and Delete. */
export function CardMenu({ endpoint, onDelete }: CardMenuProps): ReactElement {
  const commands = useCardCommands();
  const { runAction } = useAsyncAction();
  const [openDialog, setOpenDialog] = useState<'menu' | 'delete'>();
  const archiveAction = createArchiveAction(commands, [endpoint], endpoint.archived);

  function closeDialog(): void {
    setOpenDialog(undefined);
  }

  function runCommand(command: () => Promise<boolean>): void {
    closeDialog();
    runAction(command);
  }

  return (
    <>
      <IconButton icon="more-vertical" label="More actions" onPress={() => setOpenDialog('menu')} />
      {openDialog === 'menu' && (
        <Dialog
          title="Card actions"
          onDismiss={closeDialog}
          buttons={[{ label: 'Cancel', onPress: closeDialog }]}
        >
          <View>
            <DialogOption
              label="Duplicate"
              icon="copy"
              onPress={() => runCommand(() => commands.duplicateCard(endpoint))}
            />
            <DialogOption
              label={archiveAction.label}
              icon={archiveAction.icon}
              onPress={() => runCommand(archiveAction.perform)}
            />
            <DialogOption
              label="Delete"
              icon="trash-2"
              color={colors.danger}
              onPress={() => setOpenDialog('delete')}
            />
          </View>
        </Dialog>
      )}
      {openDialog === 'delete' && (
        <DeleteDialog
          title="Delete card"
          description={`This removes ${endpoint.method} ${endpoint.route} and its timeline. It cannot be undone.`}
          onDelete={onDelete}
          onClose={closeDialog}
        />
      )}
    </>
  );
}
