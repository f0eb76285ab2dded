import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { REGION_CENTERS } from '@/core/geo/regions';
import { disableDateFormatting, setBuddhistCalendar, setDeviceTimeZone } from '@/dev/testing/device-calendar';
import { createDatedFestival } from '@/dev/testing/festival-fixture';
import { layOutMap } from '@/dev/testing/map-controls';
import { listPlaceNames, pressControl, renderApp } from '@/dev/testing/render-app';

const IN_BUSAN = { region: 'busan', ...REGION_CENTERS.busan };
const FESTIVALS = [
  createDatedFestival('Lantern', '2025-05-01/2025-05-05'),
  createDatedFestival('Rose', '2025-05-06/2025-05-10'),
  createDatedFestival('Sand', '2025-05-20/2025-05-22', IN_BUSAN),
  createDatedFestival('Canola', '2025-04-01/2025-04-09', IN_BUSAN),
];

async function openFestivals(options = {}) {
  const app = await renderApp({ now: '2025-05-03T03:00:00Z', catalog: { places: FESTIVALS }, ...options });
  await pressControl('tab', 'Festivals');
  await screen.findByRole('tab', { name: /^Ongoing \d/ });
  return app;
}

async function selectRegion(regionName) {
  await pressControl('button', 'All regions');
  await pressControl('radio', regionName);
}

it('lists a festival as ongoing on a device with a Buddhist calendar', async () => {
  setBuddhistCalendar();

  await openFestivals();

  expect(new Date('2025-05-03').toLocaleDateString()).toContain('2568');
  expect(await screen.findByTestId('place-row')).toHaveTextContent(
    /Lantern.*May 1 – May 5, 2025.*Seoul.*Ongoing/,
  );
  expect(screen.getByRole('tab', { name: 'Ongoing 1' })).toBeSelected();
});

it('lists only the upcoming festivals of the selected region', async () => {
  await openFestivals();

  await pressControl('tab', 'Upcoming 2');
  await selectRegion('Busan');

  await waitFor(() => expect(listPlaceNames()).toEqual(['Sand']));
  expect(await screen.findByRole('tab', { name: 'Upcoming 1' })).toBeSelected();
});

it('offers all 17 regions with their festival counts', async () => {
  await openFestivals();

  await pressControl('button', 'All regions');

  await waitFor(() => expect(screen.getByRole('radio', { name: 'Seoul' })).toHaveTextContent(/Seoul1/));
  expect(screen.getAllByRole('radio', { checked: false })).toHaveLength(17);
});

it('applies the filter of the list to the map', async () => {
  await openFestivals();
  await pressControl('tab', 'Upcoming 2');
  await selectRegion('Busan');

  await pressControl('button', 'Map view');
  await layOutMap();

  expect(await screen.findByTestId('map-marker')).toHaveAccessibleName('Sand, Festival');
});

it.each(['Asia/Bangkok', 'America/Sao_Paulo', 'Asia/Seoul'])(
  'changes status at 15:00 UTC while open in %s, without Intl date formatting',
  async (timeZone) => {
    setDeviceTimeZone(timeZone);
    disableDateFormatting();
    const { services } = await openFestivals({ now: '2025-05-05T14:59:59.999Z' });
    await waitFor(() => expect(listPlaceNames()).toEqual(['Lantern']));

    await act(async () => services.clock.advanceBy(1));

    await waitFor(() => expect(listPlaceNames()).toEqual(['Rose']));
    expect(await screen.findByRole('tab', { name: 'Ended 2' })).toBeOnTheScreen();
  },
);

it('changes the status on Place detail at Korean midnight', async () => {
  const { services } = await openFestivals({ now: '2025-05-05T14:59:59.999Z' });
  await pressControl('button', /Lantern/);
  expect(await screen.findByTestId('place-detail')).toHaveTextContent(/Ongoing/);

  await act(async () => services.clock.advanceBy(1));

  await waitFor(() => expect(screen.getByTestId('place-detail')).toHaveTextContent(/May 5, 2025Ended/));
});

it('counts down to an upcoming festival', async () => {
  await openFestivals();

  await pressControl('tab', 'Upcoming 2');

  expect(await screen.findByText('Starts in 3 days')).toBeOnTheScreen();
});

it('offers all regions when the selected one has no festival', async () => {
  await openFestivals();
  await selectRegion('Jeju');
  await screen.findByText('No festivals on today');

  await pressControl('button', 'Show all regions');

  await waitFor(() => expect(listPlaceNames()).toEqual(['Lantern']));
});

it('reloads the list after a failed read', async () => {
  const { runtime } = await openFestivals();
  await screen.findByText('Lantern');
  jest.spyOn(runtime.catalog, 'read').mockRejectedValueOnce(new Error('disk I/O error'));
  await pressControl('tab', 'Ended 1');

  await pressControl('button', 'Try again');

  await waitFor(() => expect(listPlaceNames()).toEqual(['Canola']));
});

it('reads a long list one page at a time', async () => {
  const places = Array.from({ length: 120 }, (_, index) =>
    createDatedFestival(`Festival ${index}`, '2025-05-01/2025-05-05'),
  );
  await openFestivals({ catalog: { places } });
  const getList = () => screen.UNSAFE_getByProps({ testID: 'festival-list' });
  await waitFor(() => expect(getList().props.data).toHaveLength(50));

  await fireEventAsync(screen.getByTestId('festival-list'), 'endReached');

  await waitFor(() => expect(getList().props.data).toHaveLength(100));
});
