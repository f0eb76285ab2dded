import type { PropsWithChildren, ReactNode } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';

import { DARK_COLORS, RADIUS, SPACING, TEXT_STYLES } from '@/core/theme/tokens';
import type { FakeServices } from '@/dev/fakes/fake-services';

export type ControlsProps = Readonly<{ services: FakeServices }>;

export function PanelSection({ title, children }: Readonly<PropsWithChildren<{ title: string }>>): ReactNode {
  return (
    <View role="group" aria-label={title} style={styles.section}>
      <Text style={styles.title}>{title}</Text>
      <View style={styles.controls}>{children}</View>
    </View>
  );
}

export function PanelText({ children }: Readonly<PropsWithChildren>): ReactNode {
  return <Text style={styles.text}>{children}</Text>;
}

type PanelButtonProps = Readonly<{ label: string; onPress: () => void; isSelected?: boolean }>;

export function PanelButton({ label, onPress, isSelected = false }: PanelButtonProps): ReactNode {
  return (
    <Pressable role="button" onPress={onPress} style={[styles.button, isSelected && styles.selectedButton]}>
      <Text style={[styles.label, isSelected && styles.selectedLabel]}>{label}</Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.xs },
  title: { ...TEXT_STYLES.label, color: DARK_COLORS.secondaryText },
  controls: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs },
  text: { ...TEXT_STYLES.caption, width: '100%', color: DARK_COLORS.text },
  button: {
    maxWidth: '100%',
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xxs,
    borderRadius: RADIUS.sm,
    backgroundColor: DARK_COLORS.raised,
  },
  selectedButton: { backgroundColor: DARK_COLORS.accent },
  label: { ...TEXT_STYLES.caption, color: DARK_COLORS.text },
  selectedLabel: { color: DARK_COLORS.onAccent },
});
