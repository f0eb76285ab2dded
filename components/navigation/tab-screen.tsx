import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { getLargeContentViewerProps } from '@/components/primitives/large-content-viewer';
import { Typography } from '@/components/primitives/typography';
import { SPACING } from '@/core/theme/tokens';

import { SettingsButton } from './settings-button';

type TabScreenProps = Readonly<PropsWithChildren<{ title: string; headerAction?: ReactNode }>>;

/** The frame of a tab: a large title and the settings button. Its list pads itself by `useBottomInset`. */
export function TabScreen({ title, headerAction, children }: TabScreenProps): ReactNode {
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingTop: top }]}>
      <View style={styles.header}>
        <Typography
          role="heading"
          variant="title"
          allowFontScaling={false}
          {...getLargeContentViewerProps(title)}
          style={styles.title}
        >
          {title}
        </Typography>
        {headerAction}
        <SettingsButton fill="surface" />
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  title: { flex: 1 },
});
