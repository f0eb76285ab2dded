import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';

import { BottomDock, BottomDockProvider } from '@/components/navigation/bottom-dock';
import { TabBar } from '@/components/navigation/tab-bar';
import type { TabParamList } from '@/core/navigation/routes';
import { MiniPlayer } from '@/features/audio-guide/components/mini-player';
import { ExploreScreen } from '@/features/explore/components/explore-screen';
import { FestivalsScreen } from '@/features/festivals/components/festivals-screen';
import { HistoryScreen } from '@/features/history/components/history-screen';
import { MapScreen } from '@/features/map/components/map-screen';
import { SavedScreen } from '@/features/saved/components/saved-screen';

import { ForegroundTasks } from './foreground-tasks';

const Tab = createBottomTabNavigator<TabParamList>();

function renderDock(tabBarProps: BottomTabBarProps): ReactNode {
  return (
    <BottomDock>
      <MiniPlayer />
      <TabBar {...tabBarProps} />
    </BottomDock>
  );
}

export function TabNavigator(): ReactNode {
  return (
    <BottomDockProvider>
      <Tab.Navigator tabBar={renderDock} screenOptions={{ headerShown: false }}>
        <Tab.Screen name="Map" component={MapScreen} />
        <Tab.Screen name="Explore" component={ExploreScreen} />
        <Tab.Screen name="Festivals" component={FestivalsScreen} />
        <Tab.Screen name="History" component={HistoryScreen} />
        <Tab.Screen name="Saved" component={SavedScreen} />
      </Tab.Navigator>
      <ForegroundTasks />
    </BottomDockProvider>
  );
}
