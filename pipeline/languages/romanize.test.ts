import { glossary } from '@/dev/testing/pipeline-fixture';
import { parseAddress } from '@/pipeline/fields/parse-address';

import { romanizeAddress, romanizeWord } from './romanize';

it.each([
  ['속리산', 'Songnisan'],
  ['북한산', 'Bukhansan'],
  ['백양사', 'Baegyangsa'],
])('romanizes %s as on its signs', (word, expected) => {
  expect(romanizeWord(word)).toBe(expected);
});

it.each([
  [
    '경기도 수원시 장안구 송림로12번길 3-1 (송림동)',
    '3-1 Songnim-ro 12beon-gil, Jangan-gu, Suwon-si, Gyeonggi-do',
  ],
  ['경기 가평군 북면 백둔리 산 18번지 외 2필', 'San 18 Baekdun-ri, Buk-myeon, Gapyeong-gun, Gyeonggi-do'],
  ['경기도 파주시 송림2길41', '41 Songnim 2-gil, Paju-si, Gyeonggi-do'],
  ['경기도 파주시', 'Paju-si, Gyeonggi-do'],
])('writes %s from the smallest unit to the largest', (address, expected) => {
  expect(romanizeAddress(parseAddress(address, glossary), 'Gyeonggi-do')).toBe(expected);
});
