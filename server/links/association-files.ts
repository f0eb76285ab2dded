import { APP_ID } from '@/core/links/place-links';

/** Lets iOS open place links in the app. Without `teamId` it associates no app. */
export function buildAppleAssociation(teamId: string | undefined): object {
  const details = teamId ? [{ appIDs: [`${teamId}.${APP_ID}`], components: [{ '/': '/place/*' }] }] : [];
  return { applinks: { details } };
}

/** Lets Android open place links in the app. Without `fingerprints` it associates no app. */
export function buildAndroidAssetLinks(fingerprints: readonly string[]): object[] {
  if (fingerprints.length === 0) return [];
  return [
    {
      relation: ['delegate_permission/common.handle_all_urls'],
      target: { namespace: 'android_app', package_name: APP_ID, sha256_cert_fingerprints: fingerprints },
    },
  ];
}
