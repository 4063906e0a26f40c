import { useEffect, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { DialogFrame, type DialogProps } from './DialogFrame';
import { DialogPortal } from './DialogHost';

/** Open while it is mounted. For a dialog with a text field, use `TextInputDialog`. */
export function Dialog(props: DialogProps): ReactElement {
  // KeyboardAvoidingView does not see a keyboard that opened before it mounted.
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <DialogPortal>
      <DialogFrame {...props} />
    </DialogPortal>
  );
}
