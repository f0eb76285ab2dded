import { addDays, countDaysBetween, getKoreaDate, getKoreaDayStart, getWeekday } from './korea-date';

it('keeps the date until 15:00 UTC', () => {
  expect(getKoreaDate(Date.parse('2026-12-31T14:59:59Z'))).toBe('2026-12-31');
});

it('changes the date at 15:00 UTC', () => {
  expect(getKoreaDate(Date.parse('2026-12-31T15:00:00Z'))).toBe('2027-01-01');
});

it('starts a Korea day at 15:00 UTC of the previous date', () => {
  expect(getKoreaDayStart('2027-01-01')).toBe(Date.parse('2026-12-31T15:00:00Z'));
});

it('adds days across 29 February', () => {
  expect(addDays('2028-02-28', 2)).toBe('2028-03-01');
});

it('counts days across the turn of the year', () => {
  expect(countDaysBetween('2026-12-30', '2027-01-02')).toBe(3);
});

it('returns the weekday of a date', () => {
  expect(getWeekday('2027-01-12')).toBe('tuesday');
});
