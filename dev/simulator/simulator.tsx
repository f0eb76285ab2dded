import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { DARK_COLORS, SPACING } from '@/core/theme/tokens';

import { AlertControls } from './alert-controls';
import { AppStateControls, ClockControls, LocationControls, NetworkControls } from './device-controls';
import { LinkControls } from './link-controls';
import type { ControlsProps } from './panel-controls';
import { SpeechControls } from './speech-controls';
import { UpdateControls } from './update-controls';
import { WidgetControls } from './widget-controls';

const MIN_FRAMED_WINDOW_WIDTH = 820;
const FRAME_INSETS = { top: 44, bottom: 28, left: 0, right: 0 };
const WINDOW_INSETS = { top: 0, bottom: 0, left: 0, right: 0 };

/** Shows `children` in a phone frame beside the device controls. At phone width they fill the window. */
export function Simulator({ services, children }: PropsWithChildren<ControlsProps>): ReactNode {
  const isFramed = useWindowDimensions().width >= MIN_FRAMED_WINDOW_WIDTH;

  return (
    <View style={[styles.fill, isFramed && styles.page]}>
      <View role="main" style={isFramed ? styles.frame : styles.fill}>
        <SafeAreaInsetsContext value={isFramed ? FRAME_INSETS : WINDOW_INSETS}>
          {children}
        </SafeAreaInsetsContext>
      </View>
      {isFramed && (
        <ScrollView
          role="complementary"
          aria-label="Simulator"
          style={styles.panel}
          contentContainerStyle={styles.panelContent}
        >
          <LocationControls services={services} />
          <NetworkControls services={services} />
          <ClockControls services={services} />
          <AppStateControls services={services} />
          <AlertControls services={services} />
          <SpeechControls services={services} />
          <LinkControls services={services} />
          <UpdateControls services={services} />
          <WidgetControls services={services} />
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  page: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: SPACING.xxl,
    padding: SPACING.md,
    backgroundColor: DARK_COLORS.surface,
  },
  frame: {
    width: 410,
    maxHeight: 864,
    overflow: 'hidden',
    borderWidth: 10,
    borderRadius: 52,
    borderColor: 'black',
  },
  panel: { maxWidth: 400 },
  panelContent: { gap: SPACING.lg, paddingVertical: SPACING.md },
});
