import type { AreaDefinition, TabDefinition } from './areaDefinition';

export type AccountRoutes = { Referrals: undefined };

export const accountArea: AreaDefinition<AccountRoutes> = {
  screens: {},
};

export const myPageTab: TabDefinition = { component: () => null };
