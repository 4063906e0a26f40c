import { useMemo, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { BackButton, Header } from '@/components/Header';
import { ArchivedToggle } from '@/components/matrix/ArchivedToggle';
import { CellCardList } from '@/components/matrix/CellCardList';
import { GateBar } from '@/components/matrix/GateBar';
import { MatrixGrid } from '@/components/matrix/MatrixGrid';
import { NoActiveCards } from '@/components/NoActiveCards';
import { Screen } from '@/components/Screen';
import { useDeferredEndpoints } from '@/context/AppContext';
import { buildMatrix, type MatrixCell } from '@/domain/matrix';
import { listActiveEndpoints } from '@/domain/queries';
import { countGates } from '@/domain/summary';

import type { StackScreenProps } from '../routes';

export function MatrixScreen({ navigation }: StackScreenProps<'Matrix'>): ReactElement {
  const allEndpoints = useDeferredEndpoints();
  const [includesArchived, setIncludesArchived] = useState(false);
  const [selection, setSelection] = useState<Pick<MatrixCell, 'risk' | 'band'>>();

  const endpoints = useMemo(
    () => (includesArchived ? allEndpoints : listActiveEndpoints(allEndpoints)),
    [allEndpoints, includesArchived],
  );
  const rows = useMemo(() => buildMatrix(endpoints), [endpoints]);
  const gateCounts = useMemo(() => countGates(endpoints), [endpoints]);
  const selectedCell = rows
    .flatMap(({ cells }) => cells)
    .find(({ risk, band }) => risk === selection?.risk && band === selection.band);

  return (
    <Screen header={<Header title="Impact matrix" leading={<BackButton />} />}>
      {endpoints.length === 0 ? (
        <ScrollView contentContainerStyle={styles.emptyContent}>
          <NoActiveCards
            archivedCount={allEndpoints.length}
            onCreateCard={() => navigation.navigate('CardEditor')}
            onShowArchived={() => setIncludesArchived(true)}
          />
        </ScrollView>
      ) : (
        <CellCardList
          cell={selectedCell}
          onOpenCard={(id) => navigation.navigate('CardDetail', { id })}
        >
          <MatrixGrid rows={rows} selectedCell={selectedCell} onSelectCell={setSelection} />
          <GateBar gateCounts={gateCounts} />
          <ArchivedToggle isOn={includesArchived} onChange={setIncludesArchived} />
        </CellCardList>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  emptyContent: { flexGrow: 1 },
});
