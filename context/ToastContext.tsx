import {
  createContext,
  useContext,
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';

import type { Message } from './messages';

interface ToastAction {
  label: string;
  onPress: () => void;
}

export interface Toast extends Message {
  /** Differs for every toast, so that a repeated message restarts its timeout. */
  id: number;
  isError: boolean;
  action?: ToastAction;
}

interface ToastControls {
  showToast: (message: Message, action?: ToastAction) => void;
  showErrorToast: (message: Message) => void;
  hideToast: () => void;
}

// Two contexts, so that showing a toast renders only the toast and not its callers.
const CurrentToastContext = createContext<Toast | undefined>(undefined);
const ToastControlsContext = createContext<ToastControls | undefined>(undefined);

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const [toast, setToast] = useState<Toast>();
  const lastIdRef = useRef(0);

  const controls = useMemo<ToastControls>(
    () => ({
      showToast: (message, action) =>
        setToast({ ...message, id: ++lastIdRef.current, isError: false, action }),
      showErrorToast: (message) => setToast({ ...message, id: ++lastIdRef.current, isError: true }),
      hideToast: () => setToast(undefined),
    }),
    [],
  );

  return (
    <ToastControlsContext value={controls}>
      <CurrentToastContext value={toast}>{children}</CurrentToastContext>
    </ToastControlsContext>
  );
}

export function useCurrentToast(): Toast | undefined {
  return useContext(CurrentToastContext);
}

export function useToast(): ToastControls {
  const controls = useContext(ToastControlsContext);
  if (controls === undefined) throw new Error('useToast requires a ToastProvider ancestor.');
  return controls;
}
