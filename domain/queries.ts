import type { Endpoint, EndpointState } from './endpoint';
import { evaluateGate, GATES, type Gate } from './gate';
import { calculateImpact, IMPACT_LEVELS, type ImpactLevel } from './impact';
import { trimText } from './text';

/** An empty list of values matches every card. */
export interface EndpointFilter {
  searchText: string;
  states: readonly EndpointState[];
  impactLevels: readonly ImpactLevel[];
  gates: readonly Gate[];
  /** Selects the archived cards instead of the active ones. */
  archived: boolean;
}

export const EMPTY_FILTER: EndpointFilter = {
  searchText: '',
  states: [],
  impactLevels: [],
  gates: [],
  archived: false,
};

export function listActiveEndpoints(endpoints: readonly Endpoint[]): Endpoint[] {
  return endpoints.filter(({ archived }) => !archived);
}

export function filterEndpoints(
  endpoints: readonly Endpoint[],
  filter: EndpointFilter,
): Endpoint[] {
  const { states, impactLevels, gates, archived } = filter;
  const searchText = trimText(filter.searchText).toLowerCase();
  return endpoints.filter(
    (endpoint) =>
      endpoint.archived === archived &&
      (endpoint.route.toLowerCase().includes(searchText) ||
        endpoint.owner.toLowerCase().includes(searchText)) &&
      (states.length === 0 || states.includes(endpoint.state)) &&
      (impactLevels.length === 0 || impactLevels.includes(calculateImpact(endpoint).impactLevel)) &&
      (gates.length === 0 || gates.includes(evaluateGate(endpoint).gate)),
  );
}

/** List order: highest impact level first, then most recently updated. */
export function sortEndpoints(endpoints: readonly Endpoint[]): Endpoint[] {
  return endpoints
    .map((endpoint) => ({
      endpoint,
      impactIndex: IMPACT_LEVELS.indexOf(calculateImpact(endpoint).impactLevel),
      updatedTime: Date.parse(endpoint.updatedAt),
    }))
    .sort((a, b) => a.impactIndex - b.impactIndex || b.updatedTime - a.updatedTime)
    .map(({ endpoint }) => endpoint);
}

/** Receipt order: the cards that have one of `gates`, in that order, then in list order. */
export function sortEndpointsByGate(
  endpoints: readonly Endpoint[],
  gates: readonly Gate[] = GATES,
): Endpoint[] {
  const endpointsByGate: Record<Gate, Endpoint[]> = {
    Blocked: [],
    NeedsProof: [],
    Ready: [],
    Released: [],
  };
  for (const endpoint of endpoints) {
    endpointsByGate[evaluateGate(endpoint).gate].push(endpoint);
  }
  return gates.flatMap((gate) => sortEndpoints(endpointsByGate[gate]));
}

/**
 * The distinct owners in use, most recently updated first. `defaultOwner` counts as in use;
 * otherwise its prefilled text would make `suggestOwners` filter out the others.
 */
export function listOwners(endpoints: readonly Endpoint[], defaultOwner = ''): string[] {
  const owners = endpoints
    .map(({ owner, updatedAt }) => ({ owner, updatedTime: Date.parse(updatedAt) }))
    .sort((a, b) => b.updatedTime - a.updatedTime)
    .map(({ owner }) => owner);
  return [...new Set([...owners, defaultOwner])].filter((owner) => owner !== '');
}

/** The `owners` that complete `text`. When `text` is already an owner, all of the others. */
export function suggestOwners(owners: readonly string[], text: string): string[] {
  const typedOwner = trimText(text);
  if (owners.includes(typedOwner)) return owners.filter((owner) => owner !== typedOwner);
  return owners.filter((owner) => owner.toLowerCase().includes(typedOwner.toLowerCase()));
}
