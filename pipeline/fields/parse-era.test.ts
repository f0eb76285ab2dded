import { parseEra } from './parse-era';

it.each([
  ['통일 신라시대', 'unified-silla'],
  ['신라시대(6세기)', 'silla'],
  ['고려 말, 조선 때 중건', 'goryeo'],
  ['청동기', 'prehistoric'],
  ['18세기', 'joseon'],
  ['1933년', 'colonial-period'],
  ['20세기', undefined],
  ['700여 년 전', undefined],
  ['미상', undefined],
])('reads the period %s as %s', (period, expected) => {
  expect(parseEra(period)).toBe(expected);
});
