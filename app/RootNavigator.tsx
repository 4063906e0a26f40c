import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { Icon, type IconName } from '@/components/Icon';
import { TabBar } from '@/components/TabBar';
import { navigationTheme } from '@/constants/theme';

import type { StackParamList, TabParamList } from './routes';
import { CardDetailScreen } from './stack/CardDetailScreen';
import { CardEditorScreen } from './stack/CardEditorScreen';
import { ExportScreen } from './stack/ExportScreen';
import { MatrixScreen } from './stack/MatrixScreen';
import { ScoringHelpScreen } from './stack/ScoringHelpScreen';
import { CardListScreen } from './tabs/CardListScreen';
import { DashboardScreen } from './tabs/DashboardScreen';
import { SettingsScreen } from './tabs/SettingsScreen';

const Stack = createNativeStackNavigator<StackParamList>();
const Tab = createBottomTabNavigator<TabParamList>();

function createTabOptions(icon: IconName): BottomTabNavigationOptions {
  return { tabBarIcon: ({ color, size }) => <Icon name={icon} color={color} size={size} /> };
}

function TabNavigator(): ReactElement {
  return (
    <Tab.Navigator tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Dashboard" component={DashboardScreen} options={createTabOptions('home')} />
      <Tab.Screen name="Cards" component={CardListScreen} options={createTabOptions('layers')} />
      <Tab.Screen
        name="Settings"
        component={SettingsScreen}
        options={createTabOptions('settings')}
      />
    </Tab.Navigator>
  );
}

export function RootNavigator(): ReactElement {
  return (
    <NavigationContainer theme={navigationTheme}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="CardDetail" component={CardDetailScreen} />
        <Stack.Screen name="CardEditor" component={CardEditorScreen} />
        <Stack.Screen name="Matrix" component={MatrixScreen} />
        <Stack.Screen name="Export" component={ExportScreen} />
        <Stack.Screen name="ScoringHelp" component={ScoringHelpScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
