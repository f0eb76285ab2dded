import { screen, waitFor } from '@testing-library/react-native';

import { pressControl } from '@/dev/testing/render-app';
import { renderSavedTab } from '@/dev/testing/render-saved-tab';
import { createFavorite, createVisit, readUserData } from '@/dev/testing/user-data-fixture';
import fixture from '@/features/personal-data/utils/fixtures/export-version-1.json';

const USER_DATA = { favorites: [createFavorite('tour-1')], visits: [createVisit('tour-1')] };

async function openSettings(userData = USER_DATA) {
  const app = await renderSavedTab(userData);
  await pressControl('button', 'Settings');
  return app;
}

async function confirmClearing() {
  await pressControl('button', 'Clear personal data');
  await pressControl('button', 'Clear everything');
  await screen.findByText('Personal data cleared');
}

it('empties Saved after the confirmation', async () => {
  await openSettings();

  await confirmClearing();
  await pressControl('button', 'Back');

  expect(await screen.findByText('Save places to see them here')).toBeVisible();
});

it('clears nothing when the confirmation is cancelled', async () => {
  const { runtime } = await openSettings();

  await pressControl('button', 'Clear personal data');
  await pressControl('button', 'Cancel');

  expect(await readUserData(runtime.userDatabase)).toEqual(USER_DATA);
});

it('restores cleared data from an exported file', async () => {
  const { runtime, services } = await openSettings();
  await pressControl('button', /Export to a file/);
  await confirmClearing();
  services.documents.setPickedText(services.documents.sharedDocuments[0].text);

  await pressControl('button', /Import from a file/);

  await screen.findByText('Imported. New favourites: 1. New visits: 1.');
  expect(await readUserData(runtime.userDatabase)).toEqual(USER_DATA);
});

it('shares favourites as a dated GPX file', async () => {
  const { services } = await openSettings();

  await pressControl('button', /Export as GPX/);

  await waitFor(() =>
    expect(services.documents.sharedDocuments).toMatchObject([{ fileName: 'dapsa-2027-01-08.gpx' }]),
  );
});

it('says so when there is nothing to export', async () => {
  await openSettings({});

  await pressControl('button', /Export to a file/);

  expect(await screen.findByText(/^Nothing to export yet/)).toBeVisible();
});

it.each([
  [/is not a JSON file/, '{"format":'],
  [/newer version of Dapsa/, JSON.stringify({ ...fixture, version: 2 })],
  [/Visit number 3 /, JSON.stringify({ ...fixture, visits: [...fixture.visits, {}] })],
  [/10 MB limit/, JSON.stringify(fixture).padEnd(11_000_000)],
])('refuses a file with the message %s and changes nothing', async (expectedMessage, text) => {
  const { runtime, services } = await openSettings();
  services.documents.setPickedText(text);

  await pressControl('button', /Import from a file/);

  expect(await screen.findByText(expectedMessage)).toBeVisible();
  expect(await readUserData(runtime.userDatabase)).toEqual(USER_DATA);
});
