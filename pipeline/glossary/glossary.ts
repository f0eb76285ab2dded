import type { PlaceType } from '@/core/catalog/place-attributes';
import type { Region } from '@/core/geo/regions';

export type RegionEntry = Readonly<{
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
  isRomanized: boolean;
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
  /** Whether a heritage site takes this meaning when nothing suggests another. */
  isHeritageDefault: boolean;
}>;

export type Replacements = Readonly<Record<string, string>>;

export type Glossary = Readonly<{
  regions: readonly RegionEntry[];
  districts: readonly District[];
  terms: ReadonlyMap<string, Term>;
  suffixSenses: readonly SuffixSense[];
  hanCharacters: Readonly<
    Record<'hanjaVariants' | 'traditionalCorrections' | 'japaneseCorrections', Replacements>
  >;
  /** Place ids for the Top 100 entries whose published name matches no place. */
  top100PlaceIds: Replacements;
}>;
