import type { Area } from '../types';

export const ordersArea: Area = {
  routes: [],
  menuEntries: [],
};
