import type { PlaceType } from '@/core/catalog/place-attributes';
import type { Region } from '@/core/geo/regions';

type RegionEntry = Readonly<{
  id: Region;
  koreanName: string;
  latinName: string;
  /** How an address or a name in this region may begin. */
  prefixes: readonly string[];
}>;

export type District = Readonly<{
  id: string;
  region: Region;
  koreanName: string;
  latinName: string;
  hanjaName: string;
  thaiName: string;
}>;

export type Term = Readonly<{
  english: string;
  /** The Korean word stays part of the romanized name, as in "Gongsanseong Fortress". */
  isRomanized?: boolean;
  /** The word is also a common proper name. */
  isHomonym?: boolean;
  /** The word is only a proper name, listed so that it is not split. */
  isProperName?: boolean;
  /** English puts the word before the name that it follows in Korean. */
  isTitle?: boolean;
  followsPerson?: boolean;
  /** The type of a place whose name ends with this term. */
  placeType?: PlaceType;
}>;

/** One meaning of an ambiguous final syllable: 사 ends the names of both temples and shrines. */
export type SuffixSense = Readonly<{
  suffixes: readonly string[];
  placeType: PlaceType;
  english: string;
  /** Last characters of a Hanja name that prove this meaning. */
  hanja: string;
  /** Words of a description that suggest this meaning. */
  keywords: readonly string[];
  /** The places that take this meaning when nothing suggests another. */
  defaultFor: readonly ('heritage' | 'other')[];
}>;

export type Replacements = Readonly<Record<string, string>>;

/** English words for what a thing is, by a noun of its description, the last syllable of its name, or its type. */
export type Kinds = Readonly<{
  objectNouns: Replacements;
  siteNouns: Replacements;
  endings: Readonly<Partial<Record<PlaceType, Replacements>>>;
  placeTypes: Readonly<Partial<Record<PlaceType, string>>>;
}>;

export type Glossary = Readonly<{
  regions: readonly RegionEntry[];
  districts: readonly District[];
  terms: ReadonlyMap<string, Term>;
  suffixSenses: readonly SuffixSense[];
  kinds: Kinds;
  surnames: Replacements;
  hanCharacters: Readonly<
    Record<'hanjaByWord' | 'hanjaVariants' | 'traditionalCorrections' | 'japaneseCorrections', Replacements>
  >;
  taiwanVocabulary: Replacements;
  /** Place ids, by the id of a duplicate row, the id of a nested item, and the name of a Top 100 entry. */
  placeLinks: Readonly<Record<'duplicates' | 'parents' | 'top100', Replacements>>;
}>;
