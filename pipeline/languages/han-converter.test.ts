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

it.each([
  ['位于庆州市外东邑松云里，松云里有寺院', '位於慶州市外東邑松雲里，松雲里有寺院'],
  ['松云里古坟群里有石室', '松雲里古墳群裡有石室'],
])('recognizes the village in %s from its context', (prose, expected) => {
  expect(converter.convertProseToTraditional(prose)).toBe(expected);
});

it.each([
  ['宁越', '寧越'],
  ['尹斗绪', '尹斗緒'],
  ['咸悦乡校', '咸悅鄉校'],
  ['战斗纪念馆', '戰鬥紀念館'],
])('selects the right Traditional character in %s', (name, expected) => {
  expect(converter.convertNameToTraditional(name)).toBe(expected);
});

it.each([
  ['乘出租车到酒店', '乘計程車到飯店'],
  ['塔高12米，宽八十厘米', '塔高12公尺，寬八十公分'],
  ['路长3千米，山高近千米', '路長3公里，山高近千公尺'],
  ['毁于朝鲜战争', '毀於韓戰'],
  ['重新制作‘寿’字', '重新製作「壽」字'],
])('writes %s in the vocabulary of Taiwan', (prose, expected) => {
  expect(converter.convertProseToTraditional(prose)).toBe(expected);
});

it.each(['保存至今', '聚集市民', '玉米和小米'])('leaves the shared wording %s unchanged', (prose) => {
  expect(converter.convertProseToTraditional(prose)).toBe(prose);
});
