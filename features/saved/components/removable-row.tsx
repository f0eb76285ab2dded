import { selectionAsync } from 'expo-haptics';
import { useLayoutEffect, useRef, type ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Icon } from '@/components/primitives/icon';
import { Typography } from '@/components/primitives/typography';
import { RADIUS, SIZE, SPACING } from '@/core/theme/tokens';
import { useTheme } from '@/core/theme/use-theme';

const MIN_SWIPE_DISTANCE = 2 * SIZE.touchTarget;
/** The default spring takes twice as long to settle, which delays the removal. */
const SWIPE_SPRING = { mass: 0.5 };

type RemoveActionProps = Pick<AccessibilityProps, 'accessibilityActions' | 'onAccessibilityAction'>;

type RemovableRowProps = Readonly<{
  /** Identifies the entry that this recycled row shows. */
  entryKey: string;
  label: string;
  onRemove: (callbacks: { onError: () => void }) => void;
  /** Renders the row. `actionProps` offer the removal to screen readers, which cannot swipe. */
  children: (actionProps: RemoveActionProps) => ReactNode;
}>;

/** A list row that a swipe to the left removes. */
export function RemovableRow({ entryKey, label, onRemove, children }: RemovableRowProps): ReactNode {
  const { colors } = useTheme();
  const swipeableRef = useRef<SwipeableMethods>(null);

  // FlashList reuses this component for another entry, which must not inherit the swipe offset.
  useLayoutEffect(() => swipeableRef.current?.reset(), [entryKey]);

  function removeEntry(): void {
    void selectionAsync();
    onRemove({ onError: () => swipeableRef.current?.close() });
  }

  function renderBackground(): ReactNode {
    return (
      <View aria-hidden style={[styles.background, { backgroundColor: colors.danger }]}>
        <Typography variant="label" color="onAccent">
          {label}
        </Typography>
        <Icon name="trash-outline" size="lg" color="onAccent" />
      </View>
    );
  }

  return (
    <Swipeable
      ref={swipeableRef}
      rightThreshold={MIN_SWIPE_DISTANCE}
      overshootRight={false}
      animationOptions={SWIPE_SPRING}
      renderRightActions={renderBackground}
      onSwipeableOpen={removeEntry}
      containerStyle={styles.container}
    >
      {children({ accessibilityActions: [{ name: 'remove', label }], onAccessibilityAction: removeEntry })}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  container: { marginBottom: SPACING.sm, borderRadius: RADIUS.row },
  background: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACING.xs,
    padding: SPACING.lg,
  },
});
