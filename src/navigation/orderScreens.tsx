import { useActionableOrderCount } from '../hooks/useOrders';
import { DeliverySetupScreen } from '../screens/order/DeliverySetupScreen';
import { InspectionScreen } from '../screens/order/InspectionScreen';
import { OrderDetailScreen } from '../screens/order/OrderDetailScreen';
import { OrderReviewScreen } from '../screens/order/OrderReviewScreen';
import { OrdersScreen } from '../screens/order/OrdersScreen';
import { RegistrationDocumentsScreen } from '../screens/order/RegistrationDocumentsScreen';
import { SignatureScreen } from '../screens/order/SignatureScreen';
import type { AreaDefinition, TabDefinition } from './areaDefinition';

export type OrderRoutes = {
  OrderReview: { quoteId: string };
  Signature: { orderId: string };
  /** The payment sheet is open while `paymentKind` is set. */
  OrderDetail: { orderId: string; paymentKind?: 'deposit' | 'balance' };
  DeliverySetup: { orderId: string };
  RegistrationDocuments: { orderId: string };
  Inspection: { orderId: string };
};

export const orderArea: AreaDefinition<OrderRoutes> = {
  screens: {
    OrderReview: OrderReviewScreen,
    Signature: SignatureScreen,
    OrderDetail: OrderDetailScreen,
    DeliverySetup: DeliverySetupScreen,
    RegistrationDocuments: RegistrationDocumentsScreen,
    Inspection: InspectionScreen,
  },
  // The back gesture would capture a stroke drawn from left to right.
  screenOptions: { Signature: { gestureEnabled: false } },
  links: {
    OrderDetail: {
      path: 'orders/:orderId',
      // A link must not start a payment.
      parse: { paymentKind: () => undefined },
    },
  },
};

export const ordersTab: TabDefinition = {
  component: OrdersScreen,
  useBadgeCount: useActionableOrderCount,
};
