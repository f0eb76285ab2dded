import { render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';

import { createI18n } from '@/core/i18n/create-i18n';

import { SegmentedControl } from './segmented-control';

it.each([
  ['en', 'Ended 12,345'],
  ['id', 'Ended 12.345'],
])('groups the digits of a count in %s', (language, expectedName) => {
  const segments = [{ value: 'ended', label: 'Ended', count: 12_345 }];

  render(
    <I18nextProvider i18n={createI18n(language)}>
      <SegmentedControl segments={segments} selectedValue="ended" onSelect={jest.fn()} />
    </I18nextProvider>,
  );

  expect(screen.getByRole('tab', { name: expectedName })).toBeOnTheScreen();
});
