import type { Endpoint, EndpointFields, EndpointState } from '@/domain/endpoint';
import {
  addNote,
  archiveEndpoint,
  changeState,
  createEndpoint,
  duplicateEndpoint,
  editEndpoint,
  listChangedFields,
  unarchiveEndpoint,
  type MutationContext,
} from '@/domain/lifecycle';

import { MAX_BYTE_COUNT, MAX_CONTENT_BYTE_COUNT } from './capacity';
import type { Store } from './store';

/** Each action is one write. An action on several `ids` skips those that no longer exist. */
export interface EndpointActions {
  /** Resolves to the id of the new card. */
  createEndpoint: (fields: EndpointFields) => Promise<string>;
  /** Resolves to the id of the copy. */
  duplicateEndpoint: (endpoint: Endpoint) => Promise<string>;
  editEndpoint: (id: string, fields: EndpointFields) => Promise<void>;
  addNote: (id: string, text: string) => Promise<void>;
  changeState: (ids: readonly string[], toState: EndpointState) => Promise<void>;
  archiveEndpoints: (ids: readonly string[]) => Promise<void>;
  unarchiveEndpoints: (ids: readonly string[]) => Promise<void>;
  deleteEndpoints: (ids: readonly string[]) => Promise<void>;
}

interface Dependencies {
  getCurrentTime: () => Date;
  generateId: () => string;
}

type Mutation = (endpoint: Endpoint, context: MutationContext) => Endpoint;

export function createEndpointActions(
  store: Store,
  { getCurrentTime, generateId }: Dependencies,
): EndpointActions {
  function createContext(): MutationContext {
    return { at: getCurrentTime().toISOString(), generateId };
  }

  async function insertEndpoint(endpoint: Endpoint): Promise<string> {
    await store.updateEndpoints((endpoints) => ({
      endpoints: [...endpoints, endpoint],
      maxByteCount: MAX_CONTENT_BYTE_COUNT,
    }));
    return endpoint.id;
  }

  /** Rejects if the card no longer exists, so that typed text is never dropped silently. */
  function updateContent(
    id: string,
    mutation: Mutation,
    isNewContent: (endpoint: Endpoint) => boolean,
  ): Promise<void> {
    return store.updateEndpoints((endpoints) => {
      const target = endpoints.find((endpoint) => endpoint.id === id);
      if (target === undefined) throw new Error(`No endpoint has id "${id}".`);
      const updatedEndpoint = mutation(target, createContext());
      return {
        endpoints: endpoints.map((endpoint) => (endpoint === target ? updatedEndpoint : endpoint)),
        maxByteCount: isNewContent(target) ? MAX_CONTENT_BYTE_COUNT : MAX_BYTE_COUNT,
      };
    });
  }

  function updateStatus(ids: readonly string[], mutation: Mutation): Promise<void> {
    const idSet = new Set(ids);
    return store.updateEndpoints((endpoints) => {
      const context = createContext();
      return {
        endpoints: endpoints.map((endpoint) =>
          idSet.has(endpoint.id) ? mutation(endpoint, context) : endpoint,
        ),
        maxByteCount: MAX_BYTE_COUNT,
      };
    });
  }

  return {
    createEndpoint: (fields) => insertEndpoint(createEndpoint(fields, createContext())),
    duplicateEndpoint: (endpoint) => insertEndpoint(duplicateEndpoint(endpoint, createContext())),
    editEndpoint: (id, fields) =>
      updateContent(
        id,
        (endpoint, context) => editEndpoint(endpoint, fields, context),
        (endpoint) => listChangedFields(endpoint, fields).length > 0,
      ),
    addNote: (id, text) =>
      updateContent(
        id,
        (endpoint, context) => addNote(endpoint, text, context),
        () => true,
      ),
    changeState: (ids, toState) =>
      updateStatus(ids, (endpoint, context) => changeState(endpoint, toState, context)),
    archiveEndpoints: (ids) => updateStatus(ids, archiveEndpoint),
    unarchiveEndpoints: (ids) => updateStatus(ids, unarchiveEndpoint),
    deleteEndpoints(ids) {
      const idSet = new Set(ids);
      return store.updateEndpoints((endpoints) => ({
        endpoints: endpoints.filter(({ id }) => !idSet.has(id)),
        maxByteCount: MAX_BYTE_COUNT,
      }));
    },
  };
}
