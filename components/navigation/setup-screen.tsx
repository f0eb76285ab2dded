import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@/core/theme/tokens';

type SetupScreenProps = Readonly<PropsWithChildren<{ footer?: ReactNode }>>;

/** A screen outside the navigators: centred content that scrolls, and buttons fixed under it. */
export function SetupScreen({ footer, children }: SetupScreenProps): ReactNode {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingTop: top, paddingBottom: bottom }]}>
      <ScrollView contentContainerStyle={styles.content}>{children}</ScrollView>
      <View style={styles.footer}>{footer}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1, justifyContent: 'center', gap: SPACING.md, padding: SPACING.xl },
  footer: { gap: SPACING.xxs, paddingHorizontal: SPACING.xl, paddingVertical: SPACING.sm },
});
