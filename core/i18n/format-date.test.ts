import { formatDate, formatDateRange } from './format-date';

it('prints the Gregorian year in Thai', () => {
  expect(formatDate('2025-05-03', 'th')).toBe('3 พ.ค. 2025');
});

it.each([
  ['en', 'May 1 – May 5, 2025'],
  ['ko', '2025년 5월 1일 – 5월 5일'],
])('states a shared year once in %s', (language, expected) => {
  expect(formatDateRange({ startDate: '2025-05-01', endDate: '2025-05-05' }, language)).toBe(expected);
});

it('states both years of a range that crosses New Year', () => {
  expect(formatDateRange({ startDate: '2026-12-30', endDate: '2027-01-02' }, 'en')).toBe(
    'Dec 30, 2026 – Jan 2, 2027',
  );
});

it('prints one date when endDate is missing', () => {
  expect(formatDateRange({ startDate: '2025-05-01', endDate: null }, 'en')).toBe('May 1, 2025');
});
