import { useSyncExternalStore, type ReactNode } from 'react';
import { Pressable, StyleSheet, Text } from 'react-native';
import { useStore } from 'zustand';

import { HISTORY_APP_URL } from '@/core/links/place-links';
import { DARK_COLORS, RADIUS, SPACING, TEXT_STYLES } from '@/core/theme/tokens';
import { selectWidgetEvent } from '@/core/widget/widget-data';

import { PanelSection, type ControlsProps } from './panel-controls';

/** Approximates the medium widget from the data that the app wrote. */
export function WidgetControls({ services: { clock, links, widget } }: ControlsProps): ReactNode {
  const { data } = useStore(widget.store);
  const now = useSyncExternalStore(clock.subscribe, clock.getNow);
  if (!data) return null;
  const event = selectWidgetEvent(data, now);

  return (
    <PanelSection title="Home-screen widget">
      <Pressable role="button" onPress={() => links.receiveUrl(HISTORY_APP_URL)} style={styles.widget}>
        <Text style={styles.heading}>{event ? `${data.heading} · ${event.dateLabel}` : data.heading}</Text>
        {event && <Text style={styles.year}>{event.year}</Text>}
        <Text numberOfLines={2} style={styles.title}>
          {event?.title ?? data.emptyMessage}
        </Text>
        {event && (
          <Text numberOfLines={2} style={styles.summary}>
            {event.summary}
          </Text>
        )}
      </Pressable>
    </PanelSection>
  );
}

const styles = StyleSheet.create({
  widget: {
    width: '100%',
    padding: SPACING.md,
    borderRadius: RADIUS.sheet,
    backgroundColor: DARK_COLORS.background,
  },
  heading: { ...TEXT_STYLES.label, color: DARK_COLORS.accent },
  year: { ...TEXT_STYLES.title, color: DARK_COLORS.history },
  title: { ...TEXT_STYLES.strong, color: DARK_COLORS.text },
  summary: { ...TEXT_STYLES.caption, color: DARK_COLORS.secondaryText },
});
