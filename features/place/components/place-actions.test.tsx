import { act, screen, waitFor } from '@testing-library/react-native';

import { DAY_MS } from '@/core/calendar/korea-date';
import { listFavorites } from '@/core/user-data/favorites';
import { listVisits } from '@/core/user-data/visits';
import { pressControl } from '@/dev/testing/render-app';
import { renderPlaceDetail } from '@/dev/testing/render-place-detail';

function findButton(name) {
  return screen.findByRole('button', { name });
}

it('saves and unsaves the place', async () => {
  const { userDatabase } = (await renderPlaceDetail()).runtime;

  await pressControl('button', 'Save');
  await findButton('Unsave');
  const favorites = await userDatabase.read(listFavorites);
  await pressControl('button', 'Unsave');
  await findButton('Save');

  expect(favorites).toMatchObject([{ placeId: 'tour-1' }]);
  expect(await userDatabase.read(listFavorites)).toEqual([]);
});

describe('Mark as visited', () => {
  it('records a manual visit and shows its Korea date', async () => {
    const { userDatabase } = (await renderPlaceDetail({}, { now: '2027-01-08T15:30:00Z' })).runtime;

    await pressControl('button', 'Mark as visited');

    expect(await screen.findByText('Jan 9, 2027')).toBeVisible();
    expect(await userDatabase.read(listVisits)).toMatchObject([{ placeId: 'tour-1', source: 'manual' }]);
  });

  it('records another visit on a later day', async () => {
    const { services } = await renderPlaceDetail();
    await pressControl('button', 'Mark as visited');
    await findButton('Visited today');

    act(() => services.clock.advanceBy(DAY_MS));
    await pressControl('button', 'Mark as visited');

    expect(await screen.findByText('2 visits')).toBeVisible();
    expect(screen.getByText('Jan 9, 2027 · Jan 8, 2027')).toBeVisible();
  });

  it('deletes the visit on a second press', async () => {
    const { userDatabase } = (await renderPlaceDetail()).runtime;
    await pressControl('button', 'Mark as visited');

    await pressControl('button', 'Visited today');

    expect(await findButton('Mark as visited')).toBeVisible();
    expect(await userDatabase.read(listVisits)).toEqual([]);
  });
});

describe('Open in the map app', () => {
  async function startHandoff(handledSchemes) {
    const { links } = (await renderPlaceDetail({ lat: 37.5, lng: 127 })).services;
    links.store.setState({ handledSchemes });
    await pressControl('button', 'Open in the map app');
    return links.store;
  }

  it('opens the system map app when it is the only one', async () => {
    const linkStore = await startHandoff(['geo']);

    await waitFor(() =>
      expect(linkStore.getState().openedUrls).toEqual(['geo:37.5,127?q=37.5,127(North%20Palace)']),
    );
  });

  it('offers only the installed apps', async () => {
    await startHandoff(['geo', 'nmap']);

    expect(await findButton('Naver Map')).toBeVisible();
    expect(await findButton('Default map app')).toBeVisible();
    expect(screen.queryByText('KakaoMap')).toBeNull();
  });

  it('opens the chosen app and closes the chooser', async () => {
    const linkStore = await startHandoff(['geo', 'nmap', 'kakaomap']);

    await pressControl('button', 'KakaoMap');

    await waitFor(() => expect(linkStore.getState().openedUrls).toEqual(['kakaomap://look?p=37.5,127']));
    expect(screen.queryByText('Naver Map')).toBeNull();
  });

  it('shows a message when no app opens', async () => {
    await startHandoff([]);

    expect(await screen.findByText(/No map app could be opened/)).toBeVisible();
  });
});

it('shows the place on Map with its card', async () => {
  await renderPlaceDetail();

  await pressControl('button', 'Show on map');

  expect(await screen.findByRole('tab', { name: 'Map' })).toBeSelected();
  expect(await screen.findByText('North Palace')).toBeVisible();
});
