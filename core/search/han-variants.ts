const HAN_CHARACTER_PATTERN = /[\u3400-\u9fff]/g;

/** Maps a Han character to the form that search keys use for it. */
export type HanVariants = ReadonlyMap<string, string>;

export function listHanCharacters(text: string): string[] {
  return text.match(HAN_CHARACTER_PATTERN) ?? [];
}

/** Makes the Japanese, Simplified and Traditional forms of a word equal. */
export function foldHanVariants(words: readonly string[], variants: HanVariants): string[] {
  return words.map((word) =>
    word.replace(HAN_CHARACTER_PATTERN, (character) => variants.get(character) ?? character),
  );
}
