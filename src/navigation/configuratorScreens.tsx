import { ConfiguratorScreen } from '../screens/configurator/ConfiguratorScreen';
import type { AreaDefinition } from './areaDefinition';

export type ConfiguratorRoutes = {
  Configurator: {
    modelId: string;
    gradeId?: string;
    bodyColourId?: string;
    interiorColourId?: string;
    /** From a shared link or an earlier quote; passed on to the Detailed Quote. */
    accessoryIds?: string[];
  };
};

export const configuratorArea: AreaDefinition<ConfiguratorRoutes> = {
  screens: { Configurator: ConfiguratorScreen },
  links: {
    Configurator: {
      path: 'build',
      parse: { accessoryIds: (ids: string) => ids.split(',').filter(Boolean) },
    },
  },
};
