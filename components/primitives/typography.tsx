import type { ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';

import type { Language } from '@/core/i18n/languages';
import { useLanguage } from '@/core/i18n/use-language';
import { getTextStyle } from '@/core/theme/fonts';
import type { ColorName, TextVariant } from '@/core/theme/tokens';
import { useTheme } from '@/core/theme/use-theme';

/** Bold text follows the system text size less far than body text, so that a long name fits on one line. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = { title: 1.3, heading: 1.5, strong: 1.7 };
const DEFAULT_MAX_FONT_SCALE = 2;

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
  const textLanguage = language ?? interfaceLanguage;

  return (
    <Text
      accessibilityLanguage={textLanguage}
      lineBreakStrategyIOS="hangul-word"
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? DEFAULT_MAX_FONT_SCALE}
      style={[
        getTextStyle(variant, textLanguage),
        { color: colors[color] },
        isCentered && { textAlign: 'center' },
        style,
      ]}
      {...textProps}
    />
  );
}
