import {
  CONTENT_FIELDS,
  type ContentField,
  type Endpoint,
  type EndpointState,
  type TimelineEvent,
} from './endpoint';
import { FIELD_LABELS, STATE_LABELS } from './labels';

const FIELD_SEPARATOR = ', ';

export interface EventDescription {
  title: string;
  /** The gate that the card shipped with, if it was not Ready. Otherwise empty. */
  warning: string;
}

/** The stored text of an Edited event. It holds field names, so that labels are free to change. */
export function formatEditedFields(fields: readonly ContentField[]): string {
  return fields.join(FIELD_SEPARATOR);
}

function describeEditedFields(text: string): string {
  return text
    .split(FIELD_SEPARATOR)
    .map((name) => {
      const field = CONTENT_FIELDS.find((candidate) => candidate === name);
      return field === undefined ? name : FIELD_LABELS[field].toLowerCase();
    })
    .join(FIELD_SEPARATOR);
}

function getStateLabel(state: EndpointState | null): string {
  return STATE_LABELS[state ?? 'Draft'];
}

export function describeEvent({ kind, fromState, toState, text }: TimelineEvent): EventDescription {
  switch (kind) {
    case 'Created': {
      const isDraft = toState === null || toState === 'Draft';
      return { title: isDraft ? 'Created' : `Created as ${STATE_LABELS[toState]}`, warning: text };
    }
    case 'StateChanged':
      return { title: `${getStateLabel(fromState)} → ${getStateLabel(toState)}`, warning: text };
    case 'Edited':
      return { title: `Edited ${describeEditedFields(text)}`, warning: '' };
    case 'Note':
      return { title: text, warning: '' };
    case 'Archived':
    case 'Restored':
      return { title: kind, warning: '' };
  }
}

/** Whether an Approved card has an Edited event after the event that made it Approved. */
export function isEditedAfterApproval({ state, events }: Endpoint): boolean {
  if (state !== 'Approved') return false;
  const kinds = events.map(({ kind }) => kind);
  return kinds.lastIndexOf('Edited') > kinds.lastIndexOf('StateChanged');
}
