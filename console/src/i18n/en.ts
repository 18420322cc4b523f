import { en as catalogue } from '../areas/catalogue/en';
import { en as documents } from '../areas/documents/en';
import { en as orders } from '../areas/orders/en';
import { en as pricing } from '../areas/pricing/en';
import { en as reconciliation } from '../areas/reconciliation/en';
import { en as settings } from '../areas/settings/en';
import { en as shop } from '../areas/shop/en';
import { en as stores } from '../areas/stores/en';
import { en as workQueue } from '../areas/work-queue/en';
import { en as common } from './common/en';

export const en = {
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
