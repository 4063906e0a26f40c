import {
  createContext,
  useContext,
  useEffect,
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';

import type { Message } from './messages';
import { announceText } from './announcements';

const SHORT_DURATION_MS = 3000;
const LONG_DURATION_MS = 7000;

interface ToastAction {
  label: string;
  onPress: () => void;
}

export interface Toast extends Message {
  /** Differs for every toast, so that a repeated message animates in again. */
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

  useEffect(() => {
    if (toast === undefined) return undefined;
    announceText(toast.title, toast.detail);
    const durationMs = (toast.action ?? toast.detail) ? LONG_DURATION_MS : SHORT_DURATION_MS;
    const timeoutId = setTimeout(controls.hideToast, durationMs);
    return () => clearTimeout(timeoutId);
  }, [toast, controls]);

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
