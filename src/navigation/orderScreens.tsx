import type { AreaDefinition, TabDefinition } from './areaDefinition';

export type OrderRoutes = {
  OrderReview: { quoteId: string };
  Signature: { orderId: string };
  OrderDetail: { orderId: string };
  DeliverySetup: { orderId: string };
};

export const orderArea: AreaDefinition<OrderRoutes> = {
  screens: {},
};

export const ordersTab: TabDefinition = { component: () => null };
