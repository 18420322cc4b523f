import {
  createNavigationContainerRef,
  StackActions,
  useNavigation,
} from '@react-navigation/native';

import type { RootNavigation, RootRoutes, TabRoutes } from './types';

export const navigationRef = createNavigationContainerRef<RootRoutes>();

/** Typed navigation for any component. A tab's actions bubble up to the root stack. */
export function useAppNavigation(): RootNavigation {
  return useNavigation() as unknown as RootNavigation;
}

/** Closes every stacked screen and shows the tab. */
export function openTab(tabName: keyof TabRoutes): void {
  navigationRef.dispatch(StackActions.popTo('Tabs', { screen: tabName }));
}
