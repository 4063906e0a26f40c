import type { ReactElement } from 'react';

import { describeDeleteError } from '@/context/messages';
import { useAsyncAction } from '@/context/useAsyncAction';

import { Dialog } from './Dialog';

interface DeleteDialogProps {
  title: string;
  description: string;
  /** The dialog closes when it resolves, and shows an error when it rejects. */
  onDelete: () => Promise<void>;
  onClose: () => void;
}

export function DeleteDialog({
  title,
  description,
  onDelete,
  onClose,
}: DeleteDialogProps): ReactElement {
  const { runAction, errorMessage } = useAsyncAction(describeDeleteError);
  return (
    <Dialog
      isDestructive
      title={title}
      description={description}
      errorMessage={errorMessage}
      onDismiss={onClose}
      buttons={[
        { label: 'Cancel', onPress: onClose },
        {
          label: 'Delete',
          variant: 'danger',
          onPress: () => runAction(() => onDelete().then(onClose)),
        },
      ]}
    />
  );
}
