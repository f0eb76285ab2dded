import { Platform, type AccessibilityProps } from 'react-native';

/** iOS has no trait for `tablist` or `tab`. VoiceOver announces the children of a `tabbar` as tabs. */
export const TAB_LIST_ROLE: AccessibilityProps =
  Platform.OS === 'ios' ? { accessibilityRole: 'tabbar' } : { role: 'tablist' };
