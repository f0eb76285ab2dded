import { act, screen, waitFor } from '@testing-library/react-native';

import { addDays, DAY_MS, getKoreaDate, getKoreaDayStart } from '@/core/calendar/korea-date';
import { formatDate } from '@/core/i18n/format-date';
import { disableDateFormatting, setBuddhistCalendar, setDeviceTimeZone } from '@/dev/testing/device-calendar';
import { createDatedFestival } from '@/dev/testing/festival-fixture';
import { listPlaceNames, pressControl, renderApp } from '@/dev/testing/render-app';

const APRIL_TRIP = { startDate: '2027-04-03', endDate: '2027-04-09' };
const FESTIVALS = [
  createDatedFestival('Lights', '2027-01-01/2027-01-08'),
  createDatedFestival('Ice', '2027-01-10/2027-01-20'),
  createDatedFestival('Blossom', '2026-04-01/2026-04-05'),
  createDatedFestival('Tulip', '2027-04-08/2027-04-20'),
];

async function openFestivals(options = {}, tabName = 'Festivals') {
  const app = await renderApp({ catalog: { places: FESTIVALS }, ...options });
  await pressControl('tab', tabName);
  await screen.findAllByTestId('place-row');
  return app;
}

async function pressButtons(...names) {
  for (const name of names) await pressControl('button', name);
}

function expectTripDates(runtime, expectedDates) {
  return waitFor(() => expect(runtime.settings.store.getState().tripDates).toEqual(expectedDates));
}

it.each([
  ['Friday', '2027-01-08T03:00:00Z'],
  ['Sunday', '2027-01-10T03:00:00Z'],
])('lists the festivals of this weekend on %s', async (_weekday, now) => {
  await openFestivals({ now });

  await pressControl('checkbox', 'This weekend');

  await screen.findByRole('heading', { name: 'Dates published' });
  expect(listPlaceNames()).toEqual(['Ice']);
});

it('starts on Ongoing although a trip is stored', async () => {
  await openFestivals({ settings: { tripDates: APRIL_TRIP } });

  expect(listPlaceNames()).toEqual(['Lights']);
});

it('lists published dates, then the labelled usual group with its past dates', async () => {
  await openFestivals({ settings: { tripDates: APRIL_TRIP } });

  await pressControl('checkbox', 'Apr 3 – Apr 9');

  expect(await screen.findByRole('button', { name: /Blossom/ })).toHaveTextContent(
    /Apr 1 – Apr 5, 2026.*Ended/,
  );
  expect(screen.getByRole('heading', { name: 'Usually at this time' })).toBeOnTheScreen();
  expect(listPlaceNames()).toEqual(['Tulip', 'Blossom']);
});

// New York changes to daylight saving on 14 March 2027, and the Azores skip midnight on 28 March.
it.each(['America/New_York', 'Atlantic/Azores', 'Pacific/Kiritimati', 'Pacific/Pago_Pago'])(
  'stores exactly the pressed days in %s',
  async (timeZone) => {
    setDeviceTimeZone(timeZone);
    const { runtime } = await openFestivals();

    await pressButtons('Trip dates', 'Next month', 'Next month', '14', '28', 'Show festivals');

    await expectTripDates(runtime, { startDate: '2027-03-14', endDate: '2027-03-28' });
    expect(await screen.findByText('No festivals on these dates')).toBeOnTheScreen();
  },
);

it('keeps Gregorian years in Thai on a device with a Buddhist calendar', async () => {
  setDeviceTimeZone('Asia/Bangkok');
  setBuddhistCalendar();
  const { runtime } = await openFestivals({ settings: { language: 'th' } }, 'เทศกาล');

  await pressButtons('วันเดินทาง', '31', 'เดือนถัดไป', '1');
  expect(screen.getByText('กุมภาพันธ์ 2027')).toBeOnTheScreen();
  await pressButtons('ดูเทศกาล');

  await expectTripDates(runtime, { startDate: '2027-01-31', endDate: '2027-02-01' });
});

it('stores the pressed days when Intl date formatting throws', async () => {
  disableDateFormatting();
  const { runtime } = await openFestivals();

  await pressButtons('Trip dates', '31', 'Next month', '1', 'Show festivals');

  await expectTripDates(runtime, { startDate: '2027-01-31', endDate: '2027-02-01' });
});

it('keeps the Korea date functions correct after the picker has changed global dayjs state', async () => {
  setDeviceTimeZone('America/New_York');
  await openFestivals({ settings: { language: 'th' } }, 'เทศกาล');

  await pressButtons('วันเดินทาง', '31');

  expect(getKoreaDate(Date.parse('2027-03-13T15:00:00Z'))).toBe('2027-03-14');
  expect(getKoreaDayStart(addDays('2027-03-14', 1))).toBe(Date.parse('2027-03-14T15:00:00Z'));
  expect(formatDate('2027-03-14', 'en')).toBe('Mar 14, 2027');
});

it('stores one pressed day as a trip of one day', async () => {
  const { runtime } = await openFestivals();

  await pressButtons('Trip dates', '12', 'Show festivals');

  await expectTripDates(runtime, { startDate: '2027-01-12', endDate: '2027-01-12' });
});

it('disables the days and months before today in Korea', async () => {
  await openFestivals({ now: '2027-01-07T15:00:00Z' });

  await pressButtons('Trip dates');

  expect(screen.getByRole('button', { name: '7' })).toBeDisabled();
  expect(screen.getByRole('button', { name: '8' })).toBeEnabled();
  expect(screen.getByRole('button', { name: 'Previous month' })).toBeDisabled();
});

it('clears the trip and returns to Ongoing', async () => {
  const { runtime } = await openFestivals({ settings: { tripDates: APRIL_TRIP } });
  await pressControl('checkbox', 'Apr 3 – Apr 9');

  await pressButtons('Apr 3 – Apr 9', 'Clear dates');

  await expectTripDates(runtime, null);
  expect(screen.getByRole('tab', { name: /^Ongoing/ })).toBeSelected();
});

it('returns to Ongoing when the selected trip has passed', async () => {
  const { services } = await openFestivals({
    now: '2027-04-09T03:00:00Z',
    settings: { tripDates: APRIL_TRIP },
  });
  await pressControl('checkbox', 'Apr 9');

  await act(async () => services.clock.advanceBy(DAY_MS));

  expect(await screen.findByRole('button', { name: 'Trip dates' })).toBeOnTheScreen();
  expect(screen.getByRole('tab', { name: /^Ongoing/ })).toBeSelected();
});
