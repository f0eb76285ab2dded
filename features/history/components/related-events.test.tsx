import { screen } from '@testing-library/react-native';

import { buildPlaceAppUrl } from '@/core/links/place-links';
import { createHistoryEvent } from '@/dev/testing/history-fixture';
import { pressControl, renderApp } from '@/dev/testing/render-app';

const historyEvents = [1, 2, 3, 4, 5, 6].map((month) =>
  createHistoryEvent({ title: `Event ${month}`, month }),
);

beforeEach(() => renderApp({ catalog: { historyEvents }, launchUrl: buildPlaceAppUrl('tour-1') }));

it('shows four events until the list is expanded', async () => {
  expect(await screen.findAllByTestId('event-row-title')).toHaveLength(4);

  await pressControl('button', 'Show all 6 events');

  expect(screen.getAllByTestId('event-row-title')).toHaveLength(6);
});

it('opens History on the day of an event', async () => {
  await pressControl('button', /Event 3/);

  expect(await screen.findByText('Summary of Event 3.')).toBeOnTheScreen();
  expect(screen.getByTestId('history-date')).toHaveTextContent('Mar 8');
});
