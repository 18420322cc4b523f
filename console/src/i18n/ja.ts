import { ja as catalogue } from '../areas/catalogue/ja';
import { ja as documents } from '../areas/documents/ja';
import { ja as orders } from '../areas/orders/ja';
import { ja as pricing } from '../areas/pricing/ja';
import { ja as reconciliation } from '../areas/reconciliation/ja';
import { ja as settings } from '../areas/settings/ja';
import { ja as shop } from '../areas/shop/ja';
import { ja as stores } from '../areas/stores/ja';
import { ja as workQueue } from '../areas/work-queue/ja';
import { ja as common } from './common/ja';

export const ja = {
  common,
  workQueue,
  orders,
  documents,
  reconciliation,
  catalogue,
  pricing,
  stores,
  shop,
  settings,
};
