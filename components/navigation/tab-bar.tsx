import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { FloatingSurface } from '@/components/primitives/floating-surface';
import { Icon } from '@/components/primitives/icon';
import { getLargeContentViewerProps } from '@/components/primitives/large-content-viewer';
import { TAB_LIST_ROLE } from '@/components/primitives/tab-list-role';
import { Touchable } from '@/components/primitives/touchable';
import { Typography } from '@/components/primitives/typography';
import type { TabParamList } from '@/core/navigation/routes';
import { SIZE, SPACING } from '@/core/theme/tokens';

const TAB_ICONS = {
  Map: 'map',
  Explore: 'compass',
  Festivals: 'sparkles',
  History: 'hourglass',
  Saved: 'bookmark',
} as const;

/** As in the system tab bar, labels keep their size and iOS shows a large one on a long press. */
export function TabBar({ state, navigation }: Readonly<BottomTabBarProps>): ReactNode {
  const { t } = useTranslation();

  return (
    <FloatingSurface {...TAB_LIST_ROLE} testID="tab-bar" style={styles.bar}>
      {state.routes.map((route, index) => {
        const name = route.name as keyof TabParamList;
        const label = t(`common.tabs.${name}`);
        const isSelected = index === state.index;
        const color = isSelected ? 'accent' : 'secondaryText';

        function handlePress(): void {
          // Lists scroll to the top on this event.
          navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
          if (!isSelected) navigation.navigate(name);
        }

        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-label={label}
            aria-selected={isSelected}
            {...getLargeContentViewerProps(label)}
            hasHaptics
            onPress={handlePress}
            style={styles.tab}
          >
            <Icon
              name={isSelected ? TAB_ICONS[name] : `${TAB_ICONS[name]}-outline`}
              size="lg"
              color={color}
            />
            <Typography
              variant="micro"
              color={color}
              numberOfLines={1}
              allowFontScaling={false}
              isCentered
              style={styles.label}
            >
              {label}
            </Typography>
          </Touchable>
        );
      })}
    </FloatingSurface>
  );
}

const styles = StyleSheet.create({
  bar: { height: SIZE.tabBar, flexDirection: 'row', paddingHorizontal: SPACING.xs },
  // Tabs are equal in width, except that a longer label widens its tab instead of being truncated.
  label: { minWidth: SIZE.button },
  tab: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.xxs },
});
