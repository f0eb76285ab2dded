import { compact, uniq } from 'es-toolkit';

import { LANGUAGES, type Language } from '@/core/i18n/languages';
import type { Glossary } from '@/pipeline/glossary/glossary';
import { findHanjaName } from '@/pipeline/languages/find-hanja-name';
import type { HanConverter } from '@/pipeline/languages/han-converter';
import { romanizeAddress } from '@/pipeline/languages/romanize';
import { normalizeName } from '@/pipeline/matching/name-key';
import type { ClassifiedRecord, MergedPlace, PlaceTexts } from '@/pipeline/place-record';

import { combineTexts } from './combine-records';

export type LanguageTools = Readonly<{ glossary: Glossary; converter: HanConverter }>;

/** These show the English name when they have none, so an equal name is not stored. */
const ENGLISH_FALLBACK_LANGUAGES: readonly Language[] = ['es', 'pt', 'vi', 'th', 'id'];

function listRecordTexts({ name, address, description, translations }: ClassifiedRecord): PlaceTexts {
  // The heritage register appends the lot address after a slash.
  return { ...translations, ko: { name, address: address.split('/')[0]?.trim() || undefined, description } };
}

/** Fills each Chinese script from the other. */
function completeChinese(texts: PlaceTexts, converter: HanConverter): PlaceTexts {
  const { 'zh-Hans': simplified = {}, 'zh-Hant': traditional = {} } = texts;
  const simplifyField = (field: keyof typeof simplified): string | undefined =>
    simplified[field] ?? (traditional[field] && converter.convertToSimplified(traditional[field]));
  const convertNameField = (field: 'name' | 'address'): string | undefined =>
    traditional[field] ?? (simplified[field] && converter.convertNameToTraditional(simplified[field]));
  // Japanese writes 里 only in names, so its description tells which villages the Chinese one mentions.
  const properNames = [simplified.name, simplified.address, texts.ja?.description].join(' ');
  return {
    ...texts,
    'zh-Hans': {
      name: simplifyField('name'),
      address: simplifyField('address'),
      description: simplifyField('description'),
    },
    'zh-Hant': {
      name: convertNameField('name'),
      address: convertNameField('address'),
      description:
        traditional.description ??
        (simplified.description && converter.convertProseToTraditional(simplified.description, properNames)),
    },
  };
}

function deriveHanjaNames(
  place: MergedPlace,
  officialTexts: PlaceTexts,
  { glossary, converter }: LanguageTools,
): PlaceTexts {
  const { hanjaByWord } = glossary.hanCharacters;
  const [hanja] = compact(place.records.map((record) => findHanjaName(record, hanjaByWord)));
  if (!hanja) return {};
  const names = converter.convertHanja(hanja);
  const hasChineseName = officialTexts['zh-Hans']?.name ?? officialTexts['zh-Hant']?.name;
  const chineseNames = { 'zh-Hans': { name: names['zh-Hans'] }, 'zh-Hant': { name: names['zh-Hant'] } };
  return { ja: { name: names.ja }, ...(hasChineseName ? {} : chineseNames) };
}

function deriveAddresses(place: MergedPlace, glossary: Glossary): PlaceTexts {
  const region = glossary.regions.find(({ id }) => id === place.region);
  return {
    ko: { address: compact([region?.koreanName, place.district?.koreanName]).join(' ') },
    en: { address: romanizeAddress(place, region?.latinName ?? '') },
  };
}

/** Our text comes first, then the publishers', then what can be derived from the Korean. */
export function composeTexts(place: MergedPlace, { glossary, converter }: LanguageTools): PlaceTexts {
  const editorialTexts = place.editorial && listRecordTexts(place);
  const sourceTexts = place.records.filter(({ editorial }) => !editorial).map(listRecordTexts);
  const officialTexts = combineTexts([place.tourTranslations, ...sourceTexts]);
  const publisherTexts = completeChinese(
    combineTexts([officialTexts, deriveHanjaNames(place, officialTexts, { glossary, converter })]),
    converter,
  );
  const texts = combineTexts([
    editorialTexts,
    publisherTexts,
    { en: { name: place.latinName } },
    deriveAddresses(place, glossary),
  ]);

  for (const language of LANGUAGES) {
    const text = texts[language];
    if (!text) continue;
    const publisherDescription = publisherTexts[language]?.description ?? '';
    if (publisherDescription.length > (text.description ?? '').length)
      text.publisherDescription = publisherDescription;
    if (ENGLISH_FALLBACK_LANGUAGES.includes(language) && text.name === texts.en?.name) delete text.name;
  }
  return texts;
}

/** The other names under which the sources know the place. */
export function listAliases(place: MergedPlace, texts: PlaceTexts): string[] {
  const listNames = (textSet: PlaceTexts = {}): (string | undefined)[] =>
    Object.values(textSet).map(({ name }) => name);
  const shownNames = new Set(compact(listNames(texts)).map(normalizeName));
  const otherNames = [
    ...place.records.flatMap((record) => [
      record.name,
      record.hanja?.normalize('NFKC'),
      // A short qualifier is a town, or the site around the place, rather than another name.
      ...record.qualifiers.filter(
        (qualifier) => /^\D{4,}$/.test(qualifier) && !qualifier.includes('지질공원'),
      ),
      ...listNames(record.translations),
    ]),
    ...listNames(place.tourTranslations),
  ];
  return uniq(compact(otherNames)).filter((name) => !shownNames.has(normalizeName(name)));
}
