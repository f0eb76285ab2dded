import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { useLanguage } from '@/core/i18n/use-language';
import { getTextStyle } from '@/core/theme/fonts';
import { RADIUS, SIZE, SPACING } from '@/core/theme/tokens';
import { useTheme } from '@/core/theme/use-theme';

import { useCardStyle } from './card';
import { FloatingSurface } from './floating-surface';
import { Icon } from './icon';
import { IconButton } from './icon-button';

const MAX_INPUT_LENGTH = 100;
/** A placeholder can neither wrap nor scroll. Typed text scrolls, so it grows further. */
const MAX_FONT_SCALES = { placeholder: 1.2, value: 2 };

type SearchFieldProps = Pick<TextInputProps, 'onFocus' | 'onSubmitEditing'> &
  Readonly<{
    value: string;
    /** Also the accessibility label. */
    placeholder: string;
    onChangeText: (text: string) => void;
    isFloating?: boolean;
  }>;

export function SearchField({ isFloating = false, ...inputProps }: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  const { colors, scheme } = useTheme();
  const cardStyle = useCardStyle();
  // A line height misaligns single-line input on iOS.
  const { fontSize, fontFamily } = getTextStyle('body', useLanguage());
  const Container = isFloating ? FloatingSurface : View;

  return (
    <Container style={[!isFloating && cardStyle, styles.field]}>
      <Icon name="search" color="secondaryText" />
      <TextInput
        role="searchbox"
        aria-label={inputProps.placeholder}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        keyboardAppearance={scheme}
        maxFontSizeMultiplier={MAX_FONT_SCALES[inputProps.value === '' ? 'placeholder' : 'value']}
        maxLength={MAX_INPUT_LENGTH}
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
