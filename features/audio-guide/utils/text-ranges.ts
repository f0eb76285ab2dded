/** UTF-16 offsets into the displayed text. `end` is exclusive. */
export type TextRange = Readonly<{ start: number; end: number }>;

const TRIMMED_LINE = /\S(?:.*\S)?/g;

/** Returns the non-blank lines of `text`, without their surrounding whitespace. */
export function listParagraphRanges(text: string): TextRange[] {
  return [...text.matchAll(TRIMMED_LINE)].map((match) => ({ start: match.index, end: getMatchEnd(match) }));
}

export function getMatchEnd(match: RegExpExecArray): number {
  return match.index + match[0].length;
}

/** Splits `range` at `offsets`, which ascend from `range.start`, and trims the whitespace of each part. */
export function splitRange(text: string, range: TextRange, offsets: readonly number[]): TextRange[] {
  const starts = [0, ...offsets].map((offset) => range.start + offset);
  return starts.flatMap((start, index) => {
    const part = text.slice(start, starts[index + 1] ?? range.end);
    const end = start + part.trimEnd().length;
    return end === start ? [] : [{ start: end - part.trim().length, end }];
  });
}
