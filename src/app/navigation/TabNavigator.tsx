import {
  type BottomTabBarProps,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import type { TabParams } from '../../shared/navigation/routes';
import { TabBar } from './TabBar';
import { CareStack, GardenStack, IdentifyStack, LearnStack } from './tabStacks';

const Tabs = createBottomTabNavigator<TabParams>();

function renderTabBar(props: BottomTabBarProps): ReactElement {
  return <TabBar {...props} />;
}

export function TabNavigator(): ReactElement {
  return (
    <Tabs.Navigator
      initialRouteName="GardenTab"
      backBehavior="initialRoute"
      tabBar={renderTabBar}
      screenOptions={{ headerShown: false }}
    >
      <Tabs.Screen name="IdentifyTab" component={IdentifyStack} />
      <Tabs.Screen name="GardenTab" component={GardenStack} />
      <Tabs.Screen name="CareTab" component={CareStack} />
      <Tabs.Screen name="LearnTab" component={LearnStack} />
    </Tabs.Navigator>
  );
}
