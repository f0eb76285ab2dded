import { screen } from '@testing-library/react-native';

import { pressControl, renderApp } from '@/dev/testing/render-app';

const mockReportNoticesLoad = jest.fn();

jest.mock('@/features/settings/utils/license-notices.json', () => {
  mockReportNoticesLoad();
  return jest.requireActual('@/features/settings/utils/license-notices.json');
});

async function openSettings() {
  await renderApp();
  await pressControl('button', 'Settings');
}

// A module loads once per test file, so this test is first.
it('loads the notices only when the screen opens', async () => {
  await openSettings();
  expect(mockReportNoticesLoad).not.toHaveBeenCalled();

  await pressControl('button', 'Licences');

  expect(mockReportNoticesLoad).toHaveBeenCalled();
});

it('mounts only the rows near the viewport', async () => {
  await openSettings();

  await pressControl('button', 'Licences');

  expect(await screen.findByText('@babel/runtime')).toBeOnTheScreen();
  expect(screen.queryByText('zustand')).toBeNull();
});

it('shows the copyright line and the terms of a transitive dependency', async () => {
  await openSettings();
  await pressControl('button', 'Licences');

  await pressControl('button', '@babel/runtime');

  expect(await screen.findByText(/^Copyright .* Sebastian McKenzie/)).toBeVisible();
  expect(screen.getByText(/^Permission is hereby granted/)).toBeVisible();
});
