import { parseClosedWeekdays } from './parse-closed-weekdays';

it.each([
  ['매주 화요일', ['tuesday']],
  ['1월 1일 / 매주 월요일(공휴일이면 다음 첫 번째 평일)', ['monday']],
  ['매주 월요일 ※ 월요일이 공휴일이면 화요일 휴관', ['monday']],
  ['월+1월 1일', ['monday']],
  ['매주 일요일~화요일', ['sunday', 'monday', 'tuesday']],
  ['주말, 공휴일', ['sunday', 'saturday']],
])('reads the weekly rule in %s', (closingDays, expected) => {
  expect(parseClosedWeekdays(closingDays)).toEqual(expected);
});

it.each([
  '연중무휴',
  '1월 1일',
  '매월 둘째 토, 일',
  '[온실] 매주 월요일',
  '매주 월요일(온실, 전시관)',
  '동절기 매주 월요일',
  '월~일',
  undefined,
])('finds no clear weekly rule in %s', (closingDays) => {
  expect(parseClosedWeekdays(closingDays)).toEqual([]);
});
