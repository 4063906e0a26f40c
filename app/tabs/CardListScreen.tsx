import {
  useCallback,
  useDeferredValue,
  useLayoutEffect,
  useMemo,
  useState,
  type ReactElement,
} from 'react';
import { Keyboard } from 'react-native';

import { CardList } from '@/components/cardList/CardList';
import { FilterBar } from '@/components/cardList/FilterBar';
import { ListHeader, SelectionHeader } from '@/components/cardList/headers';
import { ListEmptyState } from '@/components/cardList/ListEmptyState';
import { SelectionActions } from '@/components/cardList/SelectionActions';
import { useSelection } from '@/components/cardList/useSelection';
import { Screen } from '@/components/Screen';
import { useDeferredEndpoints } from '@/context/AppContext';
import {
  EMPTY_FILTER,
  filterEndpoints,
  sortEndpoints,
  type EndpointFilter,
} from '@/domain/queries';

import type { TabScreenProps } from '../routes';

export function CardListScreen({ navigation, route }: TabScreenProps<'Cards'>): ReactElement {
  const endpoints = useDeferredEndpoints();
  const selection = useSelection();
  const requestedFilter = route.params?.filter;
  const [filter, setFilter] = useState({ ...EMPTY_FILTER, ...requestedFilter });

  const [appliedRequest, setAppliedRequest] = useState(requestedFilter);
  if (requestedFilter !== undefined && requestedFilter !== appliedRequest) {
    setAppliedRequest(requestedFilter);
    changeFilter({ ...EMPTY_FILTER, ...requestedFilter });
  }

  // Without cards the filter bar is hidden, and a leftover filter would hide the next card.
  if (endpoints.length === 0 && filter !== EMPTY_FILTER) changeFilter(EMPTY_FILTER);

  // Typing paints at once, and the rows follow.
  const searchText = useDeferredValue(filter.searchText);
  const { states, impactLevels, gates, archived } = filter;
  const listFilter = useMemo(
    () => ({ searchText, states, impactLevels, gates, archived }),
    [searchText, states, impactLevels, gates, archived],
  );
  const sortedEndpoints = useMemo(() => sortEndpoints(endpoints), [endpoints]);
  const rows = useMemo(
    () => filterEndpoints(sortedEndpoints, listFilter),
    [sortedEndpoints, listFilter],
  );
  const selectedRows = rows.filter(({ id }) => selection.selectedIds.has(id));
  const scopeCount = endpoints.filter((endpoint) => endpoint.archived === archived).length;

  useLayoutEffect(() => {
    navigation.setOptions({ tabBarStyle: { display: selection.isActive ? 'none' : 'flex' } });
  }, [navigation, selection.isActive]);

  const openCard = useCallback(
    (id: string) => {
      Keyboard.dismiss();
      navigation.navigate('CardDetail', { id });
    },
    [navigation],
  );

  function changeFilter(nextFilter: EndpointFilter): void {
    setFilter(nextFilter);
    selection.replaceIds([]);
  }

  function openEditor(): void {
    Keyboard.dismiss();
    navigation.navigate('CardEditor');
  }

  return (
    <Screen
      hasTabBar={!selection.isActive}
      header={
        selection.isActive ? (
          <SelectionHeader
            rows={rows}
            selectedCount={selectedRows.length}
            onSelect={selection.replaceIds}
            onClose={selection.stopSelecting}
          />
        ) : (
          <ListHeader
            isArchive={archived}
            rowCount={rows.length}
            scopeCount={scopeCount}
            onStartSelecting={selection.startSelecting}
            onCreateCard={openEditor}
          />
        )
      }
      footer={
        selection.isActive ? (
          <SelectionActions
            endpoints={selectedRows}
            isArchive={archived}
            onComplete={selection.stopSelecting}
          />
        ) : undefined
      }
    >
      {endpoints.length > 0 && <FilterBar filter={filter} onChange={changeFilter} />}
      <CardList
        // A new filter starts a new list: at the top, and without row animations.
        key={JSON.stringify(listFilter)}
        rows={rows}
        selectedIds={selection.isActive ? selection.selectedIds : undefined}
        onOpenCard={openCard}
        onToggleCard={selection.toggleId}
        emptyState={
          <ListEmptyState
            filter={listFilter}
            cardCount={endpoints.length}
            scopeCount={scopeCount}
            onChangeFilter={changeFilter}
            onCreateCard={openEditor}
          />
        }
      />
    </Screen>
  );
}
