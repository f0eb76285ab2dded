import sql, { type Sql } from 'sql-template-tag';

import type { IsoDate } from '@/core/calendar/korea-date';
import { buildFestivalStatusCondition } from '@/core/catalog/place-filter';
import { joinWithAnd, joinWithOr } from '@/core/database/sql-conditions';
import type { QueryVariant } from '@/core/search/query-variants';

import { buildLabelCondition, buildNameConditions } from './match-conditions';

/** A place gets the first of these that applies, or none for a match inside a word. */
const MATCH_POINTS = {
  wholeName: 55,
  wholePhoneticName: 31,
  phraseAsWholeWords: 30,
  termsAsWholeWords: 27,
  phraseAtWordStart: 22,
  termsAtWordStart: 20,
};

/** A place gets each of these that applies. */
const EXTRA_POINTS = {
  perImportanceLevel: 15,
  labels: 9,
  nameStart: 4,
  festival: -7,
  nestedItem: -8,
  endedFestival: -9,
  phoneticMatch: -20,
};

function buildTermsCondition(variant: QueryVariant, position: 'wholeWords' | 'wordStart'): Sql {
  return joinWithAnd(
    variant.terms.map((term) =>
      joinWithOr([buildLabelCondition(term), buildNameConditions(term, variant)[position]]),
    ),
  );
}

/** SQL expression over `entry` and `places` for a place that matches `variant`. Higher is better. */
export function buildMatchScore(variant: QueryVariant, today: IsoDate): Sql {
  const phrase = buildNameConditions(variant.phrase, variant);
  const isPhonetic = variant.terms.some(({ form }) => form === 'phonetic');
  const isOnlyLabels = variant.terms.every(({ labels }) => labels.length > 0);
  const hasAllLabels = joinWithAnd(
    variant.terms.filter(({ labels }) => labels.length > 0).map(buildLabelCondition),
  );

  return sql`
    CASE
      WHEN ${phrase.wholeName} THEN ${isPhonetic ? MATCH_POINTS.wholePhoneticName : MATCH_POINTS.wholeName}
      WHEN ${phrase.wholeWords} THEN ${MATCH_POINTS.phraseAsWholeWords}
      WHEN ${buildTermsCondition(variant, 'wholeWords')} THEN ${MATCH_POINTS.termsAsWholeWords}
      WHEN ${phrase.wordStart} THEN ${MATCH_POINTS.phraseAtWordStart}
      WHEN ${buildTermsCondition(variant, 'wordStart')} THEN ${MATCH_POINTS.termsAtWordStart}
      ELSE 0
    END
    + (places.importance - 1) * ${EXTRA_POINTS.perImportanceLevel}
    + iif(${hasAllLabels}, ${EXTRA_POINTS.labels}, 0)
    + iif(${isOnlyLabels ? sql`FALSE` : phrase.nameStart}, ${EXTRA_POINTS.nameStart}, 0)
    + iif(places.kind = 'festival', ${EXTRA_POINTS.festival}, 0)
    + iif(places.parent_id IS NULL, 0, ${EXTRA_POINTS.nestedItem})
    + iif(${buildFestivalStatusCondition('ended', today)} AND NOT ${phrase.wholeName},
        ${EXTRA_POINTS.endedFestival}, 0)
    + ${isPhonetic ? EXTRA_POINTS.phoneticMatch : 0}`;
}
