import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { Dialog } from '../dialogs/Dialog';
import { createDiscardPrompt } from '../dialogs/discardPrompt';

/** Asks before the screen closes, whether by its button, Android back or iOS swipe-back. */
export function DiscardGuard({ isEnabled }: { isEnabled: boolean }): ReactElement | null {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  usePreventRemove(isEnabled, ({ data }) => setBlockedAction(data.action));

  if (blockedAction === undefined) return null;

  function discardChanges(action: NavigationAction): void {
    setBlockedAction(undefined);
    if (navigation.isFocused()) navigation.dispatch(action);
  }

  return (
    <Dialog
      {...createDiscardPrompt(
        () => setBlockedAction(undefined),
        () => discardChanges(blockedAction),
      )}
    />
  );
}
