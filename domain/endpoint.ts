export const HTTP_METHODS = ['GET', 'POST', 'PUT', 'PATCH', 'DELETE', 'OTHER'] as const;
export type HttpMethod = (typeof HTTP_METHODS)[number];

export const CHANGE_TYPES = [
  'Added',
  'Removed',
  'Renamed',
  'ResponseShape',
  'RequestShape',
  'Auth',
  'Behavior',
  'Deprecation',
  'VersionBump',
] as const;
export type ChangeType = (typeof CHANGE_TYPES)[number];

export const RISKS = ['Low', 'Medium', 'High', 'Critical'] as const;
export type Risk = (typeof RISKS)[number];

export const ENDPOINT_STATES = ['Draft', 'InReview', 'Approved', 'Shipped', 'RolledBack'] as const;
export type EndpointState = (typeof ENDPOINT_STATES)[number];

export const COMPATIBILITIES = ['Yes', 'Partial', 'No', 'Unknown'] as const;
export type Compatibility = (typeof COMPATIBILITIES)[number];

export const EVENT_KINDS = [
  'Created',
  'Edited',
  'StateChanged',
  'Note',
  'Archived',
  'Restored',
] as const;
export type EventKind = (typeof EVENT_KINDS)[number];

/** The multi-line text fields, in display order. */
export const NOTE_FIELDS = [
  'compatibilityNotes',
  'consumerImpact',
  'fallbackPlan',
  'validationProof',
  'nextReleaseAction',
] as const;
export type NoteField = (typeof NOTE_FIELDS)[number];

/** The fields that an Edited event can name. A change of `state` has its own event. */
export const CONTENT_FIELDS = [
  'route',
  'method',
  'changeType',
  'owner',
  'consumerCount',
  'risk',
  'backwardCompatible',
  ...NOTE_FIELDS,
] as const;
export type ContentField = (typeof CONTENT_FIELDS)[number];

/** The part of a card that the user edits. */
export interface EndpointFields extends Record<NoteField, string> {
  route: string;
  method: HttpMethod;
  changeType: ChangeType;
  owner: string;
  consumerCount: number;
  risk: Risk;
  state: EndpointState;
  backwardCompatible: Compatibility;
}

export interface TimelineEvent {
  id: string;
  endpointId: string;
  /** ISO 8601 timestamp. */
  at: string;
  kind: EventKind;
  fromState: EndpointState | null;
  toState: EndpointState | null;
  /** A note's text, an edit's comma-separated field names, or the gate that a card shipped with. */
  text: string;
}

/** One card. Its impact, gate and contract diff are computed on read, and never stored. */
export interface Endpoint extends EndpointFields {
  id: string;
  archived: boolean;
  /** ISO 8601 timestamp. */
  createdAt: string;
  /** ISO 8601 timestamp of the last event. */
  updatedAt: string;
  /** Oldest first. */
  events: readonly TimelineEvent[];
}
