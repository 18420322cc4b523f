import type { CarDesign } from '../types';
import { minamo } from './minamo/design';
import { nagi } from './nagi/design';
import { takane } from './takane/design';

export const CAR_DESIGNS: CarDesign[] = [nagi, minamo, takane];
