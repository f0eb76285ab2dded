import type { TextProps } from 'react-native';

import { insertSoftHyphens } from '@/core/i18n/insert-soft-hyphens';

/** At 200% text, a shorter word fits a card on the narrowest phone. */
const MIN_WORD_LENGTH = 12;
const MIN_LARGE_HEADING_WORD_LENGTH = 9;

/**
 * Lets a long word break between syllables. The soft hyphens are only drawn: a screen reader gets the original
 * text, and hyphenated text cannot be selected and copied.
 */
export function getHyphenationProps({ children, selectable }: TextProps, isLargeHeading: boolean): TextProps {
  // Other selectable text spans the screen, where a long word fits.
  if (typeof children !== 'string' || (selectable && !isLargeHeading)) return {};

  const hyphenatedText = insertSoftHyphens(
    children,
    isLargeHeading ? MIN_LARGE_HEADING_WORD_LENGTH : MIN_WORD_LENGTH,
  );
  if (hyphenatedText === children) return {};
  return {
    children: hyphenatedText,
    accessibilityLabel: children,
    selectable: false,
    // Android ignores soft hyphens by default.
    android_hyphenationFrequency: 'normal',
  };
}
