import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';

import { TabBar } from './TabBar';
import { tabs } from './tabDefinitions';

const BottomTabs = createBottomTabNavigator();

export function Tabs(): ReactNode {
  return (
    <BottomTabs.Navigator
      tabBar={props => <TabBar {...props} />}
      screenOptions={{ headerShown: false }}
    >
      {tabs.map(({ name, component }) => (
        <BottomTabs.Screen key={name} name={name} component={component} />
      ))}
    </BottomTabs.Navigator>
  );
}
