import type { FestivalDates } from '@/core/calendar/festival-status';
import type { Weekday } from '@/core/calendar/korea-date';
import type { HistoryCalendar, HistoryDataset, LunarDate } from '@/core/catalog/history-event-attributes';
import type {
  Category,
  Designation,
  Era,
  Importance,
  PetPolicy,
  PlaceKind,
  PlaceType,
  Publisher,
} from '@/core/catalog/place-attributes';
import type { SubwayLineRecord, SubwayNames } from '@/core/catalog/subway-stations';
import type { Region } from '@/core/geo/regions';
import type { Language } from '@/core/i18n/languages';
import type { BaseMapShape } from '@/core/map/base-map';

export type PlaceText = {
  name?: string;
  address?: string;
  /** Our text when `publishers` includes `dapsa`, otherwise a publisher's. */
  description?: string;
  /** A publisher's longer text, offered after ours. */
  publisherDescription?: string;
};

/** Practical facts in Korean, as published. */
export type VisitorInformation = {
  hours?: string;
  closingDays?: string;
  fee?: string;
  parking?: string;
  phone?: string;
};

export type CatalogPlace = {
  id: string;
  /** Ids of the source rows that were merged into this place. */
  mergedIds: string[];
  parentId?: string;
  kind: PlaceKind;
  category: Category;
  placeType: PlaceType;
  lat: number;
  lng: number;
  region: Region;
  districtId?: string;
  importance: Importance;
  /** Orders places of equal importance; higher is better known. */
  popularity: number;
  designation?: Designation;
  era?: Era;
  worldHeritageId?: number;
  isTop100: boolean;
  petPolicy: PetPolicy;
  /** In Korean, one condition a line. */
  petConditions?: string;
  festivalDates?: FestivalDates;
  visitorInformation: VisitorInformation;
  /** Empty unless the source states a clear weekly closing day. */
  closedWeekdays: Weekday[];
  imageUrl?: string;
  website?: string;
  updatedAt: number;
  publishers: Publisher[];
  texts: Partial<Record<Language, PlaceText>>;
  /** Other names that search matches, such as Hanja and the names of merged rows. */
  aliases: string[];
};

/** A city, a county, or a district of a metropolitan city. */
export type CatalogDistrict = {
  id: string;
  region: Region;
  lat: number;
  lng: number;
  names: Record<Language, string>;
};

export type WorldHeritageProperty = { id: number; names: Record<Language, string> };

export type CatalogHistoryEvent = {
  id: string;
  year: number;
  month: number;
  day: number;
  calendar: HistoryCalendar;
  lunarDate?: LunarDate;
  placeIds: string[];
  source: { dataset: HistoryDataset; reference: string };
  texts: Record<Language, { title: string; summary: string }>;
};

export type CatalogStation = { lat: number; lng: number; names: SubwayNames; lines: SubwayLineRecord[] };

export type CatalogBaseMap = { shapes: BaseMapShape[]; stations: CatalogStation[] };

/** Everything that one catalog holds. */
export type CatalogContent = {
  contentVersion: number;
  places: CatalogPlace[];
  districts: CatalogDistrict[];
  worldHeritageProperties: WorldHeritageProperty[];
  /** Within one day, the most notable event comes first. */
  historyEvents: CatalogHistoryEvent[];
  baseMap?: CatalogBaseMap;
};
