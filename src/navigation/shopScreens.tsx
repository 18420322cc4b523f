import { CartProvider, useCartUnitCount } from '../context/CartContext';
import { CartScreen } from '../screens/shop/CartScreen';
import { CheckoutScreen } from '../screens/shop/CheckoutScreen';
import { ProductDetailScreen } from '../screens/shop/ProductDetailScreen';
import { ShopOrderDetailScreen } from '../screens/shop/ShopOrderDetailScreen';
import { ShopOrdersScreen } from '../screens/shop/ShopOrdersScreen';
import { ShopScreen } from '../screens/shop/ShopScreen';
import type { AreaDefinition, TabDefinition } from './areaDefinition';

export type ShopRoutes = {
  ProductDetail: { productId: string };
  Cart: undefined;
  Checkout: undefined;
  ShopOrders: undefined;
  /** The payment sheet is open while `isPaying` is true. */
  ShopOrderDetail: { shopOrderId: string; isPaying?: boolean };
};

export const shopArea: AreaDefinition<ShopRoutes> = {
  screens: {
    ProductDetail: ProductDetailScreen,
    Cart: CartScreen,
    Checkout: CheckoutScreen,
    ShopOrders: ShopOrdersScreen,
    ShopOrderDetail: ShopOrderDetailScreen,
  },
  links: {
    ProductDetail: 'products/:productId',
    Cart: 'cart',
    ShopOrders: 'shop-orders',
    ShopOrderDetail: {
      path: 'shop-orders/:shopOrderId',
      // A link must not start a payment.
      parse: { isPaying: () => false },
    },
  },
  Provider: CartProvider,
};

export const shopTab: TabDefinition = {
  component: ShopScreen,
  useBadgeCount: useCartUnitCount,
};
