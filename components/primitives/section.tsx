import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/core/theme/tokens';

import { Typography } from './typography';

export function Section({ title, children }: Readonly<PropsWithChildren<{ title: string }>>): ReactNode {
  return (
    <View style={styles.section}>
      <Typography role="heading" variant="heading">
        {title}
      </Typography>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm },
});
