import type { Endpoint } from '@/domain/endpoint';
import { evaluateGate, type Gate } from '@/domain/gate';
import type { DeviceServices } from '@/services/types';
import { buildStoredValues } from '@/test/builders';
import { createFakeStorage } from '@/test/fakes/fakeStorage';

import { buildExtremeRelease, EXTREME_SETTINGS } from '../data/extremeRelease';
import { fillStorage, generateEndpoints } from '../data/generatedRelease';
import { buildSampleRelease, SAMPLE_SETTINGS } from '../data/sampleRelease';

/** The services that a scenario replaces. */
type Scenario = (services: DeviceServices) => Partial<DeviceServices>;

function loadCards(
  endpoints: readonly Endpoint[],
  settings = SAMPLE_SETTINGS,
): Partial<DeviceServices> {
  return { storage: createFakeStorage(buildStoredValues(endpoints, settings)) };
}

function loadSampleGates(...gates: Gate[]): Partial<DeviceServices> {
  return loadCards(
    buildSampleRelease().filter((endpoint) => gates.includes(evaluateGate(endpoint).gate)),
  );
}

function throwFault(): never {
  throw new Error('Fault injected by the preview scenario.');
}

function rejectCall(): Promise<never> {
  return new Promise(throwFault);
}

const SCENARIOS: Record<string, Scenario> = {
  sample: () => ({}),
  empty: () => ({ storage: createFakeStorage() }),
  extreme: () => loadCards(buildExtremeRelease(), EXTREME_SETTINGS),
  'cards-50': () => loadCards(generateEndpoints(50)),
  'cards-500': () => loadCards(generateEndpoints(500)),
  hold: () => loadSampleGates('NeedsProof', 'Ready', 'Released'),
  go: () => loadSampleGates('Ready', 'Released'),
  'all-shipped': () => loadSampleGates('Released'),
  'all-archived': () => loadCards(buildSampleRelease().filter(({ archived }) => archived)),

  launch: ({ storage }) => ({ storage: { ...storage, getItem: () => new Promise(() => {}) } }),
  'read-error': () => ({ storage: Object.assign(createFakeStorage(), { rejectsReads: true }) }),
  'corrupt-data': () => loadCards([...buildSampleRelease(), { id: 'truncated' } as Endpoint]),
  'newer-schema': () => ({ storage: createFakeStorage({ migration: '2' }) }),
  'storage-full': () => loadCards(fillStorage()),
  'write-error': ({ storage }) => ({
    storage: { ...storage, setItem: rejectCall, multiRemove: rejectCall },
  }),
  'clipboard-error': () => ({ clipboard: { copyText: rejectCall } }),
  'file-error': ({ files }) => ({
    files: {
      ...files,
      writeCacheFile: rejectCall,
      pickDirectory: () => Promise.resolve({ writeFile: rejectCall }),
      pickFile: () => Promise.resolve({ readBytes: rejectCall }),
    },
  }),
  'sharing-unavailable': ({ sharing }) => ({
    sharing: { ...sharing, isAvailable: () => Promise.resolve(false) },
  }),
  'share-error': ({ sharing }) => ({ sharing: { ...sharing, shareFile: rejectCall } }),
  // Card detail and Export read the clock while they render.
  'render-error': () => ({ getCurrentTime: throwFault }),
};

/** Every scenario starts from the sample release in memory, so what was persisted is untouched. */
export function applyScenario(name: string, browserServices: DeviceServices): DeviceServices {
  const scenario = SCENARIOS[name];
  if (scenario === undefined) {
    throw new Error(
      `Unknown scenario "${name}". Use one of: ${Object.keys(SCENARIOS).join(', ')}.`,
    );
  }
  const sampleServices = { ...browserServices, ...loadCards(buildSampleRelease()) };
  return { ...sampleServices, ...scenario(sampleServices) };
}
