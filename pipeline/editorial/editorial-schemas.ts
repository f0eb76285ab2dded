import { z } from 'zod';

import { WEEKDAYS } from '@/core/calendar/korea-date';
import { HISTORY_DATASETS } from '@/core/catalog/history-event-attributes';
import {
  CATEGORIES,
  DESIGNATIONS,
  ERAS,
  isPlaceId,
  PET_POLICIES,
  PLACE_TYPES,
} from '@/core/catalog/place-attributes';
import { KOREA_BOUNDS } from '@/core/geo/coordinates';
import { REGIONS } from '@/core/geo/regions';
import { LANGUAGES, type Language } from '@/core/i18n/languages';
import { findForeignScript, isWrittenIn } from '@/pipeline/languages/scripts';

/** Traditional Chinese is converted from Simplified at build time. */
export type WrittenLanguage = Exclude<Language, 'zh-Hant'>;

export const WRITTEN_LANGUAGES = LANGUAGES.filter((language) => language !== 'zh-Hant');

function createNameSchema(language: Language): z.ZodString {
  return z
    .string()
    .trim()
    .min(1)
    .superRefine((text, context) => {
      const script = findForeignScript(text, language);
      if (script) context.addIssue(`wrong script: ${script} characters in ${language} text`);
    });
}

function createProseSchema(language: Language): z.ZodString {
  return createNameSchema(language).refine(
    (text) => isWrittenIn(text, language),
    `wrong script: the text is not written in ${language}`,
  );
}

function createTextsSchema<Text>(
  createSchema: (language: Language) => z.ZodType<Text>,
): z.ZodType<Record<WrittenLanguage, Text>> {
  const shape = Object.fromEntries(WRITTEN_LANGUAGES.map((language) => [language, createSchema(language)]));
  return z.strictObject(shape as Record<WrittenLanguage, z.ZodType<Text>>);
}

const placeIdSchema = z.string().refine(isPlaceId, 'expected a place id such as tour-126508');

const entrySchema = z.strictObject({
  id: placeIdSchema,
  region: z.enum(REGIONS),
  lat: z.number().min(KOREA_BOUNDS.south).max(KOREA_BOUNDS.north),
  lng: z.number().min(KOREA_BOUNDS.west).max(KOREA_BOUNDS.east),
  address: createProseSchema('ko'),
  importance: z.literal([1, 2, 3]),
  petPolicy: z.enum(PET_POLICIES).optional(),
  texts: createTextsSchema((language) =>
    z.strictObject({ name: createNameSchema(language), description: createProseSchema(language) }),
  ),
});

export const editorialPlaceSchema = entrySchema.extend({
  category: z.enum(CATEGORIES).exclude(['festival']),
  placeType: z.enum(PLACE_TYPES).exclude(['festival', 'artifact']),
  designation: z.enum(DESIGNATIONS).optional(),
  era: z.enum(ERAS).optional(),
  worldHeritageId: z.int().positive().optional(),
  isTop100: z.boolean().optional(),
  closedWeekdays: z.array(z.enum(WEEKDAYS)).optional(),
});

export const editorialFestivalSchema = entrySchema
  .extend({ startDate: z.iso.date(), endDate: z.iso.date() })
  .refine(({ startDate, endDate }) => startDate <= endDate, 'endDate is before startDate');

export const historyEventSchema = z.strictObject({
  id: z.string().regex(/^[a-z\d]+(?:-[a-z\d]+)+$/),
  year: z.int().positive(),
  calendar: z.enum(['gregorian', 'lunar']),
  lunarDate: z
    .strictObject({
      year: z.int().positive(),
      month: z.int().min(1).max(12),
      day: z.int().min(1).max(30),
      isLeapMonth: z.boolean().default(false),
    })
    .optional(),
  isDesignation: z.boolean().optional(),
  placeIds: z
    .array(placeIdSchema)
    .min(1)
    .refine((placeIds) => new Set(placeIds).size === placeIds.length, 'repeated place id'),
  source: z.strictObject({
    dataset: z.enum(HISTORY_DATASETS),
    reference: z.string().trim().min(1),
  }),
  texts: createTextsSchema((language) =>
    z.strictObject({ title: createNameSchema(language), summary: createProseSchema(language) }),
  ),
});

export const worldHeritageSchema = z.strictObject({
  id: z.int().positive(),
  names: createTextsSchema(createNameSchema),
});

type FromFile<Schema extends z.ZodType> = z.infer<Schema> & { filePath: string };

export type EditorialPlace = FromFile<typeof editorialPlaceSchema>;
export type EditorialFestival = FromFile<typeof editorialFestivalSchema>;
export type EditorialEvent = FromFile<typeof historyEventSchema> & { month: number; day: number };

export type EditorialContent = Readonly<{
  places: readonly EditorialPlace[];
  festivals: readonly EditorialFestival[];
  events: readonly EditorialEvent[];
  worldHeritageProperties: readonly z.infer<typeof worldHeritageSchema>[];
}>;
