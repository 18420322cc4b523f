import type { LinkingOptions } from '@react-navigation/native';

import { areas } from './areas';
import type { RootRoutes } from './types';

/** HTTPS app links are on the server's origin, which also serves their web pages. */
export function createLinking(apiBaseUrl: string): LinkingOptions<RootRoutes> {
  return {
    prefixes: ['ruri://', apiBaseUrl],
    config: {
      // A linked screen opens above the tabs, so Back has somewhere to go.
      initialRouteName: 'Tabs',
      screens: Object.assign(
        {
          Tabs: {
            screens: {
              Showroom: '',
              Quotes: 'quotes',
              Orders: 'orders',
              Shop: 'shop',
              MyPage: 'my-page',
            },
          },
        },
        ...areas.map(area => area.links),
      ),
    },
  };
}
