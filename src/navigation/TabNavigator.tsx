import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';

import { BibleScreen } from '@/screens/BibleScreen';
import { JournalScreen } from '@/screens/JournalScreen';
import { LibraryScreen } from '@/screens/LibraryScreen';
import { ProgressScreen } from '@/screens/ProgressScreen';
import { TodayScreen } from '@/screens/TodayScreen';

import type { TabParams } from './routes';
import { createTabIcon, TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParams>();

const ICONS = {
  today: createTabIcon('sunrise'),
  bible: createTabIcon('book-open'),
  journal: createTabIcon('feather'),
  library: createTabIcon('bookmark'),
  progress: createTabIcon('bar-chart-2'),
};

export function TabNavigator(): ReactNode {
  const { t } = useTranslation();
  // A link can open another screen over the tabs, which then mount after that screen's first frame.
  const isMounted = useDeferredValue(true, useIsFocused());
  if (!isMounted) return null;
  const getOptions = (tab: keyof typeof ICONS) => ({ title: t(`app.tabs.${tab}`), tabBarIcon: ICONS[tab] });
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen name="Today" getComponent={() => TodayScreen} options={getOptions('today')} />
      <Tab.Screen name="Bible" getComponent={() => BibleScreen} options={getOptions('bible')} />
      <Tab.Screen name="Journal" getComponent={() => JournalScreen} options={getOptions('journal')} />
      <Tab.Screen name="Library" getComponent={() => LibraryScreen} options={getOptions('library')} />
      <Tab.Screen name="Progress" getComponent={() => ProgressScreen} options={getOptions('progress')} />
    </Tab.Navigator>
  );
}
