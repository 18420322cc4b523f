import type { Area } from '../types';

export const storesArea: Area = {
  routes: [],
  menuEntries: [],
};
