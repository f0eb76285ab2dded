import { renderAsync } from '@testing-library/react-native';
import { createRef, type ComponentType } from 'react';
import { I18nextProvider } from 'react-i18next';
import { createStore } from 'zustand/vanilla';

import { REGION_CENTERS } from '@/core/geo/regions';
import { createI18n } from '@/core/i18n/create-i18n';
import type { MapHandle, MapRendererProps } from '@/core/map/map-renderer';
import { getPreloadViewport } from '@/core/map/preload-viewport';
import { ThemeContext, THEMES } from '@/core/theme/use-theme';

import { MAP_SIZE } from './map-controls';

type RendererOptions = Partial<MapRendererProps> & { zoom?: number; scheme?: keyof typeof THEMES };

/** Mounts a map renderer on Seoul City Hall, and returns its props, whose callbacks are mocks. */
export async function renderMapRenderer(
  Renderer: ComponentType<MapRendererProps>,
  { zoom = 12, scheme = 'light', ...overrides }: RendererOptions = {},
) {
  const camera = { ...REGION_CENTERS.seoul, zoom };
  const props = {
    ref: createRef<MapHandle>(),
    cameraStore: createStore(() => camera),
    size: MAP_SIZE,
    bottomInset: 90,
    points: [],
    pointsViewport: getPreloadViewport(camera, MAP_SIZE),
    selectedPlace: null,
    showsUserLocation: false,
    onCameraMove: jest.fn(),
    onCameraRest: jest.fn(),
    onPointPress: jest.fn(),
    onBackgroundPress: jest.fn(),
    ...overrides,
  };
  await renderAsync(
    <I18nextProvider i18n={createI18n('en')}>
      <ThemeContext value={THEMES[scheme]}>
        <Renderer {...props} />
      </ThemeContext>
    </I18nextProvider>,
  );
  return props;
}
