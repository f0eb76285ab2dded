import { glossary } from '@/dev/testing/pipeline-fixture';

import { parseAddress } from './parse-address';

it.each([
  ['경북 경주시 솔밭로 1', 'gyeongbuk-gyeongju'],
  ['서울특별 중구 솔밭로 1', 'seoul-jung'],
  ['경기도 수원시 장안구 솔밭로 1', 'gyeonggi-suwon'],
  ['전남광주통합특별시 북구 솔밭로 1', 'gwangju-buk'],
  ['전남광주통합특별시 담양군 솔밭로 1', 'jeonnam-damyang'],
  ['경기도 광주시 솔밭로 1', 'gyeonggi-gwangju'],
  ['경상남도 고성군', 'gyeongnam-goseong'],
  ['경상북도 군위군', 'daegu-gunwi'],
  ['세종특별자치시 솔밭로 1', 'sejong-sejong'],
  ['김제시 솔밭로 1', 'jeonbuk-gimje'],
  ['산속 어딘가', undefined],
])('puts %s in %s', (address, districtId) => {
  expect(parseAddress(address, glossary).district?.id).toBe(districtId);
});
