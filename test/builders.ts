import type { Endpoint, EndpointFields } from '@/domain/endpoint';
import type { Settings } from '@/domain/settings';

const CREATED_AT = '2027-01-06T08:14:00.000Z';

let endpointCount = 0;

/** Defaults: score 1, Low impact, Blocked. */
export function buildFields(overrides: Partial<EndpointFields> = {}): EndpointFields {
  return {
    route: '/v1/orders',
    method: 'GET',
    changeType: 'Added',
    owner: 'Checkout',
    consumerCount: 0,
    risk: 'Medium',
    state: 'Draft',
    backwardCompatible: 'Unknown',
    compatibilityNotes: '',
    consumerImpact: '',
    fallbackPlan: '',
    validationProof: '',
    nextReleaseAction: '',
    ...overrides,
  };
}

/** A card with the defaults of `buildFields`, a unique id and a Created event. */
export function buildEndpoint(overrides: Partial<Endpoint> = {}): Endpoint {
  const { id = `endpoint-${++endpointCount}`, state = 'Draft' } = overrides;
  return {
    ...buildFields(),
    id,
    archived: false,
    createdAt: CREATED_AT,
    updatedAt: CREATED_AT,
    events: [
      {
        id: `${id}-created`,
        endpointId: id,
        at: CREATED_AT,
        kind: 'Created',
        fromState: null,
        toState: state,
        text: '',
      },
    ],
    ...overrides,
  };
}

/** An Approved card whose gate is Ready. */
export function buildReadyEndpoint(overrides: Partial<Endpoint> = {}): Endpoint {
  return buildEndpoint({
    state: 'Approved',
    fallbackPlan: 'Turn the flag off.',
    validationProof: 'Contract suite green.',
    ...overrides,
  });
}

/** The values of a storage that holds `endpoints` and `settings`, by key. */
export function buildStoredValues(
  endpoints: readonly Endpoint[],
  settings: Partial<Settings> = {},
): Record<string, string> {
  return {
    migration: '1',
    endpoints: JSON.stringify(endpoints),
    settings: JSON.stringify({
      defaultOwner: '',
      receiptHeader: '',
      schemaVersion: 1,
      ...settings,
    }),
  };
}
