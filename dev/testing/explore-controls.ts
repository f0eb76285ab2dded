import { fireEventAsync, screen, waitFor, within } from '@testing-library/react-native';

import { pressControl, renderApp } from './render-app';
import type { TestDeviceOptions } from './test-runtime';

/** Starts the app, opens Explore and waits for its first page. */
export async function openExplore(options: TestDeviceOptions): ReturnType<typeof renderApp> {
  const app = await renderApp(options);
  await pressControl('tab', 'Explore');
  await screen.findAllByTestId('place-row');
  return app;
}

function getItemIndex(element) {
  return element.props.index ?? getItemIndex(element.parent);
}

/** FlashList recycles rows, so their order on screen differs from their order in the tree. */
export function listRowNames(): string[] {
  return screen
    .queryAllByTestId('place-row')
    .sort((a, b) => getItemIndex(a) - getItemIndex(b))
    .map((row) => within(row).getByTestId('place-name').props.children);
}

export async function expectPlaceNames(expectedNames: string[]): Promise<void> {
  await waitFor(() => expect(listRowNames()).toEqual(expectedNames));
}

export async function typeText(fieldLabel: string, text: string): Promise<void> {
  await fireEventAsync.changeText(await screen.findByLabelText(fieldLabel), text);
}
