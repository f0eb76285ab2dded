import { act, screen, waitFor } from '@testing-library/react-native';

import { DAY_MS } from '@/core/calendar/korea-date';
import { REGION_CENTERS } from '@/core/geo/regions';
import { HISTORY_APP_URL } from '@/core/links/place-links';
import { offsetNorth } from '@/dev/testing/catalog-fixture';
import { disableDateFormatting, setDeviceTimeZone } from '@/dev/testing/device-calendar';
import { createHistoryEvent } from '@/dev/testing/history-fixture';
import { pressControl, renderApp } from '@/dev/testing/render-app';

const EVENTS = [
  createHistoryEvent({ title: 'Treaty' }),
  createHistoryEvent({ title: 'Coronation', day: 9 }),
  createHistoryEvent({ title: 'Eclipse', month: 2, day: 29, year: 1960 }),
];

async function openHistory({ historyEvents = EVENTS, ...options } = {}) {
  const app = await renderApp({ catalog: { historyEvents }, ...options });
  await pressControl('tab', 'History');
  return app;
}

function expectEvent(title) {
  return waitFor(() => expect(screen.getByTestId('event-title')).toHaveTextContent(title));
}

it("shows the year, title, summary, place and distance of today's event", async () => {
  await openHistory({ position: offsetNorth(REGION_CENTERS.seoul, 2500) });

  await screen.findByText('2.5 km');
  expect(screen.getByTestId('history-card')).toHaveTextContent(/1950.*Treaty.*Summary of Treaty.*Test Site/);
});

it('shows no distance without location', async () => {
  await openHistory({ locationStatus: 'denied' });

  expect(await screen.findByTestId('place-row')).not.toHaveTextContent(/\d k?m/);
});

it('updates the distance after a fix without re-rendering the row', async () => {
  const { services } = await openHistory();
  await screen.findByText('0 m');
  const previousProps = screen.getByTestId('place-name').props;

  await act(async () => services.location.moveTo(offsetNorth(REGION_CENTERS.seoul, 300)));

  await screen.findByText('300 m');
  expect(screen.getByTestId('place-name').props).toBe(previousProps);
});

it('opens a linked place', async () => {
  await openHistory();

  await pressControl('button', /Test Site/);

  expect(await screen.findByRole('heading', { name: 'Test Site' })).toBeOnTheScreen();
});

it('opens the source of the date', async () => {
  const { services } = await openHistory();

  await pressControl('link', /Date source: Wikidata/);

  await waitFor(() =>
    expect(services.links.store.getState().openedUrls).toEqual(['https://www.wikidata.org/wiki/Q1']),
  );
});

it.each([
  ['Lunar month 1, day 8, 660', { year: 660, calendar: 'lunar' }],
  [
    'Jan 8 · Lunar month 12, day 3, 1499',
    { lunarDate: { year: 1499, month: 12, day: 3, isLeapMonth: false } },
  ],
  [
    'Jan 8 · Lunar leap month 11, day 3, 1499',
    { lunarDate: { year: 1499, month: 11, day: 3, isLeapMonth: true } },
  ],
])('labels a lunar date as "%s"', async (expectedLabel, overrides) => {
  await openHistory({ historyEvents: [createHistoryEvent({ title: 'Edict', year: 1500, ...overrides })] });

  expect(await screen.findByText(expectedLabel)).toBeOnTheScreen();
});

it('says when a day has no events', async () => {
  await openHistory();

  await pressControl('button', 'Previous day');

  expect(await screen.findByText('No recorded events for this date')).toBeOnTheScreen();
});

it('steps to 29 February in a common year', async () => {
  await openHistory({ now: '2027-02-28T03:00:00Z' });

  await pressControl('button', 'Next day');

  await expectEvent('Eclipse');
});

it('shows a day chosen in the sheet', async () => {
  await openHistory();

  await pressControl('button', /Choose a day/);
  await pressControl('radio', 'Feb');
  await pressControl('radio', 'Feb 29');

  await expectEvent('Eclipse');
});

it('returns to today', async () => {
  await openHistory();
  await pressControl('button', 'Next day');
  await expectEvent('Coronation');

  await pressControl('button', 'Back to today');

  await expectEvent('Treaty');
});

it.each(['Asia/Bangkok', 'America/Sao_Paulo', 'Asia/Seoul'])(
  'changes day at 15:00 UTC while open in %s, without Intl date formatting',
  async (timeZone) => {
    setDeviceTimeZone(timeZone);
    disableDateFormatting();
    const { services } = await openHistory({ now: '2027-01-08T14:59:59.999Z' });
    await expectEvent('Treaty');

    await act(async () => services.clock.advanceBy(1));

    await expectEvent('Coronation');
  },
);

it('stays on another day over midnight', async () => {
  const { services } = await openHistory({ now: '2027-01-10T03:00:00Z' });
  await pressControl('button', 'Previous day');

  await act(async () => services.clock.advanceBy(DAY_MS));

  await expectEvent('Coronation');
  expect(screen.getByTestId('history-date')).toHaveTextContent('Jan 9');
});

it('returns to today on a second widget tap', async () => {
  const { services } = await renderApp({ catalog: { historyEvents: EVENTS }, launchUrl: HISTORY_APP_URL });
  await pressControl('button', 'Next day');
  await expectEvent('Coronation');

  await act(async () => services.links.receiveUrl(HISTORY_APP_URL));

  await expectEvent('Treaty');
});

it('keeps a stepped day after a widget tap and a visit to another tab', async () => {
  await renderApp({ catalog: { historyEvents: EVENTS }, launchUrl: HISTORY_APP_URL });
  await pressControl('button', 'Next day');

  await pressControl('tab', 'Map');
  await pressControl('tab', 'History');

  expect(screen.getByTestId('history-date')).toHaveTextContent('Jan 9');
  await expectEvent('Coronation');
});

it('previews the three following days, across the end of the year', async () => {
  const historyEvents = [...EVENTS, createHistoryEvent({ title: 'Armistice', month: 12, day: 31 })];

  await openHistory({ historyEvents, now: '2027-12-30T03:00:00Z' });

  const titles = await screen.findAllByTestId('event-row-title');
  expect(titles.map((title) => title.props.children)).toEqual(['Armistice', 'Treaty', 'Coronation']);
});

it('opens the day of a previewed event', async () => {
  await openHistory();

  await pressControl('button', /Eclipse/);

  await expectEvent('Eclipse');
});
