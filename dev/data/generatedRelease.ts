import {
  CHANGE_TYPES,
  COMPATIBILITIES,
  HTTP_METHODS,
  RISKS,
  type Endpoint,
} from '@/domain/endpoint';
import { countUtf8Bytes, MAX_CONTENT_BYTE_COUNT } from '@/storage/capacity';

import { buildCard, editFields, SHIPPING_STEPS, writeNote } from './cardHistory';

const RESOURCES = [
  'orders',
  'invoices',
  'customers',
  'payouts',
  'refunds',
  'disputes',
  'sessions',
  'webhooks',
  'reports',
  'carts',
];
const OWNERS = [
  'Checkout',
  'Payments',
  'Billing',
  'Identity',
  'Platform',
  'Risk',
  'Search',
  'Growth',
];
// Includes what real notes have and the CSV must quote or encode: commas, quotes, non-ASCII.
const WORDS =
  'the field clients, staging "total" response becomes optional partner rollout flag canary build contract suite returns header until migration it’s'.split(
    ' ',
  );

/** Park–Miller generator. Returns integers from 0 up to, but excluding, its argument. */
function createRandom(seed: number): (limit: number) => number {
  let state = seed;
  return (limit) => {
    state = (state * 48_271) % 2_147_483_647;
    return state % limit;
  };
}

/** Typical cards of about 2.7 KB each. Equal seeds give equal content; ids and times differ. */
export function generateEndpoints(count: number, seed = 1): Endpoint[] {
  const getRandom = createRandom(seed);

  function pickItem<T>(items: readonly T[]): T {
    return items[getRandom(items.length)] as T;
  }

  function generateSentence(): string {
    return `${Array.from({ length: 8 + getRandom(14) }, () => pickItem(WORDS)).join(' ')}.`;
  }

  function generateNote(): string {
    return getRandom(2) === 0 ? generateSentence() : `${generateSentence()}\n${generateSentence()}`;
  }

  return Array.from({ length: count }, (_, index) =>
    buildCard(
      {
        route: `/v${1 + getRandom(3)}/${pickItem(RESOURCES)}/{id}/${pickItem(RESOURCES)}-${index}`,
        method: pickItem(HTTP_METHODS),
        changeType: pickItem(CHANGE_TYPES),
        owner: pickItem(OWNERS),
        consumerCount: getRandom(30),
        risk: pickItem(RISKS),
        backwardCompatible: pickItem(COMPATIBILITIES),
        compatibilityNotes: generateNote(),
      },
      [
        editFields({
          consumerImpact: generateNote(),
          fallbackPlan: getRandom(4) === 0 ? '' : generateNote(),
        }),
        writeNote(generateSentence()),
        editFields({
          nextReleaseAction: generateNote(),
          validationProof: getRandom(4) === 0 ? '' : generateNote(),
        }),
        writeNote(generateSentence()),
        ...SHIPPING_STEPS.slice(0, getRandom(SHIPPING_STEPS.length + 1)),
      ],
      getRandom(2000),
    ),
  );
}

/** The fewest typical cards that reach the content limit. Every third one is archived. */
export function fillStorage(): Endpoint[] {
  const endpoints: Endpoint[] = [];
  let byteCount = 0;
  for (const [index, endpoint] of generateEndpoints(1000).entries()) {
    if (byteCount >= MAX_CONTENT_BYTE_COUNT) break;
    const card = { ...endpoint, archived: index % 3 === 0 };
    endpoints.push(card);
    byteCount += countUtf8Bytes(JSON.stringify(card));
  }
  return endpoints;
}
