import { createEndpointActions } from '@/storage/endpointActions';
import { createStore } from '@/storage/store';

import { buildEndpoint, buildStoredValues } from '../builders';
import { createFakeServices } from '../fakes/fakeServices';

/** Loads a new store from `services.storage`, as a launch does. */
export async function launchStore(services) {
  const store = createStore(services.storage);
  await store.load();
  const actions = createEndpointActions(store, services);
  return { services, storage: services.storage, store, actions };
}

export function launchWithValues(storedValues = {}) {
  return launchStore(createFakeServices(storedValues));
}

export function launchWithEndpoints(endpoints, settings = {}) {
  return launchWithValues(buildStoredValues(endpoints, settings));
}

/** The snapshot that the next launch loads. */
export async function loadSnapshot(services) {
  return (await launchStore(services)).store.getSnapshot();
}

/** Makes `setItem` reject for `rejectedKey` only. */
export function rejectWritesTo(storage, rejectedKey) {
  const { setItem } = storage;
  storage.setItem = (key, value) =>
    key === rejectedKey ? Promise.reject(new Error('Disk full.')) : setItem(key, value);
}

/** A card with the id `padded`, which makes a stored value of exactly `byteCount` bytes. */
export function buildPaddedEndpoint(byteCount, overrides = {}) {
  const endpoint = buildEndpoint({ id: 'padded', ...overrides });
  const paddingLength = byteCount - Buffer.byteLength(JSON.stringify([endpoint]));
  return { ...endpoint, consumerImpact: 'a'.repeat(paddingLength) };
}

export function listIds({ endpoints }) {
  return endpoints.map(({ id }) => id);
}
