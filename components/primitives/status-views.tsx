import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { SPACING, type ColorName } from '@/core/theme/tokens';
import { useIsLargeText } from '@/core/theme/use-font-scale';
import { useTheme } from '@/core/theme/use-theme';

import { Button, type LabeledAction } from './button';
import type { IconName } from './icon';
import { IconDisc } from './icon-disc';
import { Typography } from './typography';

type EmptyStateProps = Readonly<{
  icon: IconName;
  title: string;
  message?: string;
  color?: ColorName;
  action?: LabeledAction;
}>;

export function EmptyState({ icon, title, message, color, action }: EmptyStateProps): ReactNode {
  return (
    <View style={[styles.container, useIsLargeText() && styles.wide]}>
      <IconDisc icon={icon} color={color} isLarge />
      <Typography role="heading" variant="heading" isCentered>
        {title}
      </Typography>
      {message !== undefined && (
        <Typography color="secondaryText" isCentered>
          {message}
        </Typography>
      )}
      {action && <Button label={action.label} onPress={action.onPress} style={styles.action} />}
    </View>
  );
}

type ErrorStateProps = Readonly<{ onRetry: () => void; title?: string; message?: string }>;

export function ErrorState({ onRetry, title, message }: ErrorStateProps): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="alert-circle-outline"
      color="danger"
      title={title ?? t('common.loadFailed')}
      message={message}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}

export function LoadingState(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View style={styles.container}>
      <ActivityIndicator
        accessible
        accessibilityLabel={t('common.loading')}
        size="large"
        color={colors.accent}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.xl,
  },
  wide: { paddingHorizontal: SPACING.sm },
  action: { marginTop: SPACING.xs, paddingHorizontal: SPACING.xxl },
});
