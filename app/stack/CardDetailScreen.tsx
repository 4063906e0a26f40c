import { useState, type ReactElement } from 'react';

import { ButtonRow } from '@/components/Button';
import { ArchivedNotice } from '@/components/cardDetail/ArchivedNotice';
import { CardMenu } from '@/components/cardDetail/CardMenu';
import { ContractDiffSection } from '@/components/cardDetail/ContractDiffSection';
import { FieldsSection } from '@/components/cardDetail/FieldsSection';
import { GateSection } from '@/components/cardDetail/GateSection';
import { ImpactSection } from '@/components/cardDetail/ImpactSection';
import { RouteSection } from '@/components/cardDetail/RouteSection';
import { TimelineList } from '@/components/cardDetail/TimelineList';
import { StateDialog } from '@/components/dialogs/StateDialog';
import { TextInputDialog } from '@/components/dialogs/TextInputDialog';
import { BackButton, Header } from '@/components/Header';
import { IconButton } from '@/components/IconButton';
import { MissingCardScreen } from '@/components/MissingCardScreen';
import { Screen } from '@/components/Screen';
import { useAppContext, useEndpoint } from '@/context/AppContext';
import { useToast } from '@/context/ToastContext';
import { useCardCommands } from '@/context/useCardCommands';
import type { Endpoint } from '@/domain/endpoint';
import { MAX_LENGTHS } from '@/domain/validation';

import type { StackScreenProps } from '../routes';

export function CardDetailScreen({
  navigation,
  route,
}: StackScreenProps<'CardDetail'>): ReactElement {
  const { id } = route.params;
  // A card that is deleted from here stays on screen while the screen closes.
  const [deletedEndpoint, setDeletedEndpoint] = useState<Endpoint>();
  const endpoint = useEndpoint(id) ?? deletedEndpoint;
  const { actions } = useAppContext();
  const { copyReceipt } = useCardCommands();
  const { showToast } = useToast();
  const [openDialog, setOpenDialog] = useState<'state' | 'note'>();

  if (endpoint === undefined) return <MissingCardScreen />;

  function closeDialog(): void {
    setOpenDialog(undefined);
  }

  async function addNote(text: string): Promise<void> {
    await actions.addNote(id, text);
    showToast({ title: 'Note added to the timeline' });
  }

  async function deleteCard(): Promise<void> {
    setDeletedEndpoint(endpoint);
    await actions.deleteEndpoints([id]);
    showToast({ title: 'Card deleted' });
    navigation.goBack();
  }

  return (
    <Screen
      header={
        <Header leading={<BackButton />}>
          <IconButton
            icon="copy"
            label="Copy receipt"
            onPress={() => void copyReceipt([endpoint])}
          />
          <IconButton
            icon="edit-2"
            label="Edit"
            onPress={() => navigation.navigate('CardEditor', { id })}
          />
          <CardMenu endpoint={endpoint} onDelete={deleteCard} />
        </Header>
      }
      footer={
        <ButtonRow
          buttons={[
            { label: 'Add note', icon: 'message-square', onPress: () => setOpenDialog('note') },
            {
              label: 'Change state',
              icon: 'arrow-right',
              variant: 'primary',
              onPress: () => setOpenDialog('state'),
            },
          ]}
        />
      }
    >
      <TimelineList key={id} events={endpoint.events}>
        <ArchivedNotice endpoint={endpoint} />
        <RouteSection endpoint={endpoint} />
        <GateSection
          endpoint={endpoint}
          onEditField={(focusField) => navigation.navigate('CardEditor', { id, focusField })}
          onChangeState={() => setOpenDialog('state')}
        />
        <ImpactSection endpoint={endpoint} onOpenHelp={() => navigation.navigate('ScoringHelp')} />
        <ContractDiffSection endpoint={endpoint} />
        <FieldsSection endpoint={endpoint} />
      </TimelineList>
      {openDialog === 'state' && <StateDialog endpoints={[endpoint]} onClose={closeDialog} />}
      {openDialog === 'note' && (
        <TextInputDialog
          isRequired
          isMultiline
          title="Add note"
          label="Note"
          placeholder="What was decided or confirmed?"
          lengthLimit={MAX_LENGTHS.note}
          onSave={addNote}
          onClose={closeDialog}
        />
      )}
    </Screen>
  );
}
