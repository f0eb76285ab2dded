import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCardStyle } from '@/components/primitives/card';
import { Icon } from '@/components/primitives/icon';
import { Touchable } from '@/components/primitives/touchable';
import { Typography } from '@/components/primitives/typography';
import { SPACING } from '@/core/theme/tokens';
import type { LicenseNotice } from '@/features/settings/utils/license-notice';

export type LicenseRowData = Readonly<{ notice: LicenseNotice; isFirst: boolean; isLast: boolean }>;

/** The rows of a group join into one card. */
export function LicenseRow({
  notice,
  isFirst,
  isLast,
  onPress,
}: LicenseRowData & Readonly<{ onPress: () => void }>): ReactNode {
  return (
    <View style={[useCardStyle(), styles.card, !isFirst && styles.joinedTop, !isLast && styles.joinedBottom]}>
      <Touchable onPress={onPress} style={styles.row}>
        <View style={styles.text}>
          <Typography variant="label" language="en">
            {notice.name}
          </Typography>
          <Typography variant="caption" color="secondaryText" language="en">
            {notice.license}
          </Typography>
        </View>
        <Icon name="chevron-forward" size="sm" color="secondaryText" />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { marginHorizontal: SPACING.md, paddingHorizontal: SPACING.md, paddingVertical: SPACING.xs },
  joinedTop: { paddingTop: 0, borderTopWidth: 0, borderTopLeftRadius: 0, borderTopRightRadius: 0 },
  joinedBottom: {
    paddingBottom: 0,
    borderBottomWidth: 0,
    borderBottomLeftRadius: 0,
    borderBottomRightRadius: 0,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  text: { flex: 1, paddingVertical: SPACING.xs },
});
