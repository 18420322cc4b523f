import type { AreaDefinition, TabDefinition } from './areaDefinition';

export type ShowroomRoutes = { ModelDetail: { modelId: string } };

export const showroomArea: AreaDefinition<ShowroomRoutes> = {
  screens: {},
};

export const showroomTab: TabDefinition = { component: () => null };
