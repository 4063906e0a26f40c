import { useRef, useState } from 'react';

import { describeSaveError, type Message } from './messages';

interface AsyncAction {
  /** Ignored while an earlier action is pending, so that a double tap acts once. */
  runAction: (action: () => Promise<unknown>) => void;
  isPending: boolean;
  /** Describes the rejection of the last action, until the next one starts. */
  errorMessage: Message | undefined;
}

export function useAsyncAction(
  describeError: (error: unknown) => Message = describeSaveError,
): AsyncAction {
  // State alone would miss a second tap that arrives before the next render.
  const isPendingRef = useRef(false);
  const [isPending, setIsPending] = useState(false);
  const [errorMessage, setErrorMessage] = useState<Message>();

  function runAction(action: () => Promise<unknown>): void {
    if (isPendingRef.current) return;
    isPendingRef.current = true;
    setIsPending(true);
    setErrorMessage(undefined);
    void action()
      .catch((error: unknown) => setErrorMessage(describeError(error)))
      .finally(() => {
        isPendingRef.current = false;
        setIsPending(false);
      });
  }

  return { runAction, isPending, errorMessage };
}
