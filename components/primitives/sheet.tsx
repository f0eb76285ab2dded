import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { useEffect, useRef, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBottomInset } from '@/components/navigation/bottom-dock';
import { RADIUS, SPACING } from '@/core/theme/tokens';
import { useTheme } from '@/core/theme/use-theme';

import { IconButton } from './icon-button';
import { Typography } from './typography';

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

type SheetProps = Readonly<PropsWithChildren<{ title: string; onClose: () => void }>>;

/** A modal sheet, open while it is mounted. It takes the height of its content and scrolls past the screen's. */
export function Sheet({ title, onClose, children }: SheetProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { top } = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const modalRef = useRef<BottomSheetModal>(null);

  useEffect(() => {
    Keyboard.dismiss();
    modalRef.current?.present();
  }, []);

  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => subscription.remove();
  }, [onClose]);

  return (
    <BottomSheetModal
      {...WITHOUT_DEFAULT_ACCESSIBILITY}
      ref={modalRef}
      detached
      topInset={top + SPACING.sm}
      bottomInset={bottomInset + SPACING.xs}
      backdropComponent={Backdrop}
      backgroundComponent={null}
      handleComponent={null}
      onDismiss={onClose}
      style={[styles.sheet, { backgroundColor: colors.surface }]}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled" keyboardDismissMode="on-drag">
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={onClose}
          style={styles.content}
        >
          <View style={styles.header}>
            <Typography role="heading" variant="heading" style={styles.title}>
              {title}
            </Typography>
            <IconButton icon="close" label={t('common.close')} color="secondaryText" onPress={onClose} />
          </View>
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

const styles = StyleSheet.create({
  sheet: { marginHorizontal: SPACING.sm, borderRadius: RADIUS.sheet, overflow: 'hidden' },
  content: { padding: SPACING.md, gap: SPACING.sm },
  header: { flexDirection: 'row', alignItems: 'center', marginRight: -SPACING.xs },
  title: { flex: 1 },
});
