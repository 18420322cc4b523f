import { ShoppingOutlined, TagsOutlined } from '@ant-design/icons';

import type { Area } from '../types';
import { ProductsPage } from './ProductsPage';
import { ShopOrderPage } from './ShopOrderPage';
import { ShopOrdersPage } from './ShopOrdersPage';

export const shopArea: Area = {
  routes: [
    { path: '/shop-orders', element: <ShopOrdersPage /> },
    { path: '/shop-orders/:id', element: <ShopOrderPage /> },
    { path: '/products', element: <ProductsPage /> },
  ],
  menuEntries: [
    {
      group: 'shop',
      path: '/shop-orders',
      labelKey: 'shop.orders.title',
      icon: <ShoppingOutlined />,
    },
    {
      group: 'shop',
      path: '/products',
      labelKey: 'shop.products.title',
      icon: <TagsOutlined />,
    },
  ],
};
