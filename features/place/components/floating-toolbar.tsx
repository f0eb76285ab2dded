import type { ComponentProps, PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FloatingSurface } from '@/components/primitives/floating-surface';
import { IconButton } from '@/components/primitives/icon-button';
import { getLargeContentViewerProps } from '@/components/primitives/large-content-viewer';
import { Typography } from '@/components/primitives/typography';
import { useStackNavigation } from '@/core/navigation/use-stack-navigation';
import { SPACING } from '@/core/theme/tokens';
import { useTheme } from '@/core/theme/use-theme';

export function ToolbarButton(props: ComponentProps<typeof IconButton>): ReactNode {
  return (
    <FloatingSurface>
      <IconButton {...props} />
    </FloatingSurface>
  );
}

/** Back and `children`, fixed under the status bar. With `title`, the bar is opaque. */
export function FloatingToolbar({
  title,
  children,
}: Readonly<PropsWithChildren<{ title?: string }>>): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { top } = useSafeAreaInsets();
  const navigation = useStackNavigation();
  const hasTitle = title !== undefined;

  return (
    <View
      style={[
        styles.toolbar,
        { paddingTop: top + SPACING.xs },
        hasTitle ? { backgroundColor: colors.background, borderColor: colors.border } : styles.transparent,
      ]}
    >
      <ToolbarButton icon="chevron-back" label={t('common.back')} onPress={navigation.goBack} />
      <View style={styles.title}>
        {hasTitle && (
          <Typography
            testID="toolbar-title"
            variant="label"
            numberOfLines={2}
            allowFontScaling={false}
            {...getLargeContentViewerProps(title)}
          >
            {title}
          </Typography>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    zIndex: 1,
    borderBottomWidth: StyleSheet.hairlineWidth,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    paddingBottom: SPACING.xs,
  },
  transparent: { borderColor: 'transparent', pointerEvents: 'box-none' },
  title: { flex: 1 },
});
