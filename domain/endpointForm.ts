import type { EndpointFields, NoteField } from './endpoint';
import { parseRouteInput } from './routeInput';
import { normalizeLine, normalizeNote, trimText } from './text';

export const MAX_CONSUMER_COUNT = 100_000;

/** A card as the editor holds it: text exactly as typed. */
export interface EndpointForm extends Omit<EndpointFields, 'consumerCount'> {
  consumerCount: string;
}

export type TextFieldName = 'route' | 'owner' | 'consumerCount' | NoteField;

const DIGITS_WITH_OPTIONAL_SEPARATORS = /^(?:\d+|[1-9]\d{0,2}(?:[,\s]\d{3})+)$/;

export function createEmptyForm(defaultOwner: string): EndpointForm {
  return {
    route: '',
    method: 'GET',
    changeType: 'Added',
    owner: defaultOwner,
    consumerCount: '0',
    risk: 'Medium',
    state: 'Draft',
    backwardCompatible: 'Unknown',
    compatibilityNotes: '',
    consumerImpact: '',
    fallbackPlan: '',
    validationProof: '',
    nextReleaseAction: '',
  };
}

export function createFormFromFields(fields: EndpointFields): EndpointForm {
  return { ...fields, consumerCount: String(fields.consumerCount) };
}

/** The form after "Save and add another": it keeps what similar changes have in common. */
export function createFollowUpForm(fields: EndpointFields): EndpointForm {
  const { method, changeType, owner, consumerCount, risk, backwardCompatible, fallbackPlan } =
    createFormFromFields(fields);
  return {
    ...createEmptyForm(owner),
    method,
    changeType,
    consumerCount,
    risk,
    backwardCompatible,
    fallbackPlan,
  };
}

/** Returns undefined unless `text` is an integer from 0 to `MAX_CONSUMER_COUNT`. */
export function parseConsumerCount(text: string): number | undefined {
  const trimmedText = trimText(text);
  if (!DIGITS_WITH_OPTIONAL_SEPARATORS.test(trimmedText)) return undefined;
  const count = Number(trimmedText.replace(/\D/g, ''));
  return count <= MAX_CONSUMER_COUNT ? count : undefined;
}

/** The values that `form` saves. An invalid consumer count, which cannot be saved, reads as 0. */
export function parseEndpointForm(form: EndpointForm): EndpointFields {
  const { route, method = form.method } = parseRouteInput(form.route);
  return {
    route,
    method,
    changeType: form.changeType,
    owner: normalizeLine(form.owner),
    consumerCount: parseConsumerCount(form.consumerCount) ?? 0,
    risk: form.risk,
    state: form.state,
    backwardCompatible: form.backwardCompatible,
    compatibilityNotes: normalizeNote(form.compatibilityNotes),
    consumerImpact: normalizeNote(form.consumerImpact),
    fallbackPlan: normalizeNote(form.fallbackPlan),
    validationProof: normalizeNote(form.validationProof),
    nextReleaseAction: normalizeNote(form.nextReleaseAction),
  };
}
