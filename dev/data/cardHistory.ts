import type { Endpoint, EndpointFields, EndpointState } from '@/domain/endpoint';
import { createEmptyForm, parseEndpointForm } from '@/domain/endpointForm';
import {
  addNote,
  archiveEndpoint,
  changeState,
  createEndpoint,
  editEndpoint,
  type MutationContext,
} from '@/domain/lifecycle';

const HOUR_MS = 3_600_000;
/** Not a whole number of hours, so that the times in a timeline differ. */
const STEP_INTERVAL_MS = 13.37 * HOUR_MS;

export type HistoryStep = (endpoint: Endpoint, context: MutationContext) => Endpoint;

export function moveToState(state: EndpointState): HistoryStep {
  return (endpoint, context) => changeState(endpoint, state, context);
}

export function editFields(changes: Partial<EndpointFields>): HistoryStep {
  return (endpoint, context) => editEndpoint(endpoint, { ...endpoint, ...changes }, context);
}

export function writeNote(text: string): HistoryStep {
  return (endpoint, context) => addNote(endpoint, text, context);
}

export const APPROVAL_STEPS = [moveToState('InReview'), moveToState('Approved')];
export const SHIPPING_STEPS = [...APPROVAL_STEPS, moveToState('Shipped')];
export const ARCHIVING_STEPS = [...SHIPPING_STEPS, archiveEndpoint];

/** Builds a card through the app's own mutations. Its last step was `ageInHours` ago. */
export function buildCard(
  fields: Partial<EndpointFields>,
  steps: readonly HistoryStep[],
  ageInHours: number,
): Endpoint {
  const createdTime = Date.now() - ageInHours * HOUR_MS - steps.length * STEP_INTERVAL_MS;

  function createContext(stepCount: number): MutationContext {
    return {
      at: new Date(createdTime + stepCount * STEP_INTERVAL_MS).toISOString(),
      generateId: () => crypto.randomUUID(),
    };
  }

  const card = createEndpoint(
    { ...parseEndpointForm(createEmptyForm('')), ...fields },
    createContext(0),
  );
  return steps.reduce((endpoint, step, index) => step(endpoint, createContext(index + 1)), card);
}
