import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ComponentType, ReactNode } from 'react';

import { areas } from './areas';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator();

const DEFAULT_SCREEN_OPTIONS: NativeStackNavigationOptions = {
  headerShown: false,
  // iOS 26 starts the back swipe anywhere on a screen, which would take drags from the 3D view, maps and videos.
  fullScreenGestureEnabled: false,
};

const screens: Record<string, ComponentType> = Object.assign(
  { Tabs },
  ...areas.map(area => area.screens),
);

const screenOptions: Record<string, NativeStackNavigationOptions> =
  Object.assign({}, ...areas.map(area => area.screenOptions));

/** Screens draw their own header. None uses a native modal, which would cover sheets and toasts on iOS. */
export function RootStack(): ReactNode {
  return (
    <Stack.Navigator screenOptions={DEFAULT_SCREEN_OPTIONS}>
      {Object.entries(screens).map(([name, component]) => (
        <Stack.Screen
          key={name}
          name={name}
          component={component}
          options={screenOptions[name]}
        />
      ))}
    </Stack.Navigator>
  );
}
