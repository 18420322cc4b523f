import type { Order } from '../../hooks/useOrders';
import type { Schemas } from '../../services/api';
import type { IconName } from '../ui';

export type InspectionItem = Schemas['InspectionItem'];

export type InspectionStatus =
  'upcoming' | 'open' | 'passed' | 'reported' | 'resolved' | 'unavailable';

export const INSPECTION_ICONS: Record<InspectionItem, IconName> = {
  paint: 'color-palette-outline',
  glass: 'tablet-landscape-outline',
  wheels: 'disc-outline',
  interior: 'speedometer-outline',
  accessories: 'cube-outline',
  keys: 'key-outline',
  documents: 'document-text-outline',
};

export const INSPECTION_ITEMS = Object.keys(
  INSPECTION_ICONS,
) as InspectionItem[];

export const OUTCOME_TONES = {
  passed: 'success',
  defect: 'warning',
  resolved: 'success',
} as const;

export function getInspectionStatus({
  canInspect,
  inspectionResults,
  status,
}: Order): InspectionStatus {
  if (canInspect) {
    return 'open';
  }
  if (inspectionResults.length === 0) {
    return status === 'delivery_scheduled' ? 'upcoming' : 'unavailable';
  }
  const defects = inspectionResults.filter(result => result.hasDefect);
  if (defects.length === 0) {
    return 'passed';
  }
  return defects.every(defect => defect.resolvedAt) ? 'resolved' : 'reported';
}
