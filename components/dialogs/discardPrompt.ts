import type { DialogProps } from './DialogFrame';

/** The one question asked wherever closing would lose typed text. */
export function createDiscardPrompt(onKeepEditing: () => void, onDiscard: () => void): DialogProps {
  return {
    title: 'Discard changes?',
    description: 'What you entered has not been saved.',
    isDestructive: true,
    onDismiss: onKeepEditing,
    buttons: [
      { label: 'Keep editing', onPress: onKeepEditing },
      { label: 'Discard', variant: 'danger', onPress: onDiscard },
    ],
  };
}
