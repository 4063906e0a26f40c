import { useMemo, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { ActionTiles } from '@/components/ActionTiles';
import { BrandHeader } from '@/components/BrandHeader';
import { Button } from '@/components/Button';
import { CorruptDataNotice } from '@/components/dashboard/CorruptDataNotice';
import { NeedsAttention } from '@/components/dashboard/NeedsAttention';
import { ReleaseCheck } from '@/components/dashboard/ReleaseCheck';
import { StorageNotice } from '@/components/dashboard/StorageNotice';
import { SummaryTiles } from '@/components/dashboard/SummaryTiles';
import { NoActiveCards } from '@/components/NoActiveCards';
import { Screen } from '@/components/Screen';
import { GUTTER, spacing } from '@/constants/theme';
import { useDeferredEndpoints } from '@/context/AppContext';
import { useCardCommands } from '@/context/useCardCommands';
import { listActiveEndpoints, type EndpointFilter } from '@/domain/queries';
import { getReleaseStatus, summarizeEndpoints } from '@/domain/summary';

import type { TabScreenProps } from '../routes';

export function DashboardScreen({ navigation }: TabScreenProps<'Dashboard'>): ReactElement {
  const endpoints = useDeferredEndpoints();
  const { copyReceipt, archiveCards } = useCardCommands();
  const activeEndpoints = useMemo(() => listActiveEndpoints(endpoints), [endpoints]);
  const summary = useMemo(() => summarizeEndpoints(activeEndpoints), [activeEndpoints]);
  const releaseStatus = getReleaseStatus(summary.gateCounts);
  const hasActiveCards = activeEndpoints.length > 0;

  function openList(filter: Partial<EndpointFilter>): void {
    navigation.navigate('Cards', { filter });
  }

  function openEditor(): void {
    navigation.navigate('CardEditor');
  }

  return (
    <Screen hasTabBar header={<BrandHeader />}>
      <ScrollView contentContainerStyle={styles.content}>
        <CorruptDataNotice />
        <StorageNotice onOpenSettings={() => navigation.navigate('Settings')} />
        {releaseStatus && <ReleaseCheck status={releaseStatus} summary={summary} />}
        <SummaryTiles summary={summary} onOpenList={openList} />
        {!hasActiveCards && (
          <NoActiveCards
            archivedCount={endpoints.length}
            onCreateCard={openEditor}
            onShowArchived={() => openList({ archived: true })}
          />
        )}
        <View style={styles.actions}>
          <Button
            label="Copy diff receipt"
            icon="copy"
            variant="primary"
            disabled={!hasActiveCards}
            onPress={() => void copyReceipt(activeEndpoints, releaseStatus)}
          />
          {releaseStatus === 'AllShipped' && (
            <Button
              label="Archive shipped cards"
              icon="archive"
              onPress={() => void archiveCards(activeEndpoints)}
            />
          )}
          <ActionTiles
            actions={[
              { label: 'New card', icon: 'plus', onPress: openEditor },
              { label: 'All cards', icon: 'layers', onPress: () => openList({}) },
              { label: 'Matrix', icon: 'grid', onPress: () => navigation.navigate('Matrix') },
              {
                label: 'Export CSV',
                icon: 'share',
                disabled: endpoints.length === 0,
                onPress: () => navigation.navigate('Export'),
              },
            ]}
          />
        </View>
        <NeedsAttention
          endpoints={activeEndpoints}
          onOpenCard={(id) => navigation.navigate('CardDetail', { id })}
          onOpenList={openList}
        />
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  actions: { gap: spacing.sm, padding: GUTTER },
});
