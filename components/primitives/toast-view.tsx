import { use, useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { SPACING } from '@/core/theme/tokens';
import { useFontScale } from '@/core/theme/use-font-scale';
import { ThemeContext, THEMES, useTheme } from '@/core/theme/use-theme';

import { Button } from './button';
import { FloatingSurface } from './floating-surface';
import { ToastContext } from './toast-store';
import { Typography } from './typography';

const TOAST_DURATION_MS = 7000;
/** With less room than this for the message, the action moves below it. */
const MIN_MESSAGE_WIDTH = 140;

export function ToastView(): ReactNode {
  const { toast, hideToast } = useStore(use(ToastContext));
  const { scheme } = useTheme();
  const flexBasis = MIN_MESSAGE_WIDTH * useFontScale();

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(hideToast, TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast, hideToast]);

  if (!toast) return null;
  const { message, action } = toast;

  return (
    // The inverse theme separates the toast from the cards under it.
    <ThemeContext value={THEMES[scheme === 'dark' ? 'light' : 'dark']}>
      <FloatingSurface role="alert" radius="lg" style={styles.toast}>
        <Typography variant="caption" style={[styles.message, { flexBasis }]}>
          {message}
        </Typography>
        {action && (
          <Button
            variant="text"
            isCompact
            label={action.label}
            onPress={() => {
              hideToast();
              action.onPress();
            }}
          />
        )}
      </FloatingSurface>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  toast: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'flex-end' },
  message: { flexGrow: 1, flexShrink: 1, padding: SPACING.md },
});
