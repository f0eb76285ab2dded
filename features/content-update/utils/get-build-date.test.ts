import { getBuildDate } from './get-build-date';

const INSTALLED_AT = Date.parse('2027-01-08T03:00:00Z');

it('returns the Korea date of a version that is a Unix time', () => {
  const version = Date.parse('2027-01-05T15:00:00Z') / 1000;

  expect(getBuildDate(version, INSTALLED_AT)).toBe('2027-01-06');
});

it.each([7, 20270108, 2027010801, Number.MAX_SAFE_INTEGER])('returns null for version %d', (version) => {
  expect(getBuildDate(version, INSTALLED_AT)).toBeNull();
});
