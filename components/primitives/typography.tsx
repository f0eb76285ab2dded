import type { ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';

import type { Language } from '@/core/i18n/languages';
import { useLanguage } from '@/core/i18n/use-language';
import { getLargeTextStyle, getTextStyle } from '@/core/theme/fonts';
import type { ColorName, TextVariant } from '@/core/theme/tokens';
import { MAX_FONT_SCALE, MAX_REGULAR_FONT_SCALE, useFontScale } from '@/core/theme/use-font-scale';
import { useTheme } from '@/core/theme/use-theme';

import { getHyphenationProps } from './hyphenation-props';

type TypographyProps = TextProps &
  Readonly<{
    variant?: TextVariant;
    color?: ColorName;
    /** The language of the text, when it is not the interface language. Selects the font and the screen reader voice. */
    language?: Language;
    isCentered?: boolean;
  }>;

export function Typography({
  variant = 'body',
  color = 'text',
  language,
  isCentered = false,
  style,
  ...textProps
}: TypographyProps): ReactNode {
  const { colors } = useTheme();
  const interfaceLanguage = useLanguage();
  const scalesFully = textProps.allowFontScaling !== false && textProps.maxFontSizeMultiplier === undefined;
  const fontScale = useFontScale();
  const isLargeText = scalesFully && fontScale > MAX_REGULAR_FONT_SCALE;
  const isLargeHeading = isLargeText && (variant === 'title' || variant === 'heading');
  const textLanguage = language ?? interfaceLanguage;

  return (
    <Text
      accessibilityLanguage={textLanguage}
      lineBreakStrategyIOS="hangul-word"
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        isLargeText ? getLargeTextStyle(variant, textLanguage) : getTextStyle(variant, textLanguage),
        { color: colors[color] },
        isCentered && { textAlign: 'center' },
        style,
      ]}
      {...textProps}
      {...(scalesFully && fontScale > 1 && getHyphenationProps(textProps, isLargeHeading))}
    />
  );
}
