import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING, type ColorName } from '@/core/theme/tokens';
import { useIsLargeText } from '@/core/theme/use-font-scale';

import type { LabeledAction } from './button';
import { useCardStyle } from './card';
import { Icon, type IconName } from './icon';
import { Touchable } from './touchable';
import { Typography } from './typography';

type BannerProps = Readonly<{ icon: IconName; message: string; color?: ColorName; action?: LabeledAction }>;

/** An inline notice. With `action`, the whole banner is the button. */
export function Banner({ icon, message, color = 'accent', action }: BannerProps): ReactNode {
  const isLargeText = useIsLargeText();
  const style = [useCardStyle(), styles.banner];
  const content = (
    <>
      {!isLargeText && <Icon name={icon} color={color} />}
      <View style={styles.text}>
        <Typography variant="caption">{message}</Typography>
        {action && (
          <Typography variant="label" color="accent">
            {action.label}
          </Typography>
        )}
      </View>
    </>
  );

  if (!action) return <View style={style}>{content}</View>;
  return (
    <Touchable onPress={action.onPress} style={style}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, padding: SPACING.sm },
  text: { flex: 1, gap: SPACING.xxs },
});
