import { useCallback, useState } from 'react';

import { NOTE_FIELDS, type EndpointFields } from '@/domain/endpoint';
import { parseEndpointForm, type EndpointForm, type TextFieldName } from '@/domain/endpointForm';
import { listChangedFields } from '@/domain/lifecycle';
import { parseRouteInput } from '@/domain/routeInput';
import { validateEndpointForm } from '@/domain/validation';

/** In display order. */
const TEXT_FIELDS: readonly TextFieldName[] = ['route', 'owner', 'consumerCount', ...NOTE_FIELDS];

export interface EndpointFormState {
  /** As typed. */
  values: EndpointForm;
  /** As they would be saved. */
  fields: EndpointFields;
  isDirty: boolean;
  /** A field's error shows once it was edited and left, or after a refused save. */
  getVisibleError: (field: TextFieldName) => string | undefined;
  setValue: <Field extends keyof EndpointForm>(field: Field, value: EndpointForm[Field]) => void;
  handleBlur: (field: TextFieldName) => void;
  /** Makes every error visible, and returns the first invalid field. */
  validateAllFields: () => TextFieldName | undefined;
  resetValues: (values: EndpointForm) => void;
}

function normalizeRoute(values: EndpointForm): EndpointForm {
  return { ...values, ...parseRouteInput(values.route) };
}

export function useEndpointForm(defaultValues: EndpointForm): EndpointFormState {
  const [initialValues, setInitialValues] = useState(defaultValues);
  const [values, setValues] = useState(defaultValues);
  const [validatedFields, setValidatedFields] = useState<readonly TextFieldName[]>([]);

  const fields = parseEndpointForm(values);
  const errors = validateEndpointForm(values);
  const initialFields = parseEndpointForm(initialValues);

  const setValue = useCallback<EndpointFormState['setValue']>((field, value) => {
    // A method that is still in the route text would otherwise override the chosen one.
    setValues((current) => ({
      ...(field === 'method' ? normalizeRoute(current) : current),
      [field]: value,
    }));
  }, []);

  return {
    values,
    fields,
    isDirty:
      listChangedFields(initialFields, fields).length > 0 ||
      fields.state !== initialFields.state ||
      errors.consumerCount !== undefined,
    getVisibleError: (field) => (validatedFields.includes(field) ? errors[field] : undefined),
    setValue,

    handleBlur(field) {
      if (field === 'route') setValues(normalizeRoute);
      if (values[field] !== initialValues[field])
        setValidatedFields((current) => [...current, field]);
    },

    validateAllFields() {
      setValues(normalizeRoute);
      setValidatedFields(TEXT_FIELDS);
      return TEXT_FIELDS.find((field) => errors[field] !== undefined);
    },

    resetValues(nextValues) {
      setInitialValues(nextValues);
      setValues(nextValues);
      setValidatedFields([]);
    },
  };
}
