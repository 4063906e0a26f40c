import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';
import {
  CHANGE_TYPES,
  COMPATIBILITIES,
  HTTP_METHODS,
  NOTE_FIELDS,
  RISKS,
  type Endpoint,
  type NoteField,
} from '@/domain/endpoint';
import type { TextFieldName } from '@/domain/endpointForm';
import { evaluateGate } from '@/domain/gate';
import { CHANGE_TYPE_LABELS, FIELD_LABELS, STATE_LABELS } from '@/domain/labels';
import { getSelectableStates } from '@/domain/lifecycle';
import { getShippingWarning } from '@/domain/shipping';
import { MAX_LENGTHS } from '@/domain/validation';

import { TextField, type TextFieldProps } from '../TextField';
import { useHasLargeText, useIsCompact } from '../layoutHooks';
import { ChoiceGroup } from './ChoiceGroup';
import { OwnerSuggestions } from './OwnerSuggestions';
import { useDuplicateWarning } from './useDuplicateWarning';
import type { EndpointFormState } from './useEndpointForm';
import type { FieldFocus } from './useFieldFocus';

const NOTE_PLACEHOLDERS: Record<NoteField, string> = {
  compatibilityNotes: 'What changes in the contract?',
  consumerImpact: 'Who notices, and what breaks?',
  fallbackPlan: 'How do you back out?',
  validationProof: 'Test run, canary result or sign-off',
  nextReleaseAction: 'What happens next, and when?',
};

const FALLBACK_WARNING = 'Blocks the gate while compatibility is No or Unknown';

interface EditorFieldsProps {
  form: EndpointFormState;
  focus: FieldFocus;
  /** Undefined for a new card. */
  savedEndpoint: Endpoint | undefined;
  /** While true, the store may already hold this card, which is not a duplicate of itself. */
  isSaving: boolean;
}

export function EditorFields({
  form,
  focus,
  savedEndpoint,
  isSaving,
}: EditorFieldsProps): ReactElement {
  const { values, fields, setValue } = form;
  const isCompact = useIsCompact();
  const hasLargeText = useHasLargeText();
  const duplicateWarning = useDuplicateWarning(fields, savedEndpoint?.id);
  const isShipping = values.state === 'Shipped' && savedEndpoint?.state !== 'Shipped';
  const isFallbackMissing = evaluateGate(fields).gateReason === 'no fallback for breaking change';

  function bindField(field: TextFieldName): TextFieldProps {
    return {
      ...focus.getFieldProps(field, () => form.handleBlur(field)),
      label: FIELD_LABELS[field],
      value: values[field],
      error: form.getVisibleError(field),
      onChangeText: (text) => setValue(field, text),
    };
  }

  function bindNextKey(nextField: TextFieldName): Partial<TextFieldProps> {
    return {
      returnKeyType: 'next',
      submitBehavior: 'submit',
      onSubmitEditing: () => focus.focusField(nextField),
    };
  }

  return (
    <>
      {/* Multi-line, so that a long route wraps and a pasted line break stays visible. */}
      <TextField
        {...bindField('route')}
        {...bindNextKey('owner')}
        isCode
        multiline
        placeholder="/v1/orders/{id}"
        lengthLimit={MAX_LENGTHS.route}
        warning={isSaving ? undefined : duplicateWarning}
        autoCapitalize="none"
        autoCorrect={false}
        smartInsertDelete={false}
        keyboardType={Platform.select({ ios: 'ascii-capable' })}
      />
      <ChoiceGroup
        isCode
        label={FIELD_LABELS.method}
        options={HTTP_METHODS}
        columnCount={hasLargeText ? 3 : undefined}
        value={values.method}
        onChange={(method) => setValue('method', method)}
      />
      <ChoiceGroup
        label={FIELD_LABELS.changeType}
        options={CHANGE_TYPES}
        labels={CHANGE_TYPE_LABELS}
        columnCount={isCompact ? 2 : 3}
        value={values.changeType}
        onChange={(changeType) => setValue('changeType', changeType)}
      />
      <View style={styles.row}>
        <View style={[styles.owner, hasLargeText && styles.fullWidth]}>
          <TextField
            {...bindField('owner')}
            {...bindNextKey('consumerCount')}
            placeholder="Team or person"
            lengthLimit={MAX_LENGTHS.owner}
            autoCorrect={false}
          />
        </View>
        <View style={[styles.consumerCount, hasLargeText && styles.fullWidth]}>
          <TextField
            {...bindField('consumerCount')}
            {...bindNextKey('compatibilityNotes')}
            keyboardType="number-pad"
            selectTextOnFocus
          />
        </View>
      </View>
      <OwnerSuggestions text={values.owner} onSelect={(owner) => setValue('owner', owner)} />
      <ChoiceGroup
        label={FIELD_LABELS.risk}
        options={RISKS}
        columnCount={hasLargeText ? 2 : undefined}
        value={values.risk}
        onChange={(risk) => setValue('risk', risk)}
      />
      <ChoiceGroup
        label={FIELD_LABELS.backwardCompatible}
        options={COMPATIBILITIES}
        columnCount={hasLargeText ? 2 : undefined}
        value={values.backwardCompatible}
        onChange={(compatibility) => setValue('backwardCompatible', compatibility)}
      />
      <ChoiceGroup
        label={FIELD_LABELS.state}
        options={getSelectableStates(savedEndpoint?.state)}
        labels={STATE_LABELS}
        columnCount={isCompact ? 2 : undefined}
        value={values.state}
        warning={isShipping ? getShippingWarning([fields]) : undefined}
        onChange={(state) => setValue('state', state)}
      />
      {NOTE_FIELDS.map((field) => (
        <TextField
          key={field}
          {...bindField(field)}
          multiline
          placeholder={NOTE_PLACEHOLDERS[field]}
          lengthLimit={MAX_LENGTHS.note}
          warning={field === 'fallbackPlan' && isFallbackMissing ? FALLBACK_WARNING : undefined}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xl },
  owner: { flexGrow: 3, flexBasis: 0 },
  consumerCount: { flexGrow: 2, flexBasis: 0 },
  fullWidth: { flexBasis: '100%' },
});
