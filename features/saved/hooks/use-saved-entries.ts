import type { UseQueryResult } from '@tanstack/react-query';

import type { SavedEntries, SavedEntry } from '@/features/saved/utils/saved-entries';
import { loadFavoriteEntries } from '@/features/saved/utils/saved-favorites';
import { loadVisitEntries, type VisitEntry } from '@/features/saved/utils/saved-visits';

import { useSavedQuery } from './use-saved-query';

export function useFavoriteEntries(): UseQueryResult<SavedEntries<SavedEntry>> {
  return useSavedQuery(['favorite-entries'], loadFavoriteEntries);
}

export function useVisitEntries(): UseQueryResult<SavedEntries<VisitEntry>> {
  return useSavedQuery(['visit-entries'], loadVisitEntries);
}
