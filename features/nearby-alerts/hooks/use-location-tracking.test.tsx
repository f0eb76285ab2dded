import { act, waitFor } from '@testing-library/react-native';

import { MINUTE_MS } from '@/core/calendar/korea-date';
import { getDwellState } from '@/core/user-data/dwell-state';
import { listVisits } from '@/core/user-data/visits';
import { renderApp } from '@/dev/testing/render-app';
import { getPositionAt } from '@/dev/testing/tracked-device';
import { runLocationTask } from '@/features/nearby-alerts/utils/location-task';

function waitForDwellCount({ userDatabase }, expectedCount) {
  return waitFor(async () =>
    expect((await userDatabase.read(getDwellState)).dwells).toHaveLength(expectedCount),
  );
}

async function listVisitsAfterTenMinutes(runtime) {
  await act(async () => runtime.services.clock.advanceBy(10 * MINUTE_MS));
  // Runs are queued, so an empty one completes after every earlier run.
  await act(() => runLocationTask(runtime, []));
  return runtime.userDatabase.read(listVisits);
}

describe('with "always" permission', () => {
  it('starts tracking at launch and stops when both features are off', async () => {
    const { services, runtime } = await renderApp({ locationStatus: 'always' });
    await waitFor(() => expect(services.tracking.store.getState().notice).not.toBeNull());

    await act(() => runtime.settings.update({ autoVisitOn: false }));

    await waitFor(() => expect(services.tracking.store.getState().notice).toBeNull());
  });

  it('translates the tracking notice and the channel name when the language changes', async () => {
    const { services, runtime } = await renderApp({ locationStatus: 'always', settings: { alertsOn: true } });

    await act(() => runtime.settings.update({ language: 'ko' }));

    await waitFor(() => expect(services.tracking.store.getState().notice.title).toBe('주변 장소 확인 중'));
    expect(services.notifications.store.getState().channelName).toBe('주변 알림');
  });
});

describe('with "while using" permission', () => {
  it('records a visit without tracking when the user arrives and stands still', async () => {
    const { services, runtime } = await renderApp({ position: getPositionAt(500) });
    await waitFor(() => expect(runtime.locationStore.getState().fix).not.toBeNull());

    await act(async () => services.location.moveTo(getPositionAt(20)));

    expect(await listVisitsAfterTenMinutes(runtime)).toMatchObject([{ placeId: 'tour-1', source: 'auto' }]);
    expect(services.tracking.store.getState().notice).toBeNull();
  });

  it.each([
    ['the signal is lost', ({ location }) => location.store.setState({ position: null })],
    ['the app leaves the foreground', ({ appState }) => appState.setActive(false)],
  ])('records no visit after %s', async (_name, interruptFixes) => {
    const { services, runtime } = await renderApp();
    await waitForDwellCount(runtime, 1);

    await act(async () => interruptFixes(services));

    expect(await listVisitsAfterTenMinutes(runtime)).toEqual([]);
  });

  it('drops the dwell state when visits are switched off', async () => {
    const { runtime } = await renderApp();
    await waitForDwellCount(runtime, 1);

    await act(() => runtime.settings.update({ autoVisitOn: false }));

    await waitForDwellCount(runtime, 0);
  });
});
