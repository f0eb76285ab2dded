import { DESIGNATIONS, PLACE_TYPES } from '@/core/catalog/place-attributes';
import { createI18n } from '@/core/i18n/create-i18n';
import { LANGUAGES } from '@/core/i18n/languages';

import { composeOpeningLine } from './opening-line';

const TEMPLE = { placeType: 'temple', districtName: 'Gyeongju', region: 'gyeongbuk', designation: null };

it.each([
  ['en', {}, 'A temple in Gyeongju, Gyeongbuk.'],
  [
    'en',
    { placeType: 'island', designation: 'scenic-site' },
    'An island in Gyeongju, Gyeongbuk. It is a designated Scenic Site.',
  ],
  ['en', { districtName: null }, 'A temple in Gyeongbuk.'],
  ['en', { districtName: 'Sejong', region: 'sejong' }, 'A temple in Sejong.'],
  ['es', { placeType: 'fortress' }, 'Una fortaleza en Gyeongju, Gyeongbuk.'],
  ['pt', { placeType: 'pagoda' }, 'Um pagode em Gyeongju, Gyeongbuk.'],
  [
    'ko',
    { districtName: '경주시', designation: 'historic-site' },
    '경북 경주시에 있는 사찰입니다. 사적으로 지정되어 있습니다.',
  ],
  [
    'ko',
    { districtName: '경주시', designation: 'treasure' },
    '경북 경주시에 있는 사찰입니다. 보물로 지정되어 있습니다.',
  ],
  ['ko', { districtName: '경주시', placeType: 'festival' }, '경북 경주시에서 열리는 축제입니다.'],
  [
    'ja',
    { districtName: '慶州市', designation: 'national-treasure' },
    '慶尚北道・慶州市にある寺院です。国宝に指定されています。',
  ],
])('composes the %s line for %j', (language, overrides, expected) => {
  expect(composeOpeningLine(createI18n(language).t, { ...TEMPLE, ...overrides })).toBe(expected);
});

it.each(LANGUAGES)('has a message for every type and designation in %s', (language) => {
  const { t } = createI18n(language);

  const lines = PLACE_TYPES.flatMap((placeType) =>
    DESIGNATIONS.map((designation) => composeOpeningLine(t, { ...TEMPLE, placeType, designation })),
  );

  expect(lines.filter((line) => /place\.opening|{{/.test(line))).toEqual([]);
});
