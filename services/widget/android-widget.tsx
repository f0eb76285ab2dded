import type { ReactElement } from 'react';
import {
  FlexWidget,
  TextWidget,
  type WidgetInfo,
  type WidgetRepresentation,
} from 'react-native-android-widget';

import { HISTORY_APP_URL } from '@/core/links/place-links';
import {
  DARK_COLORS,
  LIGHT_COLORS,
  RADIUS,
  SPACING,
  TEXT_STYLES,
  type Palette,
  type TextVariant,
} from '@/core/theme/tokens';
import { selectWidgetEvent, type WidgetData, type WidgetEvent } from '@/core/widget/widget-data';

const MIN_MEDIUM_WIDTH_DP = 250;
const MIN_SUMMARY_HEIGHT_DP = 160;

type WidgetTextProps = Readonly<{
  text: string;
  variant: TextVariant;
  color: Palette['text'];
  maxLines?: number;
}>;

function WidgetText({ text, variant, color, maxLines = 1 }: WidgetTextProps): ReactElement {
  const { fontSize, fontWeight } = TEXT_STYLES[variant];
  return (
    <TextWidget text={text} maxLines={maxLines} truncate="END" style={{ fontSize, fontWeight, color }} />
  );
}

type HistoryWidgetProps = Readonly<{
  data: WidgetData;
  event: WidgetEvent | undefined;
  size: WidgetInfo;
  colors: Palette;
}>;

/** The library calls these components as plain functions, so they use no hooks and no fragments. */
function HistoryWidget({ data, event, size, colors }: HistoryWidgetProps): ReactElement {
  const isMedium = size.width >= MIN_MEDIUM_WIDTH_DP;
  const hasSummary = isMedium && size.height >= MIN_SUMMARY_HEIGHT_DP;
  const caption = [(isMedium || !event) && data.heading, event?.dateLabel].filter(Boolean).join(' · ');
  const title = event?.title ?? data.emptyMessage;

  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: HISTORY_APP_URL }}
      accessibilityLabel={[data.heading, event?.year, title].filter(Boolean).join(', ')}
      style={{
        width: 'match_parent',
        height: 'match_parent',
        justifyContent: 'center',
        paddingHorizontal: SPACING.md,
        paddingVertical: SPACING.xs,
        borderRadius: RADIUS.sheet,
        backgroundColor: colors.surface,
      }}
    >
      <WidgetText text={caption} variant="label" color={colors.accent} />
      {event && <WidgetText text={String(event.year)} variant="title" color={colors.history} />}
      <WidgetText
        text={title}
        variant={isMedium ? 'strong' : 'label'}
        color={colors.text}
        maxLines={isMedium ? 2 : 4}
      />
      {event && hasSummary && (
        <WidgetText text={event.summary} variant="caption" color={colors.secondaryText} maxLines={2} />
      )}
    </FlexWidget>
  );
}

/** Returns both themes for the current Korea day. Android switches between them without running the app. */
export function renderAndroidWidget(data: WidgetData, size: WidgetInfo): WidgetRepresentation {
  const event = selectWidgetEvent(data, Date.now());
  return {
    light: <HistoryWidget data={data} event={event} size={size} colors={LIGHT_COLORS} />,
    dark: <HistoryWidget data={data} event={event} size={size} colors={DARK_COLORS} />,
  };
}
