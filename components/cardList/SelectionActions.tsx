import { useState, type ReactElement } from 'react';

import { useToast } from '@/context/ToastContext';
import { useCardCommands } from '@/context/useCardCommands';
import type { Endpoint, EndpointState } from '@/domain/endpoint';
import { STATE_LABELS } from '@/domain/labels';
import { formatCount } from '@/domain/numbers';

import { ActionTiles } from '../ActionTiles';
import { createArchiveAction } from '../archiveAction';
import { StateDialog } from '../dialogs/StateDialog';

interface SelectionActionsProps {
  endpoints: readonly Endpoint[];
  isArchive: boolean;
  /** Called after a successful write. A failure or a copied receipt keeps the selection. */
  onComplete: () => void;
}

export function SelectionActions({
  endpoints,
  isArchive,
  onComplete,
}: SelectionActionsProps): ReactElement {
  const commands = useCardCommands();
  const { showToast } = useToast();
  const [isChangingState, setIsChangingState] = useState(false);
  const disabled = endpoints.length === 0;
  const archiveAction = createArchiveAction(commands, endpoints, isArchive);

  async function toggleArchived(): Promise<void> {
    const isSaved = await archiveAction.perform();
    if (isSaved) onComplete();
  }

  function reportStateChange(toState: EndpointState, cardCount: number): void {
    showToast({ title: `${formatCount(cardCount, 'card')} moved to ${STATE_LABELS[toState]}` });
    onComplete();
  }

  return (
    <>
      <ActionTiles
        actions={[
          {
            label: 'Copy receipt',
            icon: 'copy',
            disabled,
            onPress: () => void commands.copyReceipt(endpoints),
          },
          {
            label: 'Change state',
            icon: 'arrow-right',
            disabled,
            onPress: () => setIsChangingState(true),
          },
          {
            label: archiveAction.label,
            icon: archiveAction.icon,
            disabled,
            onPress: () => void toggleArchived(),
          },
        ]}
      />
      {isChangingState && (
        <StateDialog
          endpoints={endpoints}
          onChanged={(toState) => reportStateChange(toState, endpoints.length)}
          onClose={() => setIsChangingState(false)}
        />
      )}
    </>
  );
}
