import { act, screen, waitFor } from '@testing-library/react-native';

import { pressControl } from '@/dev/testing/render-app';
import { renderPlaceDetail } from '@/dev/testing/render-place-detail';

it('translates clear facts and omits the missing ones', async () => {
  await renderPlaceDetail({ visitorInformation: { hours: '09:10~18:20', fee: '4500원' } });

  expect(screen.getByText('09:10–18:20')).toBeVisible();
  expect(screen.getByText('4,500 won')).toBeVisible();
  expect(screen.queryByText(/Parking|Closing days|Phone|Website|as published/)).toBeNull();
});

it('shows an unclear fact as published and labels it as Korean', async () => {
  await renderPlaceDetail({ visitorInformation: { hours: '물때에 따라 다름' } });

  expect(screen.getByText('물때에 따라 다름')).toBeVisible();
  expect(screen.getByText('In Korean, as published')).toBeVisible();
});

it('warns of a closing day from Korean midnight', async () => {
  const { services } = await renderPlaceDetail(
    { closedWeekdays: ['tuesday'] },
    { now: '2027-01-11T14:59:00Z' },
  );
  expect(screen.getByText('Closed every Tuesday')).toBeVisible();
  expect(screen.queryByText('Usually closed today')).toBeNull();

  act(() => services.clock.advanceBy(60_000));

  expect(await screen.findByText('Usually closed today')).toBeVisible();
});

it.each([
  ['allowed', 'Pets allowed'],
  ['partial', 'Pets allowed in some areas'],
  ['not-allowed', 'Pets not allowed'],
  ['unknown', 'No information'],
])('states the pet policy %s', async (petPolicy, expected) => {
  await renderPlaceDetail({ petPolicy });

  expect(screen.getByText(expected)).toBeVisible();
});

it('lists the pet conditions', async () => {
  await renderPlaceDetail({ petPolicy: 'allowed', petConditions: '목줄 착용\n잔디밭 출입 금지' });

  expect(screen.getByText(/Keep on a leash/)).toBeVisible();
  expect(screen.getByText('잔디밭 출입 금지')).toBeVisible();
});

it.each([
  [/02-000-1234/, 'tel:+8220001234'],
  [/palace\.example/, 'https://palace.example/en'],
])('opens the link %s', async (linkName, expectedUrl) => {
  const { services } = await renderPlaceDetail({
    visitorInformation: { phone: '관리소 02-000-1234' },
    website: 'https://palace.example/en',
  });

  await pressControl('link', linkName);

  await waitFor(() => expect(services.links.store.getState().openedUrls).toEqual([expectedUrl]));
});

it('shows a message on a device that cannot dial', async () => {
  const { services } = await renderPlaceDetail({ visitorInformation: { phone: '02-000-1234' } });
  services.links.store.setState({ handledSchemes: [] });

  await pressControl('link', /02-000-1234/);

  expect(await screen.findByText('No app on this device can open it.')).toBeVisible();
});

it('offers no link for a website of another scheme', async () => {
  await renderPlaceDetail({ website: 'ftp://palace.example/' });

  expect(screen.queryByRole('link')).toBeNull();
});
