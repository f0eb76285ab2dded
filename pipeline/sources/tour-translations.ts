import type { Coordinates } from '@/core/geo/coordinates';
import type { Language } from '@/core/i18n/languages';
import type { PlaceText } from '@/pipeline/catalog-content';
import { cleanTranslation } from '@/pipeline/fields/clean-translation';
import { parseCoordinates } from '@/pipeline/fields/parse-coordinates';
import { parseDateRange, type DateRange } from '@/pipeline/fields/parse-date';
import { parseTitle, removeEdition, splitForeignTitle } from '@/pipeline/fields/parse-title';
import { parseImageUrl } from '@/pipeline/fields/parse-url';
import { readJsonLines } from '@/pipeline/input/read-json';

export const TOUR_LANGUAGES = ['en', 'ja', 'zh-Hans', 'zh-Hant', 'es'] as const;

/** A row of a foreign-language TourAPI file, which shares no id with the Korean file. */
export type TourTranslation = Readonly<{
  language: Language;
  text: PlaceText;
  koreanName?: string;
  coordinates?: Coordinates;
  imageUrl?: string;
  festivalDates?: DateRange;
}>;

export function readTourTranslations(filePath: string, language: Language): TourTranslation[] {
  return readJsonLines(filePath, ['contentid', 'title']).map((row) => {
    const { foreignTitle, koreanTitle } = splitForeignTitle(
      row.eventstartdate ? removeEdition(row.title) : row.title,
    );
    return {
      language,
      text: cleanTranslation({ name: foreignTitle, address: row.addr1, description: row.overview }, language),
      koreanName: koreanTitle && parseTitle(koreanTitle).name,
      coordinates: parseCoordinates(row.mapy, row.mapx),
      imageUrl: parseImageUrl(row.firstimage),
      festivalDates: parseDateRange(row.eventstartdate, row.eventenddate),
    };
  });
}
