import { useEffect, useState, type ReactElement } from 'react';

import { Button } from '@/components/Button';
import { DiscardGuard } from '@/components/cardEditor/DiscardGuard';
import { EditorFields } from '@/components/cardEditor/EditorFields';
import { EditorFooter } from '@/components/cardEditor/EditorFooter';
import { FormScrollView } from '@/components/cardEditor/FormScrollView';
import { useEndpointForm } from '@/components/cardEditor/useEndpointForm';
import { useFieldFocus } from '@/components/cardEditor/useFieldFocus';
import { BackButton, Header } from '@/components/Header';
import { MissingCardScreen } from '@/components/MissingCardScreen';
import { Screen } from '@/components/Screen';
import { useAppContext, useEndpoint, useStoreValue } from '@/context/AppContext';
import { useToast } from '@/context/ToastContext';
import { useAsyncAction } from '@/context/useAsyncAction';
import { createEmptyForm, createFollowUpForm, createFormFromFields } from '@/domain/endpointForm';

import type { StackScreenProps } from '../routes';

export function CardEditorScreen({
  navigation,
  route,
}: StackScreenProps<'CardEditor'>): ReactElement {
  const { id, focusField } = route.params ?? { id: undefined, focusField: 'route' };
  const endpoint = useEndpoint(id);
  const defaultOwner = useStoreValue(({ settings }) => settings.defaultOwner);
  const { actions } = useAppContext();
  const { showToast, hideToast } = useToast();
  const { runAction, isPending, errorMessage } = useAsyncAction();
  const form = useEndpointForm(
    endpoint ? createFormFromFields(endpoint) : createEmptyForm(defaultOwner),
  );
  const focus = useFieldFocus(focusField);
  const [savedId, setSavedId] = useState<string>();
  const isSaved = savedId !== undefined;

  // The Edit action of an earlier toast would switch this form to another card.
  useEffect(() => hideToast(), [hideToast]);

  // An effect, so that the discard guard is already off when the screen closes.
  useEffect(() => {
    if (savedId !== undefined) navigation.popTo('CardDetail', { id: savedId });
  }, [navigation, savedId]);

  if (id !== undefined && endpoint === undefined) return <MissingCardScreen />;

  function submitForm(save: () => Promise<void>): void {
    if (isSaved) return;
    const invalidField = form.validateAllFields();
    if (invalidField === undefined) runAction(save);
    else focus.focusField(invalidField);
  }

  async function saveAndClose(): Promise<void> {
    if (id === undefined) {
      setSavedId(await actions.createEndpoint(form.fields));
    } else {
      await actions.editEndpoint(id, form.fields);
      setSavedId(id);
    }
  }

  async function saveAndAddAnother(): Promise<void> {
    await actions.createEndpoint(form.fields);
    showToast({ title: 'Card saved' });
    form.resetValues(createFollowUpForm(form.fields));
    focus.focusField('route');
  }

  return (
    <Screen
      header={
        <Header
          title={endpoint ? 'Edit card' : 'New card'}
          leading={<BackButton icon="x" label="Cancel" />}
        />
      }
      footer={
        <EditorFooter
          fields={form.fields}
          errorMessage={errorMessage}
          onSave={() => submitForm(saveAndClose)}
        />
      }
    >
      <FormScrollView focus={focus}>
        <EditorFields
          form={form}
          focus={focus}
          savedEndpoint={endpoint}
          isSaving={isPending || isSaved}
        />
        {endpoint === undefined && (
          <Button
            label="Save and add another"
            icon="plus"
            onPress={() => submitForm(saveAndAddAnother)}
          />
        )}
      </FormScrollView>
      <DiscardGuard isEnabled={form.isDirty && !isSaved} />
    </Screen>
  );
}
