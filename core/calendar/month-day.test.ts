import { stepMonthDay } from './month-day';

it.each([
  ['02-28', '02-29'],
  ['02-29', '03-01'],
  ['04-30', '05-01'],
  ['12-31', '01-01'],
])('steps between %s and %s', (earlierDay, laterDay) => {
  expect(stepMonthDay(earlierDay, 1)).toBe(laterDay);
  expect(stepMonthDay(laterDay, -1)).toBe(earlierDay);
});
