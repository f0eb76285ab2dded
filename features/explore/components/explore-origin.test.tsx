import { act, screen } from '@testing-library/react-native';

import { REGION_CENTERS } from '@/core/geo/regions';
import { createPlace, offsetNorth } from '@/dev/testing/catalog-fixture';
import { GYEONGJU, IN_GYEONGJU } from '@/dev/testing/district-fixture';
import { expectPlaceNames, listRowNames, openExplore, typeText } from '@/dev/testing/explore-controls';
import { pressControl } from '@/dev/testing/render-app';

const BANGKOK = { lat: 13.75, lng: 100.5 };

const catalog = {
  districts: [GYEONGJU],
  places: [
    createPlace({ id: 'tour-1', name: 'Palace' }),
    createPlace({ id: 'tour-2', name: 'Tomb', ...IN_GYEONGJU }),
    createPlace({ id: 'tour-3', name: 'Harbour', region: 'busan', ...REGION_CENTERS.busan }),
  ],
};
const BY_NAME = ['Harbour', 'Palace', 'Tomb'];
const FROM_SEOUL = ['Palace', 'Tomb', 'Harbour'];
const FROM_GYEONGJU = ['Tomb', 'Harbour', 'Palace'];
const FROM_BUSAN = ['Harbour', 'Tomb', 'Palace'];

describe('without a location', () => {
  it('sorts by name and says so', async () => {
    await openExplore({ catalog, locationStatus: 'denied' });

    await expectPlaceNames(BY_NAME);
    expect(screen.getByText('Location is off, so places are sorted by name.')).toBeOnTheScreen();
  });

  it('sorts by distance once the user enables location', async () => {
    await openExplore({ catalog, locationStatus: 'undetermined' });

    await pressControl('button', /Enable location/);

    await expectPlaceNames(FROM_SEOUL);
  });

  it('sorts by distance when the first fix arrives', async () => {
    const { services } = await openExplore({ catalog, position: null });
    await screen.findByText(/until your location is found/);

    act(() => services.location.moveTo(REGION_CENTERS.busan));

    await expectPlaceNames(FROM_BUSAN);
  });
});

describe('as fixes arrive', () => {
  it('does not render the list again after a short move', async () => {
    const { services } = await openExplore({ catalog });
    await expectPlaceNames(FROM_SEOUL);
    const rowProps = screen.getByText('Palace').props;
    const headerProps = screen.getByTestId('explore-count').props;

    act(() => services.location.moveTo(offsetNorth(REGION_CENTERS.seoul, 100)));

    expect(screen.getByText('Palace').props).toBe(rowProps);
    expect(screen.getByTestId('explore-count').props).toBe(headerProps);
  });

  it('keeps the order after a long move until the user refreshes', async () => {
    const { services } = await openExplore({ catalog });
    act(() => services.location.moveTo(REGION_CENTERS.busan));
    await screen.findByRole('button', { name: 'Refresh from here' });
    expect(listRowNames()).toEqual(FROM_SEOUL);

    await pressControl('button', 'Refresh from here');

    await expectPlaceNames(FROM_BUSAN);
    expect(screen.queryByRole('button', { name: 'Refresh from here' })).toBeNull();
  });
});

describe('abroad', () => {
  it('offers cities and shows no distances', async () => {
    await openExplore({ catalog, position: BANGKOK });

    expect(await screen.findByText('Where are you headed?')).toBeOnTheScreen();
    expect(screen.queryByText(/ km$/)).toBeNull();
  });

  it('measures from the offered city that the user picks', async () => {
    await openExplore({ catalog, position: BANGKOK });

    await pressControl('radio', 'Gyeongju');

    await expectPlaceNames(FROM_GYEONGJU);
    expect(screen.queryByText('Where are you headed?')).toBeNull();
  });

  it('sorts by distance on arrival in Korea', async () => {
    const { services } = await openExplore({ catalog, position: BANGKOK });

    act(() => services.location.moveTo(REGION_CENTERS.seoul));

    await expectPlaceNames(FROM_SEOUL);
  });
});

describe('origin sheet', () => {
  it('measures from a city searched in another script, and leaves the fix unchanged', async () => {
    const { runtime } = await openExplore({ catalog });
    await pressControl('button', 'My location');

    await typeText('City or district', '慶州');
    await pressControl('radio', /Gyeongju/);

    await expectPlaceNames(FROM_GYEONGJU);
    expect(screen.getByLabelText('Gyeongju')).toBeOnTheScreen();
    expect(runtime.locationStore.getState().fix).toMatchObject(REGION_CENTERS.seoul);
  });

  it('measures from the map centre', async () => {
    const { runtime } = await openExplore({ catalog });
    act(() => runtime.mapCenterStore.setState(REGION_CENTERS.busan));

    await pressControl('button', 'My location');
    await pressControl('radio', 'Map centre');

    await expectPlaceNames(FROM_BUSAN);
  });

  it('says when no area matches', async () => {
    await openExplore({ catalog });
    await pressControl('button', 'My location');

    await typeText('City or district', 'bangkok');

    expect(await screen.findByText(/No city or district has that name/)).toBeOnTheScreen();
  });
});
