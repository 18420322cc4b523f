import type { AreaDefinition } from './areaDefinition';

export type ConfiguratorRoutes = {
  Configurator: {
    modelId: string;
    gradeId?: string;
    bodyColourId?: string;
    interiorColourId?: string;
  };
};

export const configuratorArea: AreaDefinition<ConfiguratorRoutes> = {
  screens: {},
};
