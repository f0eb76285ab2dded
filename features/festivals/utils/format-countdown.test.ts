import { createI18n } from '@/core/i18n/create-i18n';

import { formatCountdown } from './format-countdown';

const { t } = createI18n('en');

it.each([
  ['2027-02-26', 'Starts in 3 days'],
  ['2027-02-28', 'Starts tomorrow'],
  ['2027-03-01', null],
  ['2027-03-31', '30 days left'],
  ['2027-04-29', 'Ends tomorrow'],
  ['2027-04-30', 'Ends today'],
  ['2027-05-01', null],
])('on %s describes a festival of March and April as %p', (today, expectedText) => {
  expect(formatCountdown(t, { startDate: '2027-03-01', endDate: '2027-04-30' }, today)).toBe(expectedText);
});
