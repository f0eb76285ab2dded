import { find as findLinks } from 'linkifyjs';

/** Returns the first web address in a field that may hold an anchor, labels, several URLs or no scheme. */
export function parseWebsite(text: string | undefined = ''): string | undefined {
  const separatedText = text
    .replaceAll('&amp;', '&')
    .replace(/["<>]|(?<![=\s])(?=https?:\/\/)/g, ' ')
    // A Korean label can follow one URL, without a space, to introduce the next.
    .replace(/[가-힣][가-힣 :]*(?= https?:\/\/)/g, ' ');
  const link = findLinks(separatedText, 'url').find(
    ({ href }) => /^https?:\/\/[^/]+\./i.test(href) && URL.canParse(href),
  );
  return link && new URL(link.href).href;
}

/** Android release builds load no `http://` image, and both image hosts serve the same paths over HTTPS. */
export function parseImageUrl(text: string | undefined = ''): string | undefined {
  const url = text.trim().replace(/^http:/, 'https:');
  return url.startsWith('https://') && URL.canParse(url) ? new URL(url).href : undefined;
}
