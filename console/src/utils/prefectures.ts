import { getPrefectureName, PREFECTURES } from '../../../src/utils/prefectures';
import { getLanguage } from './format';

export function listPrefectureOptions(): { value: string; label: string }[] {
  return PREFECTURES.map(value => ({
    value,
    label: getPrefectureName(value, getLanguage()),
  }));
}
