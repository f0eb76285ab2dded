import { compile } from 'html-to-text';

const HTML_TAG_NAMES =
  'a|b|br|div|em|font|h[1-6]|i|img|li|ol|p|script|span|strong|style|su[bp]|t(?:able|body|[dhr])|u|ul';
const MARKUP_PATTERN = new RegExp(`</?(?:${HTML_TAG_NAMES})(?:\\s[^<>]*)?/?>|&#?\\w+;`, 'i');

/** Korean prose puts the title of a work in angle brackets, which an HTML parser would drop. */
const WORK_TITLE_PATTERN = new RegExp(
  `<(?![/!]|(?:${HTML_TAG_NAMES})(?:\\s*/?>|\\s[^<>]*=))([^<>\\n]+)>`,
  'gi',
);
const EMPTY_VALUE_PATTERN = /^(?:[-.\s]*|0|정보없음|해당없음|null)$/;

const convertHtml = compile({
  wordwrap: false,
  preserveNewlines: true,
  selectors: [
    { selector: 'a', options: { ignoreHref: true } },
    { selector: 'img', format: 'skip' },
  ],
});

function removeMarkup(text: string): string {
  const escapedText = text.replace(WORK_TITLE_PATTERN, '〈$1〉');
  return MARKUP_PATTERN.test(escapedText) ? convertHtml(escapedText) : escapedText;
}

/** Returns plain text with single line breaks, or `undefined` for an empty value or a "no data" marker. */
export function cleanText(text: string | undefined): string | undefined {
  // Some rows escape their tags as entities, so the first pass uncovers markup for the second.
  const plainText = removeMarkup(removeMarkup(text ?? ''))
    .replace(/[\u200b\ufeff]|(?!\s)\p{Cc}/gu, '')
    .replace(/[^\S\n]{2,}|[^\S\n ]/g, ' ')
    .replace(/ ?\n\s*/g, '\n')
    .trim();
  return EMPTY_VALUE_PATTERN.test(plainText) ? undefined : plainText;
}

export function cleanLine(text: string | undefined): string {
  return cleanText(text)?.replaceAll('\n', ' ') ?? '';
}

const MIN_INFORMATIVE_LETTER_COUNT = 8;

/** Like `cleanText`, and also drops a description that says little more than `name`. */
export function cleanDescription(text: string | undefined, name: string): string | undefined {
  const description = cleanText(text);
  if (!description) return undefined;
  const remainder = description.replaceAll(' ', '').replace(name.replaceAll(' ', ''), '');
  return remainder.replace(/\(.*?\)/g, '').length < MIN_INFORMATIVE_LETTER_COUNT ? undefined : description;
}
