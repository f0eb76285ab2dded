import { useIsFocused } from '@react-navigation/native';
import { createContext, use, useMemo, useState, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ToastView } from '@/components/primitives/toast-view';
import { SPACING } from '@/core/theme/tokens';

type DockMeasurement = Readonly<{ height: number; setHeight: (height: number) => void }>;

const DockContext = createContext<DockMeasurement>({ height: 0, setHeight: () => undefined });

/** The measured height of what covers the bottom of this screen: safe area, tab bar and mini player. */
export function useBottomInset(): number {
  return use(DockContext).height;
}

/** Shares the height of one `BottomDock` with the screens under it. */
export function BottomDockProvider({ children }: Readonly<PropsWithChildren>): ReactNode {
  const [height, setHeight] = useState(0);
  const measurement = useMemo(() => ({ height, setHeight }), [height]);
  return <DockContext value={measurement}>{children}</DockContext>;
}

/** Stacks `children` above the safe area, so they cannot overlap, and shows the toast above them. */
export function BottomDock({ children }: Readonly<PropsWithChildren>): ReactNode {
  const { setHeight } = use(DockContext);
  const { bottom } = useSafeAreaInsets();
  const isFocused = useIsFocused();

  return (
    <View style={[styles.stack, styles.position]}>
      {isFocused && <ToastView />}
      <View
        testID="bottom-dock"
        onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
        style={[styles.stack, { paddingBottom: Math.max(bottom, SPACING.sm) }]}
      >
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  position: { position: 'absolute', left: SPACING.sm, right: SPACING.sm, bottom: 0 },
  stack: { gap: SPACING.xs, pointerEvents: 'box-none' },
});
