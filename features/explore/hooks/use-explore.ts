import { useState } from 'react';

import { useKoreaToday } from '@/services/clock/use-korea-today';

import { useExploreResults, type ExploreResults } from './use-explore-results';
import { useOrigin, type Origin } from './use-origin';
import type { ExploreCriteria } from '../utils/read-explore-page';

const DEFAULT_CRITERIA: ExploreCriteria = {
  query: '',
  categories: [],
  isPetFriendly: false,
  isMustSee: false,
  isWorldHeritage: false,
};

export type ExploreState = Readonly<{
  criteria: ExploreCriteria;
  isSearching: boolean;
  origin: Origin;
  results: ExploreResults;
  isOriginSheetOpen: boolean;
  updateCriteria: (changes: Partial<ExploreCriteria>) => void;
  resetCriteria: () => void;
  openOriginSheet: () => void;
  closeOriginSheet: () => void;
}>;

export function useExplore(): ExploreState {
  const [criteria, setCriteria] = useState(DEFAULT_CRITERIA);
  const [isOriginSheetOpen, setIsOriginSheetOpen] = useState(false);
  const origin = useOrigin();
  const results = useExploreResults({ ...criteria, origin: origin.coordinates, today: useKoreaToday() });

  function updateCriteria(changes: Partial<ExploreCriteria>): void {
    setCriteria((previousCriteria) => ({ ...previousCriteria, ...changes }));
    // The list starts again in any case, so it starts from the latest fix.
    origin.refresh();
  }

  return {
    criteria,
    isSearching: criteria.query.trim() !== '',
    origin,
    results,
    isOriginSheetOpen,
    updateCriteria,
    resetCriteria: () => updateCriteria(DEFAULT_CRITERIA),
    openOriginSheet: () => setIsOriginSheetOpen(true),
    closeOriginSheet: () => setIsOriginSheetOpen(false),
  };
}
