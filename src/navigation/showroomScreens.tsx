import { CompareScreen } from '../screens/showroom/CompareScreen';
import { ModelDetailScreen } from '../screens/showroom/ModelDetailScreen';
import { ShowroomScreen } from '../screens/showroom/ShowroomScreen';
import type { AreaDefinition, TabDefinition } from './areaDefinition';

export type ShowroomRoutes = {
  ModelDetail: { modelId: string };
  Compare: { gradeId?: string } | undefined;
};

export const showroomArea: AreaDefinition<ShowroomRoutes> = {
  screens: { ModelDetail: ModelDetailScreen, Compare: CompareScreen },
  links: { ModelDetail: 'models/:modelId', Compare: 'compare' },
};

export const showroomTab: TabDefinition = { component: ShowroomScreen };
