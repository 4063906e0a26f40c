import { useNavigation } from '@react-navigation/native';

import type { Endpoint } from '@/domain/endpoint';
import { formatCount } from '@/domain/numbers';
import { formatReceipt } from '@/domain/receipt';
import type { ReleaseStatus } from '@/domain/summary';

import { useAppContext } from './AppContext';
import { describeSaveError } from './messages';
import { useToast } from './ToastContext';

/** Each command reports its outcome in a toast. A write also resolves to whether it succeeded. */
export interface CardCommands {
  copyReceipt: (endpoints: readonly Endpoint[], releaseStatus?: ReleaseStatus) => Promise<void>;
  archiveCards: (endpoints: readonly Endpoint[]) => Promise<boolean>;
  unarchiveCards: (endpoints: readonly Endpoint[]) => Promise<boolean>;
  duplicateCard: (endpoint: Endpoint) => Promise<boolean>;
}

function describeCards({ length }: readonly Endpoint[]): string {
  return length === 1 ? 'Card' : formatCount(length, 'card');
}

export function useCardCommands(): CardCommands {
  const { services, store, actions } = useAppContext();
  const { showToast, showErrorToast } = useToast();
  const navigation = useNavigation();

  async function runWrite(write: () => Promise<void>): Promise<boolean> {
    try {
      await write();
      return true;
    } catch (error) {
      showErrorToast(describeSaveError(error));
      return false;
    }
  }

  async function copyReceipt(
    endpoints: readonly Endpoint[],
    releaseStatus?: ReleaseStatus,
  ): Promise<void> {
    const { receiptHeader } = store.getSnapshot().settings;
    const receipt = formatReceipt(endpoints, {
      receiptHeader,
      generatedAt: services.getCurrentTime(),
      releaseStatus,
    });
    try {
      await services.clipboard.copyText(receipt);
      showToast({ title: 'Receipt copied' });
    } catch {
      showErrorToast({
        title: 'Could not copy the receipt',
        detail: 'It may be too long for the clipboard. Export a CSV instead.',
      });
    }
  }

  function unarchiveCards(endpoints: readonly Endpoint[]): Promise<boolean> {
    return runWrite(async () => {
      await actions.unarchiveEndpoints(endpoints.map(({ id }) => id));
      showToast({ title: `${describeCards(endpoints)} restored` });
    });
  }

  function archiveCards(endpoints: readonly Endpoint[]): Promise<boolean> {
    return runWrite(async () => {
      await actions.archiveEndpoints(endpoints.map(({ id }) => id));
      showToast(
        { title: `${describeCards(endpoints)} archived` },
        { label: 'Undo', onPress: () => void unarchiveCards(endpoints) },
      );
    });
  }

  function duplicateCard(endpoint: Endpoint): Promise<boolean> {
    return runWrite(async () => {
      const id = await actions.duplicateEndpoint(endpoint);
      showToast(
        { title: 'Card duplicated' },
        { label: 'Edit', onPress: () => navigation.navigate('CardEditor', { id }) },
      );
    });
  }

  return { copyReceipt, archiveCards, unarchiveCards, duplicateCard };
}
