import { HTTP_METHODS, type HttpMethod } from './endpoint';
import { hasLineBreak, trimText } from './text';

export interface RouteInput {
  route: string;
  /** Present only when the input names a method. */
  method?: HttpMethod;
}

/** Swagger UI puts a zero-width space before each slash, and copying keeps it. */
const ZERO_WIDTH_SPACES = /[\u00AD\u200B\u2060\uFEFF]/g;
const LIST_OR_HEADING_MARKER = /^(?:[-*+•>]|#+|\d+[.)])\s+/;
const ENCLOSED_TEXT =
  /^(?:`+([^`]*)`+|"([^"]*)"|'([^']*)'|“([^”]*)”|‘([^’]*)’|\*\*(.*)\*\*)[:,;.]?$/s;
const METHOD_PREFIX =
  /^(?:\*\*|`)?(GET|POST|PUT|PATCH|DELETE|HEAD|OPTIONS|TRACE|CONNECT)(?:\*\*|`)?(?::\s*|\s+)/i;
const HTTP_VERSION_SUFFIX = /\sHTTP\/\d(?:\.\d)?$/i;
const URL_ORIGIN = /^https?:\/\/[^/?#\s]+(?:\/|(?=[?#]|$))/i;
/** Ends a path in an OpenAPI YAML file. After a slash, a colon starts a parameter instead. */
const KEY_COLON_SUFFIX = /([^/:\s]):$/;

/** Removes the quotes, backticks or Markdown emphasis around `text`. */
function unquoteText(text: string): string {
  const match = ENCLOSED_TEXT.exec(text);
  // Only one alternative matches, and `join` turns the other groups into empty strings.
  return match ? unquoteText(match.slice(1).join('').trim()) : text;
}

function toHttpMethod(methodName: string): HttpMethod {
  return HTTP_METHODS.find((method) => method === methodName.toUpperCase()) ?? 'OTHER';
}

/**
 * Extracts the route and method from a line of API documentation. Text that holds no route is only
 * trimmed, so that validation reports what the user typed.
 */
export function parseRouteInput(text: string): RouteInput {
  const trimmedText = trimText(text);
  const line = unquoteText(
    trimmedText.replace(ZERO_WIDTH_SPACES, '').replace(LIST_OR_HEADING_MARKER, ''),
  );
  const methodName = METHOD_PREFIX.exec(line)?.[1];
  const target = line.replace(METHOD_PREFIX, '').replace(HTTP_VERSION_SUFFIX, '').trim();
  const route = trimText(
    unquoteText(target).replace(URL_ORIGIN, '/').replace(KEY_COLON_SUFFIX, '$1'),
  );

  if (!route.startsWith('/') || hasLineBreak(route)) return { route: trimmedText };
  return methodName === undefined ? { route } : { route, method: toHttpMethod(methodName) };
}
