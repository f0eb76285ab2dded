import { Platform, Share } from 'react-native';

import type { SharingService } from './sharing-service';

export function createExpoSharingService(): SharingService {
  return {
    shareLink({ title, url }) {
      if (Platform.OS === 'ios') return Share.share({ message: title, url }, { subject: title });
      // Android drops `url`.
      return Share.share({ title, message: `${title}\n${url}` });
    },
  };
}
