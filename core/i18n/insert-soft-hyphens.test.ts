import { insertSoftHyphens } from './insert-soft-hyphens';

function markBreaks(text: string, minWordLength = 9) {
  return insertSoftHyphens(text, minWordLength).replaceAll('\u00AD', '·');
}

it.each([
  'Gyeong·bok·gung',
  'Chang·gyeong·gung',
  'Cheong·gye·cheon',
  'Inde·pen·dence',
  'Light·house',
  'aban·doned',
  'Con·fi·gu·ra·ción',
  'loca·li·za·ção',
  'kemer·de·kaan',
])('breaks between syllables: %s', (expectedText) => {
  expect(markBreaks(expectedText.replaceAll('·', ''))).toBe(expectedText);
});

it('does not break at an ambiguous ng', () => {
  expect(markBreaks('Heunginjimun')).toBe('Heungin·ji·mun');
});

it('leaves a word shorter than minWordLength whole', () => {
  expect(markBreaks('Deoksugung, Gyeongbokgung', 12)).toBe('Deoksugung, Gyeong·bok·gung');
});

it.each([
  'https://www.visitgyeongju.or.kr/information',
  'information@example.org',
  'OpenStreetMap',
  '경복궁 景福宮 พระราชวัง',
  '',
])('leaves "%s" unchanged', (text) => {
  expect(markBreaks(text)).toBe(text);
});
