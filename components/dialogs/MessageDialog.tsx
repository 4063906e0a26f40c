import type { ReactElement } from 'react';

import { Dialog } from './Dialog';

interface MessageDialogProps {
  title: string;
  description: string;
  onClose: () => void;
}

export function MessageDialog({ title, description, onClose }: MessageDialogProps): ReactElement {
  return (
    <Dialog
      title={title}
      description={description}
      onDismiss={onClose}
      buttons={[{ label: 'OK', onPress: onClose }]}
    />
  );
}
