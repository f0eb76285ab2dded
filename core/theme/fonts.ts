import { Lexend_400Regular } from '@expo-google-fonts/lexend/400Regular';
import { Lexend_500Medium } from '@expo-google-fonts/lexend/500Medium';
import { Lexend_600SemiBold } from '@expo-google-fonts/lexend/600SemiBold';
import { Lexend_700Bold } from '@expo-google-fonts/lexend/700Bold';
import { Lexend_800ExtraBold } from '@expo-google-fonts/lexend/800ExtraBold';
import type { TextStyle } from 'react-native';

import type { Language } from '@/core/i18n/languages';

import { TEXT_STYLES, type TextVariant } from './tokens';

export const LEXEND_FONTS = {
  Lexend400: Lexend_400Regular,
  Lexend500: Lexend_500Medium,
  Lexend600: Lexend_600SemiBold,
  Lexend700: Lexend_700Bold,
  Lexend800: Lexend_800ExtraBold,
};

/** Lexend has no Hangul, kana, Han or Thai. */
const SYSTEM_FONT_LANGUAGES: readonly Language[] = ['ko', 'ja', 'zh-Hans', 'zh-Hant', 'th'];

/** Thai stacks vowel and tone marks above and below the line. */
const THAI_LINE_HEIGHT_RATIO = 1.6;

export function getTextStyle(variant: TextVariant, language: Language): TextStyle {
  const { fontSize, lineHeight, fontWeight } = TEXT_STYLES[variant];
  if (language === 'th')
    return { fontSize, lineHeight: Math.round(fontSize * THAI_LINE_HEIGHT_RATIO), fontWeight };
  if (SYSTEM_FONT_LANGUAGES.includes(language)) return { fontSize, lineHeight, fontWeight };
  return { fontSize, lineHeight, fontFamily: `Lexend${fontWeight}` };
}

/**
 * The style at a large system text size. It leaves the line height to the font, because Android 14 scales a
 * given line height less than its font size, until the lines touch.
 */
export function getLargeTextStyle(variant: TextVariant, language: Language): TextStyle {
  return { ...getTextStyle(variant, language), lineHeight: undefined };
}
