import XmlBuilder from 'fast-xml-builder';

import type { PlaceSummary } from '@/core/catalog/place-summary';

type Waypoint = Pick<PlaceSummary, 'name' | 'lat' | 'lng' | 'category'> & Readonly<{ url: string }>;

/** Returns a GPX 1.1 document. The schema fixes the order of a waypoint's elements. */
export function formatGpx(waypoints: readonly Waypoint[]): string {
  return new XmlBuilder({ ignoreAttributes: false, format: true }).build({
    '?xml': { '@_version': '1.0', '@_encoding': 'UTF-8' },
    gpx: {
      '@_version': '1.1',
      '@_creator': 'Dapsa',
      '@_xmlns': 'http://www.topografix.com/GPX/1/1',
      wpt: waypoints.map(({ lat, lng, name, url, category }) => ({
        '@_lat': lat,
        '@_lon': lng,
        name,
        link: { '@_href': url },
        type: category,
      })),
    },
  });
}
