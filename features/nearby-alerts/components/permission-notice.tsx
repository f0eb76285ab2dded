import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, type LabeledAction } from '@/components/primitives/button';
import { Typography } from '@/components/primitives/typography';
import { applyOpacity, RADIUS, SPACING } from '@/core/theme/tokens';
import { useTheme } from '@/core/theme/use-theme';

type PermissionNoticeProps = Readonly<{
  message: string;
  /** True when the feature does not work at all. */
  isBlocking: boolean;
  action: LabeledAction;
  dismissAction?: LabeledAction;
}>;

/** Says, under the row of a feature, which permission the feature lacks. */
export function PermissionNotice({
  message,
  isBlocking,
  action,
  dismissAction,
}: PermissionNoticeProps): ReactNode {
  const { colors } = useTheme();
  const backgroundColor = isBlocking ? applyOpacity(colors.danger, 0.1) : colors.background;

  return (
    <View style={[styles.notice, { backgroundColor }]}>
      <Typography variant="caption" accessibilityLiveRegion="polite">
        {message}
      </Typography>
      <View style={styles.actions}>
        <Button isCompact variant="secondary" style={styles.action} {...action} />
        {dismissAction && <Button isCompact variant="text" style={styles.action} {...dismissAction} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { gap: SPACING.xs, padding: SPACING.sm, borderRadius: RADIUS.md },
  actions: { flexDirection: 'row', flexWrap: 'wrap' },
  action: { flexShrink: 1 },
});
