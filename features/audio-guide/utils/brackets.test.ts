import { removeGlosses } from './brackets';

it.each([
  ['ko', '경복궁(景福宮)은 법궁이다.', '경복궁은 법궁이다.'],
  ['ko', '경주 불국사(慶州 佛國寺)', '경주 불국사'],
  ['ko', '백담［百潭］계곡과 물[水]', '백담계곡과 물'],
  ['ko', '세종(世宗, 1397~1450)이', '세종(1397~1450)이'],
  ['ko', '탑(석가탑(釋迦塔), 국보)', '탑(석가탑, 국보)'],
  ['ko', '송기수宋騏壽가 지었다.', '송기수가 지었다.'],
  ['ko', '이(\uF9E1)와 길(\u{20BB7})', '이와 길'],
  ['en', 'Gyeongbokgung (경복궁; 景福宮) is a palace.', 'Gyeongbokgung is a palace.'],
  ['ja', '景福宮（경복궁）は王宮です。', '景福宮は王宮です。'],
])('removes the gloss from %s text: %s', (language, text, expected) => {
  expect(removeGlosses(text, language)).toBe(expected);
});

it.each([
  ['ko', '태조 4년(1395)에 세운 一자형 집이다.'],
  ['ko', '닫지 않은 괄호(景福宮'],
  ['en', 'The hall (rebuilt in 1867) is open.'],
  ['ja', '勤政殿（国宝）があります。'],
  ['zh-Hans', '勤政殿（国宝）是正殿。'],
  ['zh-Hant', '勤政殿（國寶）是正殿。'],
])('leaves %s text without a gloss unchanged: %s', (language, text) => {
  expect(removeGlosses(text, language)).toBe(text);
});
