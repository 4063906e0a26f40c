import {
  createContext,
  useContext,
  useDeferredValue,
  useEffect,
  useState,
  useSyncExternalStore,
  type ReactElement,
  type ReactNode,
} from 'react';

import type { Endpoint } from '@/domain/endpoint';
import { deleteExportFiles } from '@/services/csvExport';
import type { DeviceServices } from '@/services/types';
import { getUsagePercent } from '@/storage/capacity';
import { createEndpointActions, type EndpointActions } from '@/storage/endpointActions';
import { createStore, type Store, type StoreSnapshot } from '@/storage/store';

interface AppContextValue {
  services: DeviceServices;
  store: Store;
  actions: EndpointActions;
}

const AppContext = createContext<AppContextValue | undefined>(undefined);

interface AppProviderProps {
  services: DeviceServices;
  children: ReactNode;
}

/** Creates the store on `services`, and loads it once. */
export function AppProvider({ services, children }: AppProviderProps): ReactElement {
  const [value] = useState(() => {
    const store = createStore(services.storage);
    return { services, store, actions: createEndpointActions(store, services) };
  });

  useEffect(() => {
    void value.store.load();
    // An export file remains if the app was terminated while the share sheet was open.
    void deleteExportFiles(value.services.files);
  }, [value]);

  return <AppContext value={value}>{children}</AppContext>;
}

/** The value never changes, so this hook never causes a render. */
export function useAppContext(): AppContextValue {
  const value = useContext(AppContext);
  if (value === undefined) throw new Error('useAppContext requires an AppProvider ancestor.');
  return value;
}

/** Renders again when the selected value changes. `select` must not create a new object. */
export function useStoreValue<T>(select: (snapshot: StoreSnapshot) => T): T {
  const { store } = useAppContext();
  return useSyncExternalStore(store.subscribe, () => select(store.getSnapshot()));
}

export function useEndpoints(): readonly Endpoint[] {
  return useStoreValue(({ endpoints }) => endpoints);
}

/** For screens that stay mounted behind others: their update never delays the one in front. */
export function useDeferredEndpoints(): readonly Endpoint[] {
  return useDeferredValue(useEndpoints());
}

export function useEndpoint(id: string | undefined): Endpoint | undefined {
  return useStoreValue(({ endpoints }) => endpoints.find((endpoint) => endpoint.id === id));
}

export function useUsagePercent(): number {
  return useStoreValue(({ endpointsByteCount }) => getUsagePercent(endpointsByteCount));
}
