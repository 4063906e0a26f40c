import {
  EMPTY_FILTER,
  filterEndpoints,
  listActiveEndpoints,
  listOwners,
  sortEndpoints,
  sortEndpointsByGate,
  suggestOwners,
} from '@/domain/queries';

import { buildEndpoint, buildReadyEndpoint } from '../builders';

const EARLIER_TIME = '2027-01-07T10:00:00.000Z';
const LATER_TIME = '2027-01-08T10:00:00.000Z';

const ENDPOINTS = [
  buildEndpoint({ id: 'released', route: '/v1/Users/{id}', state: 'Shipped' }),
  buildReadyEndpoint({ id: 'ready', owner: 'Zoë', risk: 'High' }),
  buildEndpoint({ id: 'unproven', state: 'InReview', backwardCompatible: 'Yes' }),
  buildEndpoint({ id: 'blocked', risk: 'Critical', consumerCount: 1, fallbackPlan: '' }),
  buildEndpoint({ id: 'archived', archived: true, compatibilityNotes: 'Breaks the SDK.' }),
];

function listIds(endpoints) {
  return endpoints.map(({ id }) => id);
}

describe('listActiveEndpoints', () => {
  it('omits archived cards', () => {
    const ids = listIds(listActiveEndpoints(ENDPOINTS));

    expect(ids).toEqual(['released', 'ready', 'unproven', 'blocked']);
  });
});

describe('filterEndpoints', () => {
  it.each([
    ['selects active cards by default', {}, ['released', 'ready', 'unproven', 'blocked']],
    ['selects only archived cards on request', { archived: true }, ['archived']],
    ['searches routes in any case', { searchText: 'uSERS' }, ['released']],
    ['searches owners in any case', { searchText: 'ZOË' }, ['ready']],
    ['trims the search text', { searchText: ' users ' }, ['released']],
    ['takes the search text literally', { searchText: '/{id' }, ['released']],
    ['does not search notes', { searchText: 'SDK', archived: true }, []],
    ['matches any of the states', { states: ['Draft', 'Shipped'] }, ['released', 'blocked']],
    ['matches any of the levels', { impactLevels: ['High', 'Medium'] }, ['ready', 'blocked']],
    ['matches any of the gates', { gates: ['Ready', 'NeedsProof'] }, ['ready', 'unproven']],
    [
      'requires every filter to match',
      { searchText: 'orders', impactLevels: ['Low'], states: ['InReview', 'Shipped', 'Draft'] },
      ['unproven'],
    ],
  ])('%s', (_behavior, filter, expected) => {
    expect(listIds(filterEndpoints(ENDPOINTS, { ...EMPTY_FILTER, ...filter }))).toEqual(expected);
  });
});

describe('sortEndpoints', () => {
  it('puts a higher impact level before a newer card', () => {
    const endpoints = [
      buildEndpoint({ id: 'low', updatedAt: LATER_TIME }),
      buildEndpoint({ id: 'high', risk: 'High', consumerCount: 10 }),
      buildEndpoint({ id: 'medium', risk: 'High', updatedAt: EARLIER_TIME }),
    ];

    expect(listIds(sortEndpoints(endpoints))).toEqual(['high', 'medium', 'low']);
  });

  it('puts the newer card first within a level, whatever its score', () => {
    const endpoints = [
      buildEndpoint({ id: 'older', risk: 'Critical', updatedAt: EARLIER_TIME }),
      buildEndpoint({ id: 'newer', risk: 'High', updatedAt: LATER_TIME }),
    ];

    expect(listIds(sortEndpoints(endpoints))).toEqual(['newer', 'older']);
  });
});

describe('sortEndpointsByGate', () => {
  it('orders by gate, then in list order', () => {
    const ids = listIds(sortEndpointsByGate([...ENDPOINTS].reverse()));

    expect(ids).toEqual(['blocked', 'archived', 'unproven', 'ready', 'released']);
  });

  it('omits the gates that are not requested', () => {
    const ids = listIds(sortEndpointsByGate(ENDPOINTS, ['NeedsProof', 'Ready']));

    expect(ids).toEqual(['unproven', 'ready']);
  });
});

describe('listOwners', () => {
  it('lists each owner once, most recently updated first', () => {
    const endpoints = [
      buildEndpoint({ owner: 'Checkout' }),
      buildEndpoint({ owner: 'Billing', updatedAt: LATER_TIME }),
      buildEndpoint({ owner: 'Checkout', updatedAt: EARLIER_TIME }),
    ];

    expect(listOwners(endpoints)).toEqual(['Billing', 'Checkout']);
  });
});

describe('suggestOwners', () => {
  it.each([
    ['', ['Billing', 'Checkout', 'Core API']],
    ['api', ['Core API']],
    ['billing', ['Billing']],
    ['Billing ', ['Checkout', 'Core API']],
    ['Search', []],
  ])('suggests for %j the owners %j', (text, expected) => {
    expect(suggestOwners(['Billing', 'Checkout', 'Core API'], text)).toEqual(expected);
  });
});
