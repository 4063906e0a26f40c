import {
  CONTENT_FIELDS,
  ENDPOINT_STATES,
  type ContentField,
  type Endpoint,
  type EndpointFields,
  type EndpointState,
  type TimelineEvent,
} from './endpoint';
import { formatShippingRecord } from './shipping';
import { formatEditedFields } from './timeline';

/** The inputs that a mutation would otherwise take from the device. */
export interface MutationContext {
  /** ISO 8601 timestamp. */
  at: string;
  generateId: () => string;
}

type EventDetails = Pick<TimelineEvent, 'kind'> &
  Partial<Pick<TimelineEvent, 'fromState' | 'toState' | 'text'>>;

const TRANSITIONS: Record<EndpointState, readonly EndpointState[]> = {
  Draft: ['InReview'],
  InReview: ['Approved', 'Draft'],
  Approved: ['Shipped', 'InReview'],
  Shipped: ['RolledBack'],
  RolledBack: ['Draft'],
};

export function getAllowedTransitions(state: EndpointState): EndpointState[] {
  return [...TRANSITIONS[state]];
}

/** The transitions that every one of `endpoints` allows. */
export function getCommonTransitions(endpoints: readonly Endpoint[]): EndpointState[] {
  const [firstEndpoint] = endpoints;
  if (firstEndpoint === undefined) return [];
  return getAllowedTransitions(firstEndpoint.state).filter((toState) =>
    endpoints.every(({ state }) => TRANSITIONS[state].includes(toState)),
  );
}

/** The states that the editor offers: any for a new card, else the saved one and its transitions. */
export function getSelectableStates(savedState: EndpointState | undefined): EndpointState[] {
  return ENDPOINT_STATES.filter(
    (state) =>
      savedState === undefined || state === savedState || TRANSITIONS[savedState].includes(state),
  );
}

export function listChangedFields(before: EndpointFields, after: EndpointFields): ContentField[] {
  return CONTENT_FIELDS.filter((field) => before[field] !== after[field]);
}

/** `fields` may be a whole card, whose id, events or derived fields must not be copied. */
function pickContent(fields: EndpointFields): Pick<EndpointFields, ContentField> {
  const entries = CONTENT_FIELDS.map((field) => [field, fields[field]]);
  return Object.fromEntries(entries) as Pick<EndpointFields, ContentField>;
}

function logEvent(
  endpoint: Endpoint,
  details: EventDetails,
  { at, generateId }: MutationContext,
): Endpoint {
  const { kind, fromState = null, toState = null, text = '' } = details;
  const event = { id: generateId(), endpointId: endpoint.id, at, kind, fromState, toState, text };
  return { ...endpoint, updatedAt: at, events: [...endpoint.events, event] };
}

export function createEndpoint(fields: EndpointFields, context: MutationContext): Endpoint {
  const endpoint: Endpoint = {
    id: context.generateId(),
    ...pickContent(fields),
    state: fields.state,
    archived: false,
    createdAt: context.at,
    updatedAt: context.at,
    events: [],
  };
  const text = fields.state === 'Shipped' ? formatShippingRecord(fields) : '';
  return logEvent(endpoint, { kind: 'Created', toState: fields.state, text }, context);
}

/** The copy is a Draft with its own timeline. Validation proof belongs to the original. */
export function duplicateEndpoint(endpoint: Endpoint, context: MutationContext): Endpoint {
  return createEndpoint({ ...endpoint, state: 'Draft', validationProof: '' }, context);
}

/** Returns `endpoint` itself when `fields` changes nothing. */
export function editEndpoint(
  endpoint: Endpoint,
  fields: EndpointFields,
  context: MutationContext,
): Endpoint {
  const changedFields = listChangedFields(endpoint, fields);
  if (changedFields.length === 0) return changeState(endpoint, fields.state, context);

  const editedEndpoint = logEvent(
    { ...endpoint, ...pickContent(fields) },
    { kind: 'Edited', text: formatEditedFields(changedFields) },
    context,
  );
  return changeState(editedEndpoint, fields.state, context);
}

/** Returns `endpoint` itself when it is already in `toState`. */
export function changeState(
  endpoint: Endpoint,
  toState: EndpointState,
  context: MutationContext,
): Endpoint {
  const fromState = endpoint.state;
  if (toState === fromState) return endpoint;
  if (!TRANSITIONS[fromState].includes(toState)) {
    throw new Error(`Transition from ${fromState} to ${toState} is not allowed.`);
  }
  const text = toState === 'Shipped' ? formatShippingRecord(endpoint) : '';
  return logEvent(
    { ...endpoint, state: toState },
    { kind: 'StateChanged', fromState, toState, text },
    context,
  );
}

export function addNote(endpoint: Endpoint, text: string, context: MutationContext): Endpoint {
  return logEvent(endpoint, { kind: 'Note', text }, context);
}

export function archiveEndpoint(endpoint: Endpoint, context: MutationContext): Endpoint {
  if (endpoint.archived) return endpoint;
  return logEvent({ ...endpoint, archived: true }, { kind: 'Archived' }, context);
}

export function unarchiveEndpoint(endpoint: Endpoint, context: MutationContext): Endpoint {
  if (!endpoint.archived) return endpoint;
  return logEvent({ ...endpoint, archived: false }, { kind: 'Restored' }, context);
}
