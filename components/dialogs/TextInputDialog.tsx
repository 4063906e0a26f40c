import { useState, type ReactElement } from 'react';

import { useAsyncAction } from '@/context/useAsyncAction';
import { normalizeLine, normalizeNote } from '@/domain/text';
import { validateLength, validateRequiredText } from '@/domain/validation';

import { TextField } from '../TextField';
import { DialogFrame } from './DialogFrame';
import { DialogPortal } from './DialogHost';
import { createDiscardPrompt } from './discardPrompt';

interface TextInputDialogProps {
  title: string;
  description?: string;
  label: string;
  placeholder: string;
  lengthLimit: number;
  initialText?: string;
  isRequired?: boolean;
  isMultiline?: boolean;
  /** Receives normalized, valid text. The dialog stays open with its text when this rejects. */
  onSave: (text: string) => Promise<void>;
  onClose: () => void;
}

function TextInputForm({
  title,
  description,
  label,
  placeholder,
  lengthLimit,
  initialText = '',
  isRequired = false,
  isMultiline = false,
  onSave,
  onClose,
}: TextInputDialogProps): ReactElement {
  const [text, setText] = useState(initialText);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const { runAction, errorMessage } = useAsyncAction();

  const normalizedText = isMultiline ? normalizeNote(text) : normalizeLine(text);
  const validateText = isRequired ? validateRequiredText : validateLength;
  const error = validateText(label, normalizedText, lengthLimit);

  function saveText(): void {
    setIsSubmitted(true);
    if (error === undefined) runAction(() => onSave(normalizedText).then(onClose));
  }

  function requestClose(): void {
    if (normalizedText === initialText) onClose();
    else setIsConfirmingDiscard(true);
  }

  if (isConfirmingDiscard) {
    return <DialogFrame {...createDiscardPrompt(() => setIsConfirmingDiscard(false), onClose)} />;
  }
  return (
    <DialogFrame
      endsWithTextField
      title={title}
      description={description}
      errorMessage={errorMessage}
      onDismiss={requestClose}
      buttons={[
        { label: 'Cancel', onPress: requestClose },
        { label: 'Save', variant: 'primary', onPress: saveText },
      ]}
    >
      <TextField
        autoFocus
        label={label}
        value={text}
        onChangeText={setText}
        placeholder={placeholder}
        lengthLimit={lengthLimit}
        error={isSubmitted || normalizedText !== '' ? error : undefined}
        multiline={isMultiline}
        returnKeyType={isMultiline ? 'default' : 'done'}
        onSubmitEditing={isMultiline ? undefined : saveText}
      />
    </DialogFrame>
  );
}

export function TextInputDialog(props: TextInputDialogProps): ReactElement {
  // A controlled input repeats characters when its state lives outside the portal.
  return (
    <DialogPortal>
      <TextInputForm {...props} />
    </DialogPortal>
  );
}
