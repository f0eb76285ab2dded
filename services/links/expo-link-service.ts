import { addEventListener, canOpenURL, clearInitialURL, getLinkingURL, openURL } from 'expo-linking';
import { Platform } from 'react-native';

import type { LinkService } from './link-service';

export function createExpoLinkService(): LinkService {
  return {
    systemMapApp: Platform.OS === 'ios' ? 'apple' : 'geo',

    consumeLaunchUrl() {
      const url = getLinkingURL();
      clearInitialURL();
      return url;
    },

    subscribe(listener) {
      const subscription = addEventListener('url', ({ url }) => {
        // expo-linking also stores a later URL as the launch URL, which a remount would open again.
        clearInitialURL();
        listener(url);
      });
      return () => subscription.remove();
    },

    // iOS rejects, instead of answering false, for a scheme that the app may not query.
    canOpenUrl: (url) => canOpenURL(url).catch(() => false),
    openUrl: openURL,
  };
}
