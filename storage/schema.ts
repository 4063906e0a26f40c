import {
  CHANGE_TYPES,
  COMPATIBILITIES,
  ENDPOINT_STATES,
  EVENT_KINDS,
  HTTP_METHODS,
  NOTE_FIELDS,
  RISKS,
  type Endpoint,
} from '@/domain/endpoint';
import { MAX_CONSUMER_COUNT } from '@/domain/endpointForm';
import { DEFAULT_SETTINGS, SETTING_NAMES, type Settings } from '@/domain/settings';

/** The version of the stored values and of the backup file. */
export const SCHEMA_VERSION = 1;

/** The one form that Date.parse reads alike in every engine and time zone. */
const ISO_TIMESTAMP = /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d(?:\.\d+)?(?:Z|[+-]\d\d:\d\d)$/;

type JsonObject = Record<string, unknown>;

/** Returns undefined, which is not a JSON value, when `text` is not JSON. */
export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

export function isJsonObject(value: unknown): value is JsonObject {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

export function isNewerVersion(schemaVersion: unknown): boolean {
  return typeof schemaVersion === 'number' && schemaVersion > SCHEMA_VERSION;
}

function isOneOf(allowedValues: readonly unknown[], value: unknown): boolean {
  return allowedValues.includes(value);
}

function isTimestamp(value: unknown): boolean {
  return typeof value === 'string' && ISO_TIMESTAMP.test(value) && !Number.isNaN(Date.parse(value));
}

function isConsumerCount(value: unknown): boolean {
  return (
    typeof value === 'number' &&
    Number.isInteger(value) &&
    value >= 0 &&
    value <= MAX_CONSUMER_COUNT
  );
}

function isEventOf(endpointId: string, event: unknown): boolean {
  return (
    isJsonObject(event) &&
    typeof event.id === 'string' &&
    event.endpointId === endpointId &&
    isTimestamp(event.at) &&
    isOneOf(EVENT_KINDS, event.kind) &&
    (event.fromState === null || isOneOf(ENDPOINT_STATES, event.fromState)) &&
    (event.toState === null || isOneOf(ENDPOINT_STATES, event.toState)) &&
    typeof event.text === 'string'
  );
}

/**
 * Returns the name of the first field that keeps `value` from being an `Endpoint`, or undefined if
 * it is one. Text lengths are not checked, so that changing a limit never rejects a stored card.
 */
function findInvalidField(value: unknown): string | undefined {
  if (!isJsonObject(value)) return 'id';
  const { id, events } = value;
  if (typeof id !== 'string' || id === '') return 'id';
  if (typeof value.route !== 'string' || !value.route.startsWith('/')) return 'route';
  if (!isOneOf(HTTP_METHODS, value.method)) return 'method';
  if (!isOneOf(CHANGE_TYPES, value.changeType)) return 'changeType';
  if (typeof value.owner !== 'string') return 'owner';
  if (!isConsumerCount(value.consumerCount)) return 'consumerCount';
  if (!isOneOf(RISKS, value.risk)) return 'risk';
  if (!isOneOf(ENDPOINT_STATES, value.state)) return 'state';
  if (!isOneOf(COMPATIBILITIES, value.backwardCompatible)) return 'backwardCompatible';
  if (typeof value.archived !== 'boolean') return 'archived';
  if (!isTimestamp(value.createdAt)) return 'createdAt';
  if (!isTimestamp(value.updatedAt)) return 'updatedAt';
  if (!Array.isArray(events) || !events.every((event) => isEventOf(id, event))) return 'events';
  return NOTE_FIELDS.find((field) => typeof value[field] !== 'string');
}

export interface ValidatedEndpoints {
  endpoints: Endpoint[];
  /** The entries that were left out. A repeated id counts as an invalid `id`. */
  invalidEntries: { index: number; field: string }[];
}

export function validateEndpoints(entries: readonly unknown[]): ValidatedEndpoints {
  const endpointsById = new Map<string, Endpoint>();
  const invalidEntries: ValidatedEndpoints['invalidEntries'] = [];
  entries.forEach((entry, index) => {
    const invalidField = findInvalidField(entry);
    const endpoint = entry as Endpoint;
    if (invalidField === undefined && !endpointsById.has(endpoint.id)) {
      endpointsById.set(endpoint.id, endpoint);
    } else {
      invalidEntries.push({ index, field: invalidField ?? 'id' });
    }
  });
  return { endpoints: [...endpointsById.values()], invalidEntries };
}

/** Keeps each valid setting in `value`, and takes the default for the others. */
export function validateSettings(value: unknown): { settings: Settings; isValid: boolean } {
  const settings = { ...DEFAULT_SETTINGS };
  let isValid = true;
  for (const name of SETTING_NAMES) {
    const setting = isJsonObject(value) ? value[name] : undefined;
    if (typeof setting === 'string') {
      settings[name] = setting;
    } else {
      isValid = false;
    }
  }
  return { settings, isValid };
}

export function serializeSettings(settings: Settings): string {
  return JSON.stringify({ ...settings, schemaVersion: SCHEMA_VERSION });
}
