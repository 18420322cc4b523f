import type { AreaDefinition, TabDefinition } from './areaDefinition';

export type ShopRoutes = {
  ProductDetail: { productId: string };
  Cart: undefined;
  ShopOrders: undefined;
};

export const shopArea: AreaDefinition<ShopRoutes> = {
  screens: {},
};

export const shopTab: TabDefinition = { component: () => null };
