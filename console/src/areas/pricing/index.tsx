import type { Area } from '../types';

export const pricingArea: Area = {
  routes: [],
  menuEntries: [],
};
