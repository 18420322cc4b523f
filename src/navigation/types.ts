import type { NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

import type { AccountRoutes } from './accountScreens';
import type { AuthRoutes } from './authScreens';
import type { ConfiguratorRoutes } from './configuratorScreens';
import type { DocumentsRoutes } from './documentsScreens';
import type { OrderRoutes } from './orderScreens';
import type { PaymentRoutes } from './paymentScreens';
import type { QuoteRoutes } from './quoteScreens';
import type { ShopRoutes } from './shopScreens';
import type { ShowroomRoutes } from './showroomScreens';
import type { TestDriveRoutes } from './testDriveScreens';
import type { VideosRoutes } from './videosScreens';

export type TabRoutes = {
  Showroom: undefined;
  Quotes: undefined;
  Orders: undefined;
  Shop: undefined;
  MyPage: undefined;
};

export type RootRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
} & ShowroomRoutes &
  ConfiguratorRoutes &
  VideosRoutes &
  QuoteRoutes &
  OrderRoutes &
  PaymentRoutes &
  DocumentsRoutes &
  TestDriveRoutes &
  ShopRoutes &
  AccountRoutes &
  AuthRoutes;

export type RootNavigation = NativeStackNavigationProp<RootRoutes>;

export type ScreenProps<Name extends keyof RootRoutes> = NativeStackScreenProps<
  RootRoutes,
  Name
>;

/** A root stack route with its parameters, in a form that can be stored as JSON. */
export type Destination = {
  [Name in keyof RootRoutes]: undefined extends RootRoutes[Name]
    ? { name: Name; params?: RootRoutes[Name] }
    : { name: Name; params: RootRoutes[Name] };
}[keyof RootRoutes];
