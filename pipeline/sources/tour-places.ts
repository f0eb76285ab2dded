import { cleanDescription, cleanLine, cleanText } from '@/pipeline/fields/clean-text';
import { parseCoordinates } from '@/pipeline/fields/parse-coordinates';
import { parseDateRange, parseTimestamp } from '@/pipeline/fields/parse-date';
import { parseTitle, removeEdition } from '@/pipeline/fields/parse-title';
import { parseImageUrl, parseWebsite } from '@/pipeline/fields/parse-url';
import { readJsonLines, type JsonRow } from '@/pipeline/input/read-json';
import type { PetRules, SourceRecord } from '@/pipeline/place-record';

import { readTourCategories } from './tour-categories';

const REQUIRED_FIELDS = ['contentid', 'title'] as const;
const WORLD_HERITAGE_TAG_PATTERN = /유네스코 세계(?:문화|자연)?유산/;

type TourLookups = Readonly<{
  categoryNames: Readonly<Record<string, string>>;
  petRulesByContentId: ReadonlyMap<string, PetRules>;
}>;

/** `detailIntro2` names the same fact differently for sights, cultural facilities and festivals. */
function convertTourRow(row: JsonRow<(typeof REQUIRED_FIELDS)[number]>): SourceRecord {
  const title = parseTitle(row.title);
  return {
    ...title,
    source: 'tour',
    id: `tour-${row.contentid.trim()}`,
    address: cleanLine(row.addr1),
    coordinates: parseCoordinates(row.mapy, row.mapx),
    description: cleanDescription(row.overview, title.name),
    visitorInformation: {
      hours: cleanText(row.usetime || row.usetimeculture || row.playtime),
      closingDays: cleanText(row.restdate || row.restdateculture),
      fee: cleanText(row.usefee || row.usetimefestival),
      parking: cleanText(row.parking || row.parkingculture),
      phone: cleanText(row.infocenter || row.infocenterculture || row.tel),
    },
    imageUrl: parseImageUrl(row.firstimage),
    website: parseWebsite(row.homepage),
    updatedAt: parseTimestamp(row.modifiedtime),
  };
}

export function readTourPlaces(filePath: string, lookups: TourLookups): SourceRecord[] {
  return readJsonLines(filePath, REQUIRED_FIELDS).map((row) => ({
    ...convertTourRow(row),
    ...readTourCategories(row, lookups.categoryNames),
    hasWorldHeritageTag: WORLD_HERITAGE_TAG_PATTERN.test(row.title),
    petRules: lookups.petRulesByContentId.get(row.contentid),
  }));
}

export function readTourFestivals(filePath: string, lookups: TourLookups): SourceRecord[] {
  return readJsonLines(filePath, REQUIRED_FIELDS).map((row) => {
    const record = convertTourRow(row);
    return {
      ...record,
      name: removeEdition(record.name),
      typeHint: 'festival',
      festivalDates: parseDateRange(row.eventstartdate, row.eventenddate),
      venue: cleanLine(row.eventplace),
      petRules: lookups.petRulesByContentId.get(row.contentid),
    };
  });
}
