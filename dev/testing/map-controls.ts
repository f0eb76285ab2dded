import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { delay } from 'es-toolkit';

export const MAP_SIZE = { width: 390, height: 844 };

const CAMERA_MOVE_DURATION_MS = 600;

/** Gives the visible map its size. Until then it draws nothing, so other screen tests do not pay for it. */
export async function layOutMap(): Promise<void> {
  await fireEventAsync(await screen.findByTestId('catalog-map'), 'layout', {
    nativeEvent: { layout: MAP_SIZE },
  });
}

/** Lets a camera move run inside `act`, since it reports from timers. */
export async function finishCameraMove(): Promise<void> {
  await act(() => delay(CAMERA_MOVE_DURATION_MS));
}

/** Activates a marker of the offline map as a screen reader does. A pin is named "Name, Category". */
export async function activateMarker(name: string | RegExp): Promise<void> {
  const marker = await screen.findByRole('button', { name });
  await fireEventAsync(marker, 'accessibilityAction', { nativeEvent: { actionName: 'activate' } });
  await finishCameraMove();
}

/** The accessibility labels of the mounted markers, in alphabetical order. */
export function listMarkerLabels(): string[] {
  return screen
    .queryAllByTestId('map-marker')
    .map(({ props }) => props['aria-label'] ?? props.accessibilityLabel)
    .sort();
}
