import { once, range } from 'es-toolkit';
import { Converter } from 'opencc-js/t2cn';

import { listHanCharacters, type HanVariants } from '@/core/search/han-variants';

/** CJK Unified Ideographs with Extension A. */
const FIRST_HAN_CODE = 0x3400;
const LAST_HAN_CODE = 0x9fff;

/** Converts single characters, because the app folds a query without OpenCC's phrase dictionaries. */
const mapAllVariants = once((): HanVariants => {
  const convertJapanese = Converter({ from: 'jp', to: 'cn' });
  const convertTraditional = Converter({ from: 'tw', to: 'cn' });
  const simplify = (character: string): string => convertTraditional(convertJapanese(character));

  const characters = range(FIRST_HAN_CODE, LAST_HAN_CODE + 1).map((code) => String.fromCharCode(code));
  // A Simplified result can itself be the Japanese form of another character.
  return new Map(characters.map((character) => [character, simplify(simplify(character))]));
});

/** Maps every Japanese and Traditional variant of the Han characters in `names` to its Simplified form. */
export function mapHanVariants(names: readonly string[]): HanVariants {
  const usedCharacters = listHanCharacters(names.join('').normalize('NFKC'));
  const allVariants = mapAllVariants();
  const usedStandards = new Set(usedCharacters.map((character) => allVariants.get(character)));
  return new Map(
    [...allVariants].filter(([variant, standard]) => variant !== standard && usedStandards.has(standard)),
  );
}
