import { act, renderHookAsync } from '@testing-library/react-native';

import { REGION_CENTERS } from '@/core/geo/regions';
import { createTestServices } from '@/dev/testing/test-runtime';
import { createRuntime } from '@/services/runtime/runtime';
import { RuntimeContext } from '@/services/runtime/runtime-context';

import { useEnableLocation } from './use-enable-location';
import { useLocationWatcher } from './use-location-watcher';

async function renderWithRuntime(useHook, services = createTestServices()) {
  const runtime = createRuntime(services);
  const { result } = await renderHookAsync(useHook, {
    wrapper: ({ children }) => <RuntimeContext value={runtime}>{children}</RuntimeContext>,
  });
  return { services, result, getState: runtime.locationStore.getState };
}

describe('useLocationWatcher', () => {
  it('starts from the last known fix and follows the device', async () => {
    const { services, getState } = await renderWithRuntime(useLocationWatcher);
    expect(getState().fix).toMatchObject(REGION_CENTERS.seoul);

    services.location.moveTo(REGION_CENTERS.busan);

    expect(getState().fix).toMatchObject(REGION_CENTERS.busan);
  });

  it('stops watching in the background', async () => {
    const { services, getState } = await renderWithRuntime(useLocationWatcher);

    await act(async () => services.appState.setActive(false));
    services.location.moveTo(REGION_CENTERS.busan);

    expect(getState().fix).toMatchObject(REGION_CENTERS.seoul);
  });

  it('drops the fix on resume after the permission was revoked', async () => {
    const { services, getState } = await renderWithRuntime(useLocationWatcher);

    await act(async () => services.appState.setActive(false));
    services.location.store.setState({ status: 'denied' });
    await act(async () => services.appState.setActive(true));

    expect(getState()).toMatchObject({ permission: { status: 'denied' }, fix: null });
  });

  it('has no fix while the location switch is off', async () => {
    const services = createTestServices({ position: null });
    jest
      .spyOn(services.location, 'watchFixes')
      .mockRejectedValue(new Error('Location services are disabled'));

    const { getState } = await renderWithRuntime(useLocationWatcher, services);

    expect(getState()).toMatchObject({ permission: { status: 'while-using' }, fix: null });
  });
});

describe('useEnableLocation', () => {
  it('shows the system prompt while one is available', async () => {
    const { result, getState } = await renderWithRuntime(
      useEnableLocation,
      createTestServices({ locationStatus: 'undetermined' }),
    );

    await result.current();

    expect(getState().permission.status).toBe('while-using');
  });

  it('opens the system settings after a refusal', async () => {
    const { services, result } = await renderWithRuntime(
      useEnableLocation,
      createTestServices({ locationStatus: 'denied' }),
    );
    const openSystemSettings = jest.spyOn(services, 'openSystemSettings').mockResolvedValue();

    await result.current();

    expect(openSystemSettings).toHaveBeenCalledTimes(1);
  });
});
