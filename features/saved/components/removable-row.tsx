import { useRecyclingState } from '@shopify/flash-list';
import { selectionAsync } from 'expo-haptics';
import { useLayoutEffect, useRef, type ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Icon } from '@/components/primitives/icon';
import { Typography } from '@/components/primitives/typography';
import { useOpenPlace } from '@/core/navigation/use-stack-navigation';
import { RADIUS, SIZE, SPACING } from '@/core/theme/tokens';
import { useTheme } from '@/core/theme/use-theme';

const MIN_SWIPE_DISTANCE = 2 * SIZE.touchTarget;
/** The default spring takes twice as long to settle, which delays the removal. */
const SWIPE_SPRING = { mass: 0.5 };

type ControlProps = Pick<AccessibilityProps, 'accessibilityActions' | 'onAccessibilityAction'> &
  Readonly<{ onPress: (placeId: string) => void }>;

type RemovableRowProps = Readonly<{
  /** Identifies the entry that this recycled row shows. */
  entryKey: string;
  label: string;
  onRemove: (callbacks?: { onError: () => void }) => void;
  /** Renders the row. `controlProps` open the place, and offer the removal to screen readers. */
  children: (controlProps: ControlProps) => ReactNode;
}>;

/** A list row that opens its place on a press and is removed by a swipe to the left. */
export function RemovableRow({ entryKey, label, onRemove, children }: RemovableRowProps): ReactNode {
  const { colors } = useTheme();
  const openPlace = useOpenPlace();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [isSwiped, setIsSwiped] = useRecyclingState(false, [entryKey]);

  // FlashList reuses this component for another entry, which must not inherit the swipe offset.
  useLayoutEffect(() => swipeableRef.current?.reset(), [entryKey]);

  function handlePress(placeId: string): void {
    if (!isSwiped) openPlace(placeId);
  }

  function removeSwipedEntry(): void {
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
      onSwipeableOpenStartDrag={() => setIsSwiped(true)}
      onSwipeableClose={() => setIsSwiped(false)}
      onSwipeableOpen={removeSwipedEntry}
      containerStyle={styles.container}
      childrenContainerStyle={[styles.row, { backgroundColor: colors.background }]}
    >
      {children({
        onPress: handlePress,
        accessibilityActions: [{ name: 'remove', label }],
        onAccessibilityAction: () => onRemove(),
      })}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  container: { marginBottom: SPACING.sm, borderRadius: RADIUS.row },
  row: { borderRadius: RADIUS.row },
  background: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACING.xs,
    padding: SPACING.lg,
  },
});
