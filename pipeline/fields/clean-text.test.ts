import { cleanDescription, cleanText } from './clean-text';
import { cleanTranslation } from './clean-translation';

it.each([
  ['첫 줄<br />둘째 <b>줄</b>', '첫 줄\n둘째 줄'],
  ['차&amp;커피&nbsp; &quot;무료&quot;', '차&커피 "무료"'],
  ['첫 줄&lt;br&gt;둘째 줄', '첫 줄\n둘째 줄'],
  ['<a href="https://example.org">안내</a><script>alert(1)</script>', '안내'],
  ['드라마 <Pine Hill> 촬영지', '드라마 〈Pine Hill〉 촬영지'],
  [' - ', undefined],
  ['0', undefined],
  ['정보없음', undefined],
])('cleans %s', (text, expected) => {
  expect(cleanText(text)).toBe(expected);
});

it('drops a description that only repeats the name', () => {
  expect(cleanDescription('솔밭 서원(松田書院)', '솔밭서원')).toBeUndefined();
});

it('drops the fields of a translation that were left in Korean', () => {
  const text = {
    name: 'Pine Temple [UNESCO]',
    address: '경주시 솔밭로 1',
    description: '소나무 숲에 있는 오래된 절이다.',
  };

  expect(cleanTranslation(text, 'en')).toEqual({ name: 'Pine Temple' });
});
