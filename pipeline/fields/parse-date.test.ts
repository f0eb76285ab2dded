import { parseDate, parseDateRange } from './parse-date';

it.each(['2027-01-09', '2027.1.9', '2027. 1. 9.', '20270109', '2027/01/09 10:00', '2027년 1월 9일'])(
  'reads %s',
  (text) => {
    expect(parseDate(text)).toBe('2027-01-09');
  },
);

it.each(['2027-02-30', '01/09/2027', '46396', '미정', ''])('does not guess a date for "%s"', (text) => {
  expect(parseDate(text)).toBeUndefined();
});

it('ends a range on its start date when the end is missing', () => {
  expect(parseDateRange('20270109', '')).toEqual({ startDate: '2027-01-09', endDate: '2027-01-09' });
});

it('rejects a range that ends before it starts', () => {
  expect(parseDateRange('20270109', '20260110')).toBeUndefined();
});
