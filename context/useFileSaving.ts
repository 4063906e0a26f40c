import { useToast } from './ToastContext';
import { useAsyncAction } from './useAsyncAction';

/**
 * Returns a handler that runs `saveFile` and reports its outcome in a toast. `saveFile` resolves to
 * false when the user cancels, which needs no report.
 */
export function useFileSaving(successTitle: string, saveFile: () => Promise<boolean>): () => void {
  const { showToast, showErrorToast } = useToast();
  const { runAction } = useAsyncAction();

  async function saveAndReport(): Promise<void> {
    try {
      if (await saveFile()) showToast({ title: successTitle });
    } catch {
      showErrorToast({
        title: 'Could not save the file',
        detail: 'Check that the phone has free space, or pick another folder.',
      });
    }
  }

  return () => runAction(saveAndReport);
}
