import type { PathConfigMap } from '@react-navigation/native';
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ComponentType, PropsWithChildren } from 'react';

/** What one area of the app contributes to the root stack. */
export interface AreaDefinition<Routes extends object> {
  /** Each component takes `ScreenProps<Name>`; typing that here would make the route types circular. */
  screens: { [Name in keyof Routes]: ComponentType<never> };
  screenOptions?: { [Name in keyof Routes]?: NativeStackNavigationOptions };
  /** Deep link paths. A screen without one cannot be opened by a link. */
  links?: PathConfigMap<Routes>;
  /** Wraps every screen, inside the session, query and navigation providers. */
  Provider?: ComponentType<PropsWithChildren>;
  /** Stays mounted for the app's lifetime, for subscriptions and rechecks. */
  Background?: ComponentType;
}

export interface TabDefinition {
  component: ComponentType;
  /** The tab shows a badge while this is above zero. */
  useBadgeCount?: () => number;
}
