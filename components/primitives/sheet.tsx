import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { Portal } from '@gorhom/portal';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBottomInset } from '@/components/navigation/bottom-dock';
import { RADIUS, SIZE, SPACING } from '@/core/theme/tokens';
import { useTheme } from '@/core/theme/use-theme';

import { IconButton } from './icon-button';
import { Typography } from './typography';
import { useHardwareBack } from './use-hardware-back';

/** Fits a calendar week of touch targets. On the narrowest phones the inset gives way. */
export const MIN_SHEET_WIDTH = 7 * SIZE.touchTarget;
const FULL_HEIGHT_SNAP_POINTS = ['100%'];

/** The library's own labels are English only, and the Close button serves screen readers. */
const WITHOUT_DEFAULT_ACCESSIBILITY = {
  accessible: false,
  accessibilityRole: null,
  accessibilityLabel: null,
  accessibilityHint: null,
};

function Backdrop(props: BottomSheetBackdropProps): ReactNode {
  return (
    <BottomSheetBackdrop
      {...props}
      {...WITHOUT_DEFAULT_ACCESSIBILITY}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
    />
  );
}

type SheetProps = Readonly<{
  title: string;
  onClose: () => void;
  /** For a sheet that starts with a text field: the field stays above the keyboard as the content changes. */
  isFullHeight?: boolean;
}>;

/**
 * A modal sheet, open while it is mounted. It takes the height of its content and scrolls past the screen's.
 * `children` render in a portal, so the state of a text field belongs inside them.
 */
export function Sheet({
  title,
  onClose,
  isFullHeight = false,
  children,
}: PropsWithChildren<SheetProps>): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { top } = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const isFocused = useIsFocused();
  const marginHorizontal = Math.min(SPACING.sm, (useWindowDimensions().width - MIN_SHEET_WIDTH) / 2);

  useEffect(() => Keyboard.dismiss(), []);

  // A link or a notification can navigate away while the sheet is open.
  useEffect(() => {
    if (!isFocused) onClose();
  }, [isFocused, onClose]);

  useHardwareBack(onClose);

  return (
    <Portal>
      <View
        role="dialog"
        aria-modal
        // View does not map `aria-modal` to its native view.
        accessibilityViewIsModal
        aria-label={title}
        onAccessibilityEscape={onClose}
        style={StyleSheet.absoluteFill}
      >
        <BottomSheet
          {...WITHOUT_DEFAULT_ACCESSIBILITY}
          detached
          enablePanDownToClose
          enableDynamicSizing={!isFullHeight}
          snapPoints={isFullHeight ? FULL_HEIGHT_SNAP_POINTS : undefined}
          topInset={top + SPACING.sm}
          bottomInset={bottomInset + SPACING.xs}
          backdropComponent={Backdrop}
          backgroundComponent={null}
          handleComponent={null}
          onClose={onClose}
          style={[styles.sheet, { marginHorizontal, backgroundColor: colors.surface }]}
        >
          <BottomSheetScrollView
            automaticallyAdjustKeyboardInsets
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="on-drag"
            contentContainerStyle={styles.content}
          >
            <View style={styles.header}>
              <Typography role="heading" variant="heading" style={styles.title}>
                {title}
              </Typography>
              <IconButton
                icon="close"
                label={t('common.close')}
                color="secondaryText"
                onPress={onClose}
                style={styles.closeButton}
              />
            </View>
            {children}
          </BottomSheetScrollView>
        </BottomSheet>
      </View>
    </Portal>
  );
}

const styles = StyleSheet.create({
  sheet: { borderRadius: RADIUS.sheet, overflow: 'hidden' },
  content: { padding: SPACING.md, gap: SPACING.sm },
  header: { flexDirection: 'row', alignItems: 'center', marginRight: -SPACING.xs },
  title: { flex: 1 },
  closeButton: { alignSelf: 'flex-start' },
});
