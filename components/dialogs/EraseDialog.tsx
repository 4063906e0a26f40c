import { useState, type ReactElement } from 'react';

import { useAppContext } from '@/context/AppContext';
import { describeDeleteError, EXPORT_FILE_REMAINS } from '@/context/messages';
import { useToast } from '@/context/ToastContext';
import { useAsyncAction } from '@/context/useAsyncAction';
import { trimText } from '@/domain/text';
import { deleteExportFiles } from '@/services/csvExport';

import { TextField } from '../TextField';
import { DialogFrame } from './DialogFrame';
import { DialogPortal } from './DialogHost';

const CONFIRMATION_WORD = 'ERASE';

interface EraseDialogProps {
  /** The sentence that says what will be removed. */
  consequence: string;
  onClose: () => void;
}

function EraseForm({ consequence, onClose }: EraseDialogProps): ReactElement {
  const { store, services } = useAppContext();
  const { showToast, showErrorToast } = useToast();
  const { runAction, errorMessage } = useAsyncAction(describeDeleteError);
  const [text, setText] = useState('');

  async function eraseAllData(): Promise<void> {
    await store.eraseAllData();
    if (await deleteExportFiles(services.files)) showToast({ title: 'All data erased' });
    else showErrorToast(EXPORT_FILE_REMAINS);
    onClose();
  }

  return (
    <DialogFrame
      isDestructive
      endsWithTextField
      title="Erase all data"
      description={`${consequence} It cannot be undone.`}
      errorMessage={errorMessage}
      onDismiss={onClose}
      buttons={[
        { label: 'Cancel', onPress: onClose },
        {
          label: 'Erase',
          variant: 'danger',
          disabled: trimText(text) !== CONFIRMATION_WORD,
          onPress: () => runAction(eraseAllData),
        },
      ]}
    >
      <TextField
        autoFocus
        label={`Type ${CONFIRMATION_WORD} to confirm`}
        value={text}
        onChangeText={setText}
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </DialogFrame>
  );
}

export function EraseDialog(props: EraseDialogProps): ReactElement {
  // A controlled input repeats characters when its state lives outside the portal.
  return (
    <DialogPortal>
      <EraseForm {...props} />
    </DialogPortal>
  );
}
