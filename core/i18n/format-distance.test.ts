import { createI18n } from './create-i18n';
import { formatDistance } from './format-distance';

it.each([
  [0, '0 m'],
  [999.4, '999 m'],
  [999.6, '1.0 km'],
  [12_340, '12.3 km'],
])('formats %d m as %s', (distanceM, expected) => {
  expect(formatDistance(createI18n('en').t, distanceM)).toBe(expected);
});

it('uses the decimal separator of the language', () => {
  expect(formatDistance(createI18n('es').t, 1500)).toBe('1,5 km');
});
