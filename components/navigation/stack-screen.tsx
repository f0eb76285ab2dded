import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/primitives/icon-button';
import { getLargeContentViewerProps } from '@/components/primitives/large-content-viewer';
import { Typography } from '@/components/primitives/typography';
import { useStackNavigation } from '@/core/navigation/use-stack-navigation';
import { SPACING } from '@/core/theme/tokens';

import { useBottomInset } from './bottom-dock';

/** A navigation bar does not scroll away, so its title leaves the room to the content. */
const MAX_TITLE_FONT_SCALE = 1.3;

export function StackHeader({ title }: Readonly<{ title: string }>): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.header, { marginTop: top }]}>
      <IconButton icon="chevron-back" label={t('common.back')} fill="surface" onPress={navigation.goBack} />
      <Typography
        role="heading"
        variant="heading"
        maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
        {...getLargeContentViewerProps(title)}
        style={styles.title}
      >
        {title}
      </Typography>
    </View>
  );
}

/** A scrolling screen with a back button, above the tabs. */
export function StackScreen({ title, children }: Readonly<PropsWithChildren<{ title: string }>>): ReactNode {
  const bottomInset = useBottomInset();
  return (
    <>
      <StackHeader title={title} />
      <ScrollView contentContainerStyle={[styles.content, { paddingBottom: bottomInset + SPACING.md }]}>
        {children}
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, padding: SPACING.md },
  title: { flex: 1 },
  content: { gap: SPACING.xl, paddingHorizontal: SPACING.md },
});
