import type { PlaceWithTexts } from '@/core/catalog/place-texts';
import { APP_ID } from '@/core/links/place-links';
import type { LinkService, SystemMapApp } from '@/services/links/link-service';

const KOREAN_MAP_APPS = ['naver', 'kakao'] as const;

export type MapApp = SystemMapApp | (typeof KOREAN_MAP_APPS)[number];

type Destination = Pick<PlaceWithTexts, 'lat' | 'lng' | 'name' | 'koreanName'>;

/** Also encodes parentheses, which delimit the label of a `geo:` URL. */
function encodeName(name: string): string {
  return encodeURIComponent(name).replaceAll('(', '%28').replaceAll(')', '%29');
}

export function buildMapAppUrl(app: MapApp, { lat, lng, name, koreanName }: Destination): string {
  switch (app) {
    case 'apple':
      return `https://maps.apple.com/?ll=${lat},${lng}&q=${encodeName(name)}`;
    case 'geo':
      return `geo:${lat},${lng}?q=${lat},${lng}(${encodeName(name)})`;
    case 'naver':
      return `nmap://place?lat=${lat}&lng=${lng}&name=${encodeName(koreanName ?? name)}&appname=${APP_ID}`;
    case 'kakao':
      return `kakaomap://look?p=${lat},${lng}`;
  }
}

/** Lists the installed Korean map apps, then the system's. */
export async function listMapApps(links: LinkService, destination: Destination): Promise<MapApp[]> {
  const installedFlags = await Promise.all(
    KOREAN_MAP_APPS.map((app) => links.canOpenUrl(buildMapAppUrl(app, destination))),
  );
  return [...KOREAN_MAP_APPS.filter((_, index) => installedFlags[index]), links.systemMapApp];
}
