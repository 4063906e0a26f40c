import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { TextFieldName } from '@/domain/endpointForm';
import type { EndpointFilter } from '@/domain/queries';

// Parameters hold ids and filters, never records. React Navigation requires type aliases here.
export type TabParamList = {
  Dashboard: undefined;
  /** Each new `filter` object replaces the list's search and filters. */
  Cards: { filter: Partial<EndpointFilter> } | undefined;
  Settings: undefined;
};

export type StackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  CardDetail: { id: string };
  /** Without `id`, the editor creates a card. */
  CardEditor: { id: string; focusField?: TextFieldName } | undefined;
  Matrix: undefined;
  Export: undefined;
  ScoringHelp: undefined;
};

export type StackScreenProps<Name extends keyof StackParamList> = NativeStackScreenProps<
  StackParamList,
  Name
>;

export type TabScreenProps<Name extends keyof TabParamList> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, Name>,
  NativeStackScreenProps<StackParamList>
>;

// Types `useNavigation`, in the form that React Navigation documents.
declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackParamList {}
  }
}
