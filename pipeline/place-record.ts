import type { Weekday } from '@/core/calendar/korea-date';
import type {
  Category,
  Designation,
  Era,
  Importance,
  PetPolicy,
  PlaceType,
  Publisher,
} from '@/core/catalog/place-attributes';
import type { Coordinates } from '@/core/geo/coordinates';
import type { Region } from '@/core/geo/regions';

import type { CatalogPlace, VisitorInformation } from './catalog-content';
import type { ParsedAddress } from './fields/parse-address';
import type { DateRange } from './fields/parse-date';
import type { ParsedTitle } from './fields/parse-title';

/** Ordered from the most trusted source to the least. The ids of a source's rows begin with its key. */
export const PUBLISHER_BY_SOURCE = {
  editorial: 'dapsa',
  tour: 'kto',
  khs: 'khs',
  museum: 'local-government',
  local: 'local-government',
  festival: 'local-government',
  pet: 'kcisa',
  datalab: 'kto',
} as const satisfies Record<string, Publisher>;

type SourceName = keyof typeof PUBLISHER_BY_SOURCE;

export type PlaceTexts = CatalogPlace['texts'];

export type PetRules = Readonly<{ policy: PetPolicy; conditions?: string }>;

/** What an editor has decided, and no stage may override. */
export type EditorialFacts = Readonly<{
  region: Region;
  category: Category;
  placeType: PlaceType;
  importance: Importance;
  isTop100?: boolean;
  closedWeekdays?: Weekday[];
}>;

/** One row of any source, or one editorial file. Its text fields are Korean. */
export type SourceRecord = ParsedTitle & {
  source: SourceName;
  /** Absent when the publisher assigns none. */
  id?: string;
  address: string;
  coordinates?: Coordinates;
  description?: string;
  translations?: PlaceTexts;
  /** What the publisher's own classification suggests. */
  typeHint?: PlaceType;
  categoryHint?: Category;
  /** The publisher files the row under libraries, halls, schools or the like. */
  isFacility?: boolean;
  isIntangible?: boolean;
  designation?: Designation;
  era?: Era;
  worldHeritageId?: number;
  /** The title says that the place is World Heritage, without naming the property. */
  hasWorldHeritageTag?: boolean;
  petRules?: PetRules;
  festivalDates?: DateRange;
  venue?: string;
  visitorInformation?: VisitorInformation;
  imageUrl?: string;
  website?: string;
  updatedAt?: number;
  editorial?: EditorialFacts;
};

export type LocatedRecord = SourceRecord & ParsedAddress & { id: string; region: Region };

export type ClassifiedRecord = LocatedRecord & {
  placeType: PlaceType;
  latinName: string;
  /** Equal for names that differ only by a city prefix, spacing or a synonym. */
  nameKey: string;
};

/** One real place: the best value of each field, and the records that describe it, most trusted first. */
export type MergedPlace = ClassifiedRecord & {
  records: readonly ClassifiedRecord[];
  /** The tourism office's texts in other languages. */
  tourTranslations?: PlaceTexts;
  parentId?: string;
};

export type PositionedPlace = MergedPlace & { coordinates: Coordinates };

export type RankedPlace = PositionedPlace & Pick<CatalogPlace, 'importance' | 'popularity' | 'isTop100'>;

export type RejectionReason =
  | 'intangible'
  | 'invalid-dates'
  | 'invalid-id'
  | 'no-readable-name'
  | 'no-usable-coordinates'
  | 'not-a-sight'
  | 'object-without-public-holder'
  | 'unknown-region';

export type Rejection = Readonly<{ reason: RejectionReason; record: SourceRecord }>;

/** What a stage passes on, and the records that it leaves out. */
export type StageResult<Item> = { accepted: Item[]; rejections: Rejection[] };
