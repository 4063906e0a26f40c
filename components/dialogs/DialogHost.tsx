import {
  createContext,
  useContext,
  useEffect,
  useState,
  type Dispatch,
  type ReactElement,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';

const DialogCountContext = createContext<Dispatch<SetStateAction<number>> | undefined>(undefined);

/** Hides `children` from screen readers while a dialog is open, which Paper does only on iOS. */
export function DialogHost({ children }: { children: ReactNode }): ReactElement {
  const [dialogCount, setDialogCount] = useState(0);
  return (
    <DialogCountContext value={setDialogCount}>
      <View aria-hidden={dialogCount > 0} collapsable={false} style={styles.content}>
        {children}
      </View>
    </DialogCountContext>
  );
}

/** Renders `children` above the navigator. They see the app's contexts, but not navigation's. */
export function DialogPortal({ children }: { children: ReactNode }): ReactElement {
  const setDialogCount = useContext(DialogCountContext);
  useEffect(() => {
    setDialogCount?.((count) => count + 1);
    return () => setDialogCount?.((count) => count - 1);
  }, [setDialogCount]);
  return <Portal>{children}</Portal>;
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
