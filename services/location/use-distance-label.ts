import { useTranslation } from 'react-i18next';

import { getDistanceM, type Coordinates } from '@/core/geo/coordinates';
import { formatDistance } from '@/core/i18n/format-distance';

import { useLocationState } from './use-location-state';

/** The formatted distance to `destination`, or null without a fix. A fix re-renders only when the text changes. */
export function useDistanceLabel(destination: Coordinates): string | null {
  const { t } = useTranslation();
  return useLocationState(({ fix }) => fix && formatDistance(t, getDistanceM(fix, destination)));
}
