import { useMutation } from '@tanstack/react-query';

import type { PlaceSummary } from '@/core/catalog/place-summary';
import { buildPlaceWebUrl } from '@/core/links/place-links';
import { useServices } from '@/services/runtime/runtime-context';

export function useSharePlace({ id, name }: PlaceSummary): () => void {
  const { config, sharing } = useServices();
  return useMutation({
    mutationFn: () => sharing.shareLink({ title: name, url: buildPlaceWebUrl(config.linkHost, id) }),
  }).mutate;
}
