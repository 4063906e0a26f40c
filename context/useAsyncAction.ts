import { useEffect, useRef, useState } from 'react';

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
  const [completedCount, setCompletedCount] = useState(0);

  // Released only once the result has rendered; until then, a tap would act on the old props.
  useEffect(() => {
    isPendingRef.current = false;
  }, [completedCount]);

  function runAction(action: () => Promise<unknown>): void {
    if (isPendingRef.current) return;
    isPendingRef.current = true;
    setIsPending(true);
    setErrorMessage(undefined);
    void action()
      .catch((error: unknown) => setErrorMessage(describeError(error)))
      .finally(() => {
        setIsPending(false);
        setCompletedCount((count) => count + 1);
      });
  }

  return { runAction, isPending, errorMessage };
}
