import type { Area } from '../types';

export const reconciliationArea: Area = {
  routes: [],
  menuEntries: [],
};
