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

export function createHanConverter({ hanCharacters }: Pick<Glossary, 'hanCharacters'>): HanConverter {
  const standardizeHanja = CustomConverter(Object.entries(hanCharacters.hanjaVariants));
  const correctTraditional = CustomConverter(Object.entries(hanCharacters.traditionalCorrections));
  const correctJapanese = CustomConverter(Object.entries(hanCharacters.japaneseCorrections));
  const convertMainlandToTaiwan = Converter({ from: 'cn', to: 'tw' });
  const convertTaiwanToMainland = Converter({ from: 'tw', to: 'cn' });
  const convertStandardToTaiwan = Converter({ from: 't', to: 'tw' });
  const convertStandardToMainland = Converter({ from: 't', to: 'cn' });
  const convertStandardToJapanese = Converter({ from: 't', to: 'jp' });

  const convertToTraditional = (text: string): string => correctTraditional(convertMainlandToTaiwan(text));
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
      const traditionalNames = convertNameToTraditional(properNames);
      return convertToTraditional(prose).replace(/(..)裡/g, (match, stem: string) =>
        traditionalNames.includes(`${stem}里`) ? `${stem}里` : match,
      );
    },
  };
}
