import { glossary } from '@/dev/testing/pipeline-fixture';

import { createHanConverter } from './han-converter';

const converter = createHanConverter(glossary);

it('writes Korean character variants in the forms of each language', () => {
  expect(converter.convertHanja('靑龍 鄕校')).toEqual({
    ja: '青龍郷校',
    'zh-Hans': '青龙乡校',
    'zh-Hant': '青龍鄉校',
  });
});

it('keeps 乾 in a simplified name', () => {
  expect(converter.convertHanja('乾鳳寺')['zh-Hans']).toBe('乾凤寺');
});

it.each([
  ['广安里海水浴场', '廣安里海水浴場'],
  ['朴氏故居', '朴氏故居'],
  ['谷城', '谷城'],
])('keeps the proper name in %s', (name, expected) => {
  expect(converter.convertNameToTraditional(name)).toBe(expected);
});

it('tells a village and a surname from ordinary words in a sentence', () => {
  expect(converter.convertProseToTraditional('广安里的小巷里有朴素的朴家', '广安里海水浴场')).toBe(
    '廣安里的小巷裡有樸素的朴家',
  );
});
