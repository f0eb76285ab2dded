import { HANGUL_PATTERN } from '@/pipeline/languages/scripts';

import { cleanLine } from './clean-text';

export type ParsedTitle = {
  name: string;
  /** The contents of round brackets: another name, a town, or the site around the place. */
  qualifiers: string[];
  hanja?: string;
};

const INNERMOST_BRACKETS_PATTERN = /\(([^()[\]]*)\)|\[[^()[\]]*\]/;
const HANJA_PATTERN = /^[\p{Script=Han}\s·]+$/u;
const APPENDED_HANJA_PATTERN = /(?<=[가-힣]) ?(\p{Script=Han}[\p{Script=Han}\s]+)$/u;

function normalizeBrackets(title: string): string {
  return cleanLine(title)
    .replaceAll('（', '(')
    .replaceAll('）', ')')
    .replace(/[［【]/g, '[')
    .replace(/[］】]/g, ']');
}

function splitBrackets(normalizedTitle: string): ParsedTitle {
  const bracketContents: string[] = [];
  let remainder = normalizedTitle;
  let match: RegExpExecArray | null;
  while ((match = INNERMOST_BRACKETS_PATTERN.exec(remainder))) {
    if (match[1]?.trim()) bracketContents.push(match[1].trim());
    remainder = remainder.replace(match[0], '');
  }

  const name = cleanLine(remainder.replace(/[([].*|[)\]]|㈜|^주식회사| \/ 휴관$| (?=,)/g, ''));
  return {
    name: name || cleanLine(normalizedTitle.replace(/[()[\]]/g, ' ')),
    qualifiers: bracketContents.filter((content) => content.length > 1 && !HANJA_PATTERN.test(content)),
    hanja: bracketContents.find((content) => HANJA_PATTERN.test(content)),
  };
}

/** Separates a name from its Hanja and its bracketed parts, which may be nested, full-width or left open. */
export function parseTitle(title: string): ParsedTitle {
  return splitBrackets(normalizeBrackets(title).replace(APPENDED_HANJA_PATTERN, '($1)'));
}

export function removeBrackets(title: string): string {
  return splitBrackets(normalizeBrackets(title)).name;
}

/** Splits a title such as `Oeosa Temple (오어사(포항))` where its Korean part begins. */
export function splitForeignTitle(title: string): { foreignTitle: string; koreanTitle?: string } {
  const normalizedTitle = normalizeBrackets(title);
  const hangulIndex = normalizedTitle.search(HANGUL_PATTERN);
  if (hangulIndex < 0) return { foreignTitle: normalizedTitle };

  const openBracketIndexes: number[] = [];
  for (const { 0: bracket, index } of normalizedTitle.slice(0, hangulIndex).matchAll(/[()[\]]/g)) {
    if ('(['.includes(bracket)) openBracketIndexes.push(index);
    else openBracketIndexes.pop();
  }
  const splitIndex = openBracketIndexes[0] ?? hangulIndex;
  return {
    foreignTitle: normalizedTitle.slice(0, splitIndex).trim(),
    koreanTitle: normalizedTitle.slice(splitIndex).replace(/^[([](.*?)[)\]]?$/, '$1'),
  };
}

const EDITION_PATTERN =
  /(?<!\d)20[1-9]\d(?:\s?[-~–]\s?(?:20)?\d\d)?(?!\d)(?:년도?|年)?|제?\s?\d+\s?회(?=\s)|제\s?\d+\s?회|第\s?\d+\s?[回届屆]|^(?:The )?\d+(?:st|nd|rd|th)\b|\s개최$/g;

/** Removes the year and the edition number, so that a festival keeps one name across editions. */
export function removeEdition(festivalName: string): string {
  return cleanLine(festivalName.replaceAll('_', ' ').replace(EDITION_PATTERN, ' ')) || festivalName;
}
