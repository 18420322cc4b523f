import type { Area } from '../types';

export const workQueueArea: Area = {
  routes: [],
  menuEntries: [],
};
