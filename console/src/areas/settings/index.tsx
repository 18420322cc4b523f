import type { Area } from '../types';

export const settingsArea: Area = {
  routes: [],
  menuEntries: [],
};
