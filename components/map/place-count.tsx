import type { ReactNode } from 'react';
import { StyleSheet, Text, View, type StyleProp, type ViewStyle } from 'react-native';

import { getTextStyle } from '@/core/theme/fonts';
import { MARKER_SHADOW } from '@/core/theme/map-colors';
import { RADIUS, TEXT_STYLES } from '@/core/theme/tokens';
import { useTheme } from '@/core/theme/use-theme';

export const COUNT_TEXT_STYLE = { ...getTextStyle('label', 'en'), fontSize: TEXT_STYLES.micro.fontSize };

/** `children` are drawn behind the number. */
type PlaceCountProps = Readonly<{ count: number; style: StyleProp<ViewStyle>; children?: ReactNode }>;

/** The number of places in a cluster, on a round surface. */
export function PlaceCount({ count, style, children }: PlaceCountProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={[styles.surface, { backgroundColor: colors.surface }, style]}>
      {children}
      <Text allowFontScaling={false} style={[COUNT_TEXT_STYLE, { color: colors.text }]}>
        {count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  surface: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    boxShadow: MARKER_SHADOW,
  },
});
