import path from 'node:path';

import { z } from 'zod';

import { isPlaceId, PLACE_TYPES, type PlaceType } from '@/core/catalog/place-attributes';
import { REGIONS } from '@/core/geo/regions';
import { readYamlFile } from '@/pipeline/input/parse-document';

import type { District, Glossary, Replacements, Term } from './glossary';

const ROMANIZED_TERM_MARK = '~';

const textSchema = z.string().min(1);
const replacementsSchema = z.record(textSchema, textSchema);
const termsSchema = z.record(textSchema, z.string());

const regionsSchema = z.record(
  z.enum(REGIONS),
  z.strictObject({
    koreanName: textSchema,
    latinName: textSchema,
    prefixes: z.array(textSchema),
    districts: z.record(textSchema, z.tuple([textSchema, textSchema, textSchema])),
  }),
);

const suffixSensesSchema = z.array(
  z.strictObject({
    suffixes: z.array(z.string().length(1)),
    placeType: z.enum(PLACE_TYPES),
    english: textSchema,
    hanja: z.string().default(''),
    keywords: z.array(textSchema).default([]),
    defaultFor: z.array(z.enum(['heritage', 'other'])).default([]),
  }),
);

const kindsSchema = z.strictObject({
  objectNouns: replacementsSchema,
  siteNouns: replacementsSchema,
  endings: z.partialRecord(z.enum(PLACE_TYPES), replacementsSchema),
  placeTypes: z.partialRecord(z.enum(PLACE_TYPES), textSchema),
});

const wordListSchema = z.string().transform((words) => words.split(' '));

const properNamesSchema = z.strictObject({
  homonyms: wordListSchema,
  unsplitNames: wordListSchema,
  titles: wordListSchema,
  personTerms: wordListSchema,
  surnames: replacementsSchema,
});

const hanCharactersSchema = z.strictObject({
  hanjaByWord: replacementsSchema,
  hanjaVariants: replacementsSchema,
  traditionalCorrections: replacementsSchema,
  japaneseCorrections: replacementsSchema,
});

const placeLinksSchema = z.record(
  z.enum(['duplicates', 'parents', 'top100']),
  z.record(textSchema, z.string().refine(isPlaceId, 'expected a place id')),
);

function listDistricts(regions: z.infer<typeof regionsSchema>): District[] {
  return REGIONS.flatMap((region) =>
    Object.entries(regions[region].districts).map(([koreanName, [latinName, hanjaName, thaiName]]) => ({
      id: `${region}-${latinName.toLowerCase().replace(/-gu$/, '')}`,
      region,
      koreanName,
      latinName,
      hanjaName,
      thaiName,
    })),
  );
}

function listTerms(translations: Replacements = {}, placeType?: PlaceType): [string, Term][] {
  return Object.entries(translations).map(([korean, english]) => [
    korean,
    {
      english: english.replace(ROMANIZED_TERM_MARK, '').trim(),
      isRomanized: english.startsWith(ROMANIZED_TERM_MARK),
      placeType,
    },
  ]);
}

export function readGlossary(contentDirectory: string): Glossary {
  const readFile = <Value>(fileName: string, schema: z.ZodType<Value>): Value =>
    readYamlFile(path.join(contentDirectory, 'glossary', fileName), schema);

  const regions = readFile('regions.yaml', regionsSchema);
  const termsByType = readFile('place-terms.yaml', z.partialRecord(z.enum(PLACE_TYPES), termsSchema));
  const { homonyms, unsplitNames, titles, personTerms, surnames } = readFile(
    'proper-names.yaml',
    properNamesSchema,
  );
  const terms = [
    ...unsplitNames.map((name): [string, Term] => [name, { english: '', isProperName: true }]),
    ...listTerms(readFile('words.yaml', termsSchema)),
    ...listTerms(readFile('loanwords.yaml', termsSchema)),
    ...PLACE_TYPES.flatMap((placeType) => listTerms(termsByType[placeType], placeType)),
  ];
  return {
    regions: REGIONS.map((id) => ({ id, ...regions[id] })),
    districts: listDistricts(regions),
    terms: new Map(
      terms.map(([korean, term]) => [
        korean,
        {
          ...term,
          isHomonym: homonyms.includes(korean),
          isTitle: titles.includes(korean),
          followsPerson: personTerms.includes(korean),
        },
      ]),
    ),
    surnames,
    suffixSenses: readFile('suffixes.yaml', suffixSensesSchema),
    kinds: readFile('kinds.yaml', kindsSchema),
    hanCharacters: readFile('han-characters.yaml', hanCharactersSchema),
    taiwanVocabulary: readFile('taiwan-vocabulary.yaml', replacementsSchema),
    placeLinks: readFile('place-links.yaml', placeLinksSchema),
  };
}
