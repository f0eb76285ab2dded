import { parseImageUrl, parseWebsite } from './parse-url';

it.each([
  ['<a href="https://example.org/a?b=1&amp;c=2" title="새창">홈페이지</a>', 'https://example.org/a?b=1&c=2'],
  ['www.example.org', 'http://www.example.org/'],
  ['공식 https://example.org/pine/시청 관광 https://example.com', 'https://example.org/pine/'],
  ['javascript:alert(1)', undefined],
  ['guide@example.org', undefined],
  ['정보없음', undefined],
])('finds one web address in %s', (text, expected) => {
  expect(parseWebsite(text)).toBe(expected);
});

it.each([
  ['http://example.org/pine.jpg', 'https://example.org/pine.jpg'],
  ['pine.jpg', undefined],
])('stores only an https image URL for %s', (text, expected) => {
  expect(parseImageUrl(text)).toBe(expected);
});
