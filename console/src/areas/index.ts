import { catalogueArea } from './catalogue';
import { ordersArea } from './orders';
import { pricingArea } from './pricing';
import { reconciliationArea } from './reconciliation';
import { settingsArea } from './settings';
import { shopArea } from './shop';
import { storesArea } from './stores';
import type { Area } from './types';
import { workQueueArea } from './work-queue';

/** In menu order. */
export const AREAS: Area[] = [
  workQueueArea,
  ordersArea,
  reconciliationArea,
  catalogueArea,
  pricingArea,
  storesArea,
  shopArea,
  settingsArea,
];
