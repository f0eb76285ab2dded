import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { useLanguage } from '@/core/i18n/use-language';
import { getTextStyle } from '@/core/theme/fonts';
import { RADIUS, SIZE, SPACING } from '@/core/theme/tokens';
import { MAX_FONT_SCALE, useFontScale } from '@/core/theme/use-font-scale';
import { useTheme } from '@/core/theme/use-theme';

import { useCardStyle } from './card';
import { FloatingSurface } from './floating-surface';
import { Icon } from './icon';
import { IconButton } from './icon-button';

const MAX_INPUT_LENGTH = 100;
/** A placeholder can neither wrap nor scroll, so above this scale one word replaces it. */
const MAX_FULL_PLACEHOLDER_FONT_SCALE = 1.2;

type SearchFieldProps = Pick<TextInputProps, 'onFocus' | 'onSubmitEditing'> &
  Readonly<{
    value: string;
    /** Also the accessibility label. */
    placeholder: string;
    onChangeText: (text: string) => void;
    isFloating?: boolean;
  }>;

export function SearchField({ placeholder, isFloating = false, ...inputProps }: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  const { colors, scheme } = useTheme();
  const cardStyle = useCardStyle();
  const fontScale = useFontScale();
  // A line height misaligns single-line input on iOS.
  const { fontSize, fontFamily } = getTextStyle('body', useLanguage());
  const Container = isFloating ? FloatingSurface : View;

  return (
    <Container style={[!isFloating && cardStyle, styles.field]}>
      <Icon name="search" color="secondaryText" />
      <TextInput
        role="searchbox"
        aria-label={placeholder}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        keyboardAppearance={scheme}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        maxLength={MAX_INPUT_LENGTH}
        placeholder={fontScale > MAX_FULL_PLACEHOLDER_FONT_SCALE ? t('common.search') : placeholder}
        placeholderTextColor={colors.secondaryText}
        style={[styles.input, { fontSize, fontFamily, color: colors.text }]}
        {...inputProps}
      />
      {inputProps.value !== '' && (
        <IconButton
          icon="close-circle"
          color="secondaryText"
          label={t('common.clearSearch')}
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </Container>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.md,
    paddingRight: SPACING.xxs,
    borderRadius: RADIUS.pill,
  },
  input: { flex: 1, minWidth: 0, minHeight: SIZE.searchField, paddingHorizontal: SPACING.xs },
});
