import { CodeGenerator, withMainActivity, type ConfigPlugin } from 'expo/config-plugins';

const LINK_REMOVAL = `    val isFromRecents = (intent.flags and android.content.Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0
    if (savedInstanceState != null || isFromRecents) intent.data = null`;

/**
 * Android passes the original intent again to an activity that it recreates or reopens from Recents, and
 * expo-linking reports the URL of that link or widget tap as new. A new tap is not affected: it starts an
 * activity without saved state, or arrives through `onNewIntent`. An Expo lifecycle listener cannot do this,
 * because the activity passes null to `super.onCreate`.
 */
export const withoutReplayedLink: ConfigPlugin = (config) =>
  withMainActivity(config, (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      src: mod.modResults.contents,
      newSrc: LINK_REMOVAL,
      tag: 'replayed-link',
      anchor: /super\.onCreate\(/,
      offset: 0,
      comment: '    //',
    }).contents;
    return mod;
  });
