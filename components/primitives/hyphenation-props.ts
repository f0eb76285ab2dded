import type { TextProps } from 'react-native';

import { insertSoftHyphens } from '@/core/i18n/insert-soft-hyphens';
import type { TextVariant } from '@/core/theme/tokens';

/** At 200% text, a shorter word fits a card on the narrowest phone. */
const MIN_WORD_LENGTHS = { heading: 9, body: 12 };

/**
 * Lets a long word of large text break between syllables. The soft hyphens are only drawn: a screen reader
 * gets the original text, and hyphenated text cannot be selected and copied.
 */
export function getHyphenationProps(variant: TextVariant, { children, selectable }: TextProps): TextProps {
  const size = variant === 'title' || variant === 'heading' ? 'heading' : 'body';
  // Selectable body text spans the screen, where a long word fits.
  if (typeof children !== 'string' || (selectable && size === 'body')) return {};

  const hyphenatedText = insertSoftHyphens(children, MIN_WORD_LENGTHS[size]);
  if (hyphenatedText === children) return {};
  return {
    children: hyphenatedText,
    accessibilityLabel: children,
    selectable: false,
    // Android ignores soft hyphens by default.
    android_hyphenationFrequency: 'normal',
  };
}
