import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { Header } from '@/components/Header';
import { Chevron, ListRow } from '@/components/ListRow';
import { Screen } from '@/components/Screen';
import { SectionHeading } from '@/components/SectionHeading';
import { DeleteArchivedRow, EraseRow } from '@/components/settings/dangerZoneRows';
import { PrivacyNote } from '@/components/settings/PrivacyNote';
import { RestoreBackupRow } from '@/components/settings/RestoreBackupRow';
import { SaveBackupRow } from '@/components/settings/SaveBackupRow';
import { SettingRow } from '@/components/settings/SettingRow';
import { StorageRow } from '@/components/settings/StorageRow';
import { MAX_LENGTHS } from '@/domain/validation';

import type { TabScreenProps } from '../routes';

export function SettingsScreen({ navigation }: TabScreenProps<'Settings'>): ReactElement {
  return (
    <Screen hasTabBar header={<Header title="Settings" />}>
      <ScrollView>
        <SectionHeading title="Defaults" />
        <SettingRow
          name="defaultOwner"
          icon="user"
          description="Filled in on every new card."
          fieldLabel="Owner"
          placeholder="Team or person"
          lengthLimit={MAX_LENGTHS.owner}
        />
        <SettingRow
          name="receiptHeader"
          icon="type"
          description="The first line of every receipt. Leave it empty for none."
          fieldLabel="Header"
          placeholder="Product and release"
          lengthLimit={MAX_LENGTHS.receiptHeader}
        />

        <SectionHeading title="Data" />
        <SaveBackupRow />
        <RestoreBackupRow />
        <StorageRow />

        <SectionHeading title="Danger zone" />
        <DeleteArchivedRow />
        <EraseRow />

        <SectionHeading title="About" />
        <ListRow
          icon="help-circle"
          title="How scores and gates work"
          subtitle="The rules behind every card"
          trailing={<Chevron />}
          onPress={() => navigation.navigate('ScoringHelp')}
        />
        <PrivacyNote />
      </ScrollView>
    </Screen>
  );
}
