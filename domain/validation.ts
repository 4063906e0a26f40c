import { NOTE_FIELDS, type Endpoint, type EndpointFields } from './endpoint';
import {
  MAX_CONSUMER_COUNT,
  parseConsumerCount,
  parseEndpointForm,
  type EndpointForm,
  type TextFieldName,
} from './endpointForm';
import { FIELD_LABELS } from './labels';
import { formatInteger } from './numbers';
import { countCodePoints, hasLineBreak } from './text';

/** In code points. */
export const MAX_LENGTHS = { route: 200, owner: 60, note: 2000, receiptHeader: 80 } as const;

/** Messages by field, in the order of the editor's fields. Empty when the form is valid. */
export type FormErrors = Partial<Record<TextFieldName, string>>;

export function validateLength(label: string, text: string, maxLength: number): string | undefined {
  if (countCodePoints(text) <= maxLength) return undefined;
  return `${label} must be ${formatInteger(maxLength)} characters or fewer`;
}

export function validateRequiredText(
  label: string,
  text: string,
  maxLength: number,
): string | undefined {
  return text === '' ? `${label} is required` : validateLength(label, text, maxLength);
}

function validateRoute(route: string): string | undefined {
  if (hasLineBreak(route)) return 'Route must be one line; remove the line break';
  if (route !== '' && !route.startsWith('/')) return 'Route must start with "/"';
  return validateRequiredText(FIELD_LABELS.route, route, MAX_LENGTHS.route);
}

function validateConsumerCount(text: string): string | undefined {
  if (parseConsumerCount(text) !== undefined) return undefined;
  return `Enter a whole number from 0 to ${formatInteger(MAX_CONSUMER_COUNT)}`;
}

export function validateEndpointForm(form: EndpointForm): FormErrors {
  const fields = parseEndpointForm(form);
  const results = [
    ['route', validateRoute(fields.route)] as const,
    ['owner', validateRequiredText(FIELD_LABELS.owner, fields.owner, MAX_LENGTHS.owner)] as const,
    ['consumerCount', validateConsumerCount(form.consumerCount)] as const,
    ...NOTE_FIELDS.map(
      (field) =>
        [field, validateLength(FIELD_LABELS[field], fields[field], MAX_LENGTHS.note)] as const,
    ),
  ];
  return Object.fromEntries(results.filter(([, message]) => message !== undefined));
}

/** Removes what does not identify a route: parameter names, and a slash at the end of the path. */
function getRoutePattern(route: string): string {
  return route
    .replace(/\{[^}=]*/g, '{')
    .replace(/\/:[\w-]+/g, '/{}')
    .replace(/\/(?=\?|$)/, '');
}

/** Finds an active card with the same method and route, other than the one with `excludedId`. */
export function findDuplicateEndpoint(
  endpoints: readonly Endpoint[],
  { method, route }: Pick<EndpointFields, 'method' | 'route'>,
  excludedId?: string,
): Endpoint | undefined {
  if (route === '') return undefined;
  const routePattern = getRoutePattern(route);
  return endpoints.find(
    (endpoint) =>
      !endpoint.archived &&
      endpoint.id !== excludedId &&
      endpoint.method === method &&
      getRoutePattern(endpoint.route) === routePattern,
  );
}
