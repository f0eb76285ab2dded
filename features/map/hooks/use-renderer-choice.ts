import { useState, type ComponentType } from 'react';

import type { MapRendererProps } from '@/core/map/map-renderer';
import { useConnectionType } from '@/services/network/use-connection-type';
import { useServices } from '@/services/runtime/runtime-context';

import { CatalogOfflineMap } from '../components/catalog-offline-map';

export type RendererChoice = Readonly<{
  Renderer: ComponentType<MapRendererProps>;
  usesTiles: boolean;
  /** Null when the build has no Google key. */
  switchRenderer: (() => void) | null;
}>;

/** Chooses the tile map while online. A choice by hand holds for the connection state it was made in. */
export function useRendererChoice(): RendererChoice {
  const { TileMap } = useServices();
  const connection = useConnectionType() === 'offline' ? 'offline' : 'online';
  const [usesTilesByConnection, setUsesTilesByConnection] = useState({ online: true, offline: false });
  if (!TileMap) return { Renderer: CatalogOfflineMap, usesTiles: false, switchRenderer: null };

  const usesTiles = usesTilesByConnection[connection];
  return {
    Renderer: usesTiles ? TileMap : CatalogOfflineMap,
    usesTiles,
    switchRenderer: () => setUsesTilesByConnection({ ...usesTilesByConnection, [connection]: !usesTiles }),
  };
}
