import { getKoreaDate } from '@/core/calendar/korea-date';
import { createFakeAppState } from '@/dev/fakes/fake-app-state';

import { createExpoClockService } from './expo-clock-service';

beforeEach(() => jest.useFakeTimers({ now: Date.parse('2027-01-08T14:59:50Z') }));
afterEach(() => jest.useRealTimers());

it('notifies at Korean midnight', () => {
  const clock = createExpoClockService(createFakeAppState());
  const dates = [];
  clock.subscribe(() => dates.push(getKoreaDate(clock.getNow())));

  jest.advanceTimersByTime(10_000);

  expect(dates).toEqual(['2027-01-09']);
});

it('notifies on resume', () => {
  const appState = createFakeAppState();
  const listener = jest.fn();
  createExpoClockService(appState).subscribe(listener);

  appState.setActive(true);

  expect(listener).toHaveBeenCalledTimes(1);
});

it('stops after unsubscribe', () => {
  const listener = jest.fn();
  const unsubscribe = createExpoClockService(createFakeAppState()).subscribe(listener);

  unsubscribe();
  jest.advanceTimersByTime(120_000);

  expect(listener).not.toHaveBeenCalled();
});
