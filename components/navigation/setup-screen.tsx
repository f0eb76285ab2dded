import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Typography } from '@/components/primitives/typography';
import { SPACING } from '@/core/theme/tokens';
import { useIsLargeText } from '@/core/theme/use-font-scale';

type SetupScreenProps = Readonly<PropsWithChildren<{ footer?: ReactNode }>>;

/** A screen outside the navigators: centred content that scrolls, and buttons fixed under it. */
export function SetupScreen({ footer, children }: SetupScreenProps): ReactNode {
  const { top, bottom } = useSafeAreaInsets();
  const sideInsets = { paddingHorizontal: useIsLargeText() ? SPACING.md : SPACING.xl };
  return (
    <View style={[styles.screen, { paddingTop: top, paddingBottom: bottom }]}>
      <ScrollView contentContainerStyle={[styles.content, sideInsets]}>{children}</ScrollView>
      <View style={[styles.footer, sideInsets]}>{footer}</View>
    </View>
  );
}

/** At a large text size, the title style would fit less than a word on a line. */
export function SetupTitle({ children }: Readonly<{ children: string }>): ReactNode {
  return (
    <Typography role="heading" variant={useIsLargeText() ? 'heading' : 'title'}>
      {children}
    </Typography>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1, justifyContent: 'center', gap: SPACING.md, paddingVertical: SPACING.xl },
  footer: { gap: SPACING.xxs, paddingVertical: SPACING.sm },
});
