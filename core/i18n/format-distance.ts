import type { TFunction } from 'i18next';

/** Whole metres below 1 km, and kilometres with one decimal from there. */
export function formatDistance(t: TFunction, distanceM: number): string {
  const roundedM = Math.round(distanceM);
  if (roundedM < 1000) return t('common.distance.meters', { value: roundedM });
  return t('common.distance.kilometers', {
    value: distanceM / 1000,
    formatParams: { value: { minimumFractionDigits: 1, maximumFractionDigits: 1 } },
  });
}
