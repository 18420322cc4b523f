import { formatYen } from '../../utils/format';

export function formatRate(basisPoints?: number): string {
  return basisPoints === undefined ? '—' : `${(basisPoints / 100).toFixed(2)}%`;
}

export function formatDifference(differenceJpy: number): string {
  return `${differenceJpy > 0 ? '+' : ''}${formatYen(differenceJpy)}`;
}
