export const URL_SCHEME = 'dapsa';

/** The iOS bundle identifier and the Android package name. */
export const APP_ID = 'app.dapsa.guide';

export const HISTORY_APP_URL = `${URL_SCHEME}://history`;

export function buildPlaceAppUrl(placeId: string): string {
  return `${URL_SCHEME}://place/${encodeURIComponent(placeId)}`;
}

export function buildPlaceWebUrl(linkHost: string, placeId: string): string {
  return `https://${linkHost}/place/${encodeURIComponent(placeId)}`;
}
