import { Converter, CustomConverter } from 'opencc-js';

import type { Glossary } from '@/pipeline/glossary/glossary';

type HanNames = Record<'ja' | 'zh-Hans' | 'zh-Hant', string>;

export type HanConverter = Readonly<{
  /** Writes a Hanja name in the character forms of Japan, mainland China and Taiwan. */
  convertHanja: (hanja: string) => HanNames;
  convertToSimplified: (text: string) => string;
  /** For a name or an address, where 里 always means a village. */
  convertNameToTraditional: (name: string) => string;
  /** For sentences, where 里 means "inside" except in the villages that `properNames` mention. */
  convertProseToTraditional: (prose: string, properNames?: string) => string;
}>;

const KILOMETER_PATTERN = /(?<=\d ?)千米/g;
const METER_PATTERN = /(?<=[\d一二兩三四五六七八九十百千幾][多餘 ]?)米/g;

/** The heritage register often closes a quotation with an apostrophe. */
const QUOTATION_PATTERN = /‘([^‘’'\n]+)[’'](?![a-z])/g;

/** A village follows its town in an address, and precedes its remains in the name of a site. */
const VILLAGE_PATTERN =
  /(?<=[市郡]\p{Script=Han}{1,3}[面邑] ?)\p{Script=Han}{1,2}裡|\p{Script=Han}{2}裡(?=古墳|遺[址蹟跡]|窯址|支石墓|[三五七]層|村(?![民莊子落]))/gu;

export function createHanConverter({
  hanCharacters,
  taiwanVocabulary,
}: Pick<Glossary, 'hanCharacters' | 'taiwanVocabulary'>): HanConverter {
  const standardizeHanja = CustomConverter(Object.entries(hanCharacters.hanjaVariants));
  const correctTraditional = CustomConverter(Object.entries(hanCharacters.traditionalCorrections));
  const replaceMainlandWords = CustomConverter(Object.entries(taiwanVocabulary));
  const correctJapanese = CustomConverter(Object.entries(hanCharacters.japaneseCorrections));
  const convertMainlandToTaiwan = Converter({ from: 'cn', to: 'tw' });
  const convertTaiwanToMainland = Converter({ from: 'tw', to: 'cn' });
  const convertStandardToTaiwan = Converter({ from: 't', to: 'tw' });
  const convertStandardToMainland = Converter({ from: 't', to: 'cn' });
  const convertStandardToJapanese = Converter({ from: 't', to: 'jp' });

  const convertToTraditional = (text: string): string =>
    replaceMainlandWords(correctTraditional(convertMainlandToTaiwan(text)));
  const convertNameToTraditional = (name: string): string =>
    convertToTraditional(name).replaceAll('裡', '里');

  return {
    convertHanja: (hanja) => {
      const standardName = standardizeHanja(hanja.normalize('NFKC').replaceAll(' ', ''));
      return {
        ja: correctJapanese(convertStandardToJapanese(standardName)),
        // In Korean names 乾 is the trigram, which Simplified Chinese does not write as 干.
        'zh-Hans': standardName
          .split('乾')
          .map((part) => convertStandardToMainland(part))
          .join('乾'),
        'zh-Hant': convertStandardToTaiwan(standardName),
      };
    },
    convertToSimplified: convertTaiwanToMainland,
    convertNameToTraditional,
    convertProseToTraditional: (prose, properNames = '') => {
      const traditionalProse = convertToTraditional(prose);
      const villageNames = convertNameToTraditional(
        [properNames.match(/..里/g), traditionalProse.match(VILLAGE_PATTERN)].join(),
      );
      return traditionalProse
        .replace(/(..)裡/g, (match, stem: string) =>
          villageNames.includes(`${stem}里`) ? `${stem}里` : match,
        )
        .replace(KILOMETER_PATTERN, '公里')
        .replace(METER_PATTERN, '公尺')
        .replace(QUOTATION_PATTERN, '「$1」');
    },
  };
}
