import type { TFunction } from 'i18next';

import { parseIsoDate } from '@/core/calendar/korea-date';
import { getLeapYearDate } from '@/core/calendar/month-day';
import type { HistoryDataset } from '@/core/catalog/history-event-attributes';
import { parseWebsiteLink } from '@/features/place/utils/contact-links';

import { formatMonthDay } from './format-history-date';

/** `url` is null for a dataset without public pages. */
type DateSource = Readonly<{ label: string; url: string | null }>;

function buildWikiUrl(host: string, pageTitle: string): string {
  return `https://${host}/wiki/${encodeURIComponent(pageTitle)}`;
}

/** Names the source in which the date of an event was read. `reference` identifies a record of `dataset`. */
export function describeSource(t: TFunction, dataset: HistoryDataset, reference: string): DateSource {
  switch (dataset) {
    case 'annals':
      return {
        label: t('history.source.annals'),
        url: `https://sillok.history.go.kr/id/${encodeURIComponent(reference)}`,
      };
    case 'kowiki-article':
      return { label: t('history.source.koreanWikipedia'), url: buildWikiUrl('ko.wikipedia.org', reference) };
    case 'kowiki-day-page':
      return describeSource(t, 'kowiki-article', formatMonthDay(reference, 'ko'));
    case 'enwiki-day-page': {
      const pageTitle = parseIsoDate(getLeapYearDate(reference)).locale('en').format('MMMM D');
      return {
        label: t('history.source.englishWikipedia'),
        url: buildWikiUrl('en.wikipedia.org', pageTitle),
      };
    }
    case 'wikidata':
      return { label: t('history.source.wikidata'), url: buildWikiUrl('www.wikidata.org', reference) };
    case 'khs':
      return { label: t('place.credit.publisher.khs'), url: null };
    case 'tourapi':
      return { label: t('place.credit.publisher.kto'), url: null };
    case 'web':
      return parseWebsiteLink(reference) ?? { label: reference, url: null };
  }
}
