import { use, useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { SPACING } from '@/core/theme/tokens';

import { Button } from './button';
import { FloatingSurface } from './floating-surface';
import { ToastContext } from './toast-store';
import { Typography } from './typography';

const TOAST_DURATION_MS = 7000;

export function ToastView(): ReactNode {
  const { toast, hideToast } = useStore(use(ToastContext));

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(hideToast, TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast, hideToast]);

  if (!toast) return null;
  const { message, action } = toast;

  return (
    <FloatingSurface role="alert" radius="lg" style={styles.toast}>
      <Typography variant="caption" style={styles.message}>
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
  );
}

const styles = StyleSheet.create({
  toast: { flexDirection: 'row', alignItems: 'center' },
  message: { flex: 1, padding: SPACING.md },
});
