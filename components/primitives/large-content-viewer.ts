import type { AccessibilityProps } from 'react-native';

/** For a bar item or an icon that keeps its size: at large text sizes, iOS shows `title` on a long press. */
export function getLargeContentViewerProps(title: string): AccessibilityProps {
  return { accessibilityShowsLargeContentViewer: true, accessibilityLargeContentTitle: title };
}
