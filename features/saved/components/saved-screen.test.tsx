import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { createPlace } from '@/dev/testing/catalog-fixture';
import { listPlaceNames, pressControl } from '@/dev/testing/render-app';
import { renderSavedTab } from '@/dev/testing/render-saved-tab';
import { installTestCatalog } from '@/dev/testing/test-runtime';
import { createFavorite, createVisit, readUserData } from '@/dev/testing/user-data-fixture';

const EMPTY_MESSAGE = 'Save places to see them here';
const PALACE = createPlace({
  id: 'tour-1',
  name: 'North Palace',
  mergedIds: ['khs-1'],
  imageUrl: 'https://photos.example/1.jpg',
});
const TEMPLE = createPlace({ id: 'tour-2', name: 'Pine Temple' });

const openSaved = (userData, options) =>
  renderSavedTab(userData, { catalog: { places: [PALACE, TEMPLE] }, ...options });
const findPalaceRow = () => screen.findByRole('button', { name: /North Palace/ });
const swipePalaceRow = async () => fireEventAsync(await findPalaceRow(), 'swipeableOpen', 'left');

describe('favourites', () => {
  it('shows a saved place, and the empty message again after a swipe', async () => {
    const { services } = await openSaved();
    await screen.findByText(EMPTY_MESSAGE);
    await act(async () => services.links.receiveUrl('dapsa://place/tour-1'));
    await pressControl('button', 'Save');
    await pressControl('button', 'Back');
    await pressControl('tab', 'Saved');

    await swipePalaceRow();

    expect(await screen.findByText(EMPTY_MESSAGE)).toBeVisible();
  });

  it('opens the place on a press', async () => {
    await openSaved({ favorites: [createFavorite('tour-1')] });

    await pressControl('button', /North Palace/);

    expect(await screen.findByRole('button', { name: 'Unsave' })).toBeVisible();
  });

  it('removes a favourite through the accessibility action', async () => {
    await openSaved({ favorites: [createFavorite('tour-1')] });
    const row = await findPalaceRow();
    expect(row).toHaveProp('accessibilityActions', [{ name: 'remove', label: 'Remove' }]);

    await fireEventAsync(row, 'accessibilityAction', { nativeEvent: { actionName: 'remove' } });

    expect(await screen.findByText(EMPTY_MESSAGE)).toBeVisible();
  });

  it('restores the stored rows of a merged place on Undo', async () => {
    const favorites = [createFavorite('tour-1', 2), createFavorite('khs-1', 1)];
    const { runtime } = await openSaved({ favorites });
    await swipePalaceRow();
    await screen.findByText(EMPTY_MESSAGE);

    await pressControl('button', 'Undo');

    await findPalaceRow();
    expect(await readUserData(runtime.userDatabase)).toMatchObject({ favorites });
  });

  it('keeps the card and reports the failure when the removal cannot be written', async () => {
    const { runtime } = await openSaved({ favorites: [createFavorite('tour-1')] });
    jest.spyOn(runtime.userDatabase, 'write').mockRejectedValue(new Error('disk full'));

    await swipePalaceRow();

    expect(await screen.findByText('That did not work. Please try again.')).toBeVisible();
    expect(listPlaceNames()).toEqual(['North Palace']);
  });
});

describe('visits', () => {
  it('dates a visit by the Korea day', async () => {
    await openSaved({
      visits: [createVisit('tour-1', { source: 'auto', visitedAt: Date.parse('2026-12-31T15:00:00Z') })],
    });

    await pressControl('tab', 'Visits');

    expect(await screen.findByText('Jan 1, 2027 · Detected')).toBeVisible();
  });

  it('restores a deleted visit on Undo, also from another segment', async () => {
    const visits = [createVisit('khs-1', { source: 'auto' })];
    const { runtime } = await openSaved({ visits });
    await pressControl('tab', 'Visits');
    await swipePalaceRow();
    await screen.findByText('No visits yet');
    await pressControl('tab', 'Favourites');

    await pressControl('button', 'Undo');

    await pressControl('tab', 'Visits');
    await findPalaceRow();
    expect(await readUserData(runtime.userDatabase)).toMatchObject({ visits });
  });

  it('loads 5,000 visits a page at a time', async () => {
    await openSaved({
      visits: Array.from({ length: 5000 }, (_, index) => createVisit('tour-1', { id: `visit-${index}` })),
    });
    await pressControl('tab', 'Visits');
    await screen.findAllByText('North Palace');
    const list = screen.UNSAFE_getByProps({ testID: 'saved-list' });
    expect(list.props.data).toHaveLength(50);

    await fireEventAsync(screen.getByTestId('saved-list'), 'endReached');

    await waitFor(() => expect(list.props.data).toHaveLength(100));
  });
});

it('hides and counts the entries of a place that an update removes', async () => {
  const { runtime } = await openSaved({
    favorites: [createFavorite('tour-1'), createFavorite('tour-2')],
    visits: [createVisit('tour-2')],
  });
  await findPalaceRow();

  await act(() => installTestCatalog(runtime, { contentVersion: 2, places: [PALACE] }));

  await screen.findByText(/^2 entries are hidden/);
  await waitFor(() => expect(listPlaceNames()).toEqual(['North Palace']));
});

it('prefetches the photos of favourites once cellular changes to Wi-Fi', async () => {
  const favorites = [createFavorite('khs-1'), createFavorite('tour-2')];
  const { services } = await openSaved({ favorites }, { connectionType: 'metered' });
  await screen.findByText('Photos ready for offline: 0 of 1. The rest download on Wi-Fi.');
  // Wi-Fi also starts an update check.
  jest.spyOn(globalThis, 'fetch').mockResolvedValue(new Response(null, { status: 204 }));

  await act(async () => services.network.setConnectionType('wifi'));

  await screen.findByText('Photos ready for offline: 1 of 1');
  expect([...services.photoCache.cachedUrls]).toEqual([PALACE.imageUrl]);
});
