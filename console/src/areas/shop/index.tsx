import type { Area } from '../types';

export const shopArea: Area = {
  routes: [],
  menuEntries: [],
};
