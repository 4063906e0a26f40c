import { useMemo, useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { Button } from '@/components/Button';
import { CsvPreview } from '@/components/export/CsvPreview';
import { ScopeOption } from '@/components/export/ScopeOption';
import { useCsvSharing } from '@/components/export/useCsvSharing';
import { BackButton, Header } from '@/components/Header';
import { ErrorNotice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { SectionHeading } from '@/components/SectionHeading';
import { useEndpoints } from '@/context/AppContext';
import { formatCount } from '@/domain/numbers';
import { listActiveEndpoints } from '@/domain/queries';

export function ExportScreen(): ReactElement {
  const allEndpoints = useEndpoints();
  const [scope, setScope] = useState<'active' | 'all'>('active');
  const { shareEndpoints, isSharing, errorMessage } = useCsvSharing();

  const activeEndpoints = useMemo(() => listActiveEndpoints(allEndpoints), [allEndpoints]);
  const endpoints = scope === 'active' ? activeEndpoints : allEndpoints;
  const archivedCount = allEndpoints.length - activeEndpoints.length;
  const archivedText =
    archivedCount === 0 ? 'none archived' : `including ${archivedCount} archived`;

  return (
    <Screen
      header={<Header title="Export" leading={<BackButton />} />}
      footer={
        <>
          <ErrorNotice message={errorMessage} />
          <Button
            label="Share CSV"
            icon="share"
            variant="primary"
            disabled={endpoints.length === 0 || isSharing}
            onPress={() => shareEndpoints(endpoints)}
          />
        </>
      }
    >
      <ScrollView>
        <SectionHeading title="Scope" />
        <View role="radiogroup" aria-label="Scope">
          <ScopeOption
            title="Active cards"
            subtitle={formatCount(activeEndpoints.length, 'card')}
            isSelected={scope === 'active'}
            onPress={() => setScope('active')}
          />
          <ScopeOption
            title="All cards"
            subtitle={`${formatCount(allEndpoints.length, 'card')}, ${archivedText}`}
            isSelected={scope === 'all'}
            onPress={() => setScope('all')}
          />
        </View>
        <SectionHeading title="Preview" />
        <CsvPreview endpoints={endpoints} />
      </ScrollView>
    </Screen>
  );
}
