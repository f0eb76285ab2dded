import { isPlaceId } from '@/core/catalog/place-attributes';
import { URL_SCHEME } from '@/core/links/place-links';

/** `placeId` is null when the link names no valid place. */
export type LinkTarget = Readonly<{ type: 'history' } | { type: 'place'; placeId: string | null }>;

function parsePlaceId(encodedId: string): string | null {
  try {
    const placeId = decodeURIComponent(encodedId);
    return isPlaceId(placeId) ? placeId : null;
  } catch {
    return null;
  }
}

/** Returns null for a URL that is not a route of the app, such as that of the development client. */
export function parseLink(url: string, linkHost: string): LinkTarget | null {
  const prefix = [`${URL_SCHEME}://`, `https://${linkHost}/`].find((candidate) =>
    url.toLowerCase().startsWith(candidate.toLowerCase()),
  );
  if (prefix === undefined) return null;

  const [path = ''] = url.slice(prefix.length).split(/[?#]/);
  const [route, ...segments] = path.split('/').filter(Boolean);
  if (route === 'history') return { type: 'history' };
  if (route === 'place') return { type: 'place', placeId: parsePlaceId(segments.join('/')) };
  return null;
}
