import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { BackHandler } from 'react-native';

const NO_IDS: ReadonlySet<string> = new Set();

interface Selection {
  isActive: boolean;
  selectedIds: ReadonlySet<string>;
  startSelecting: () => void;
  stopSelecting: () => void;
  /** Also starts selecting. */
  toggleId: (id: string) => void;
  /** Has no effect unless selection is active. */
  replaceIds: (ids: readonly string[]) => void;
}

export function useSelection(): Selection {
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string>>();
  const isActive = selectedIds !== undefined;

  const toggleId = useCallback((id: string) => {
    setSelectedIds((ids) => {
      const nextIds = new Set(ids);
      if (!nextIds.delete(id)) nextIds.add(id);
      return nextIds;
    });
  }, []);

  // Android back ends the selection before it leaves the screen.
  useFocusEffect(
    useCallback(() => {
      if (!isActive) return undefined;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        setSelectedIds(undefined);
        return true;
      });
      return () => subscription.remove();
    }, [isActive]),
  );

  return {
    isActive,
    selectedIds: selectedIds ?? NO_IDS,
    startSelecting: () => setSelectedIds(NO_IDS),
    stopSelecting: () => setSelectedIds(undefined),
    toggleId,
    replaceIds: (ids) => setSelectedIds(isActive ? new Set(ids) : undefined),
  };
}
