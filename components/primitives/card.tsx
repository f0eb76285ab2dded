import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewProps, type ViewStyle } from 'react-native';

import { RADIUS, SPACING } from '@/core/theme/tokens';
import { useTheme } from '@/core/theme/use-theme';

/** The surface, border and radius of a card, for cards that are also controls. */
export function useCardStyle(): StyleProp<ViewStyle> {
  const { colors } = useTheme();
  return [styles.card, { backgroundColor: colors.surface, borderColor: colors.border }];
}

export function Card({ style, ...viewProps }: Readonly<ViewProps>): ReactNode {
  return <View style={[useCardStyle(), styles.content, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  card: { borderWidth: StyleSheet.hairlineWidth, borderRadius: RADIUS.row },
  content: { padding: SPACING.md, gap: SPACING.sm },
});
