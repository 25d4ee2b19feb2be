import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import BookOpen from 'lucide-react-native/icons/book-open';
import House from 'lucide-react-native/icons/house';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import MoonStar from 'lucide-react-native/icons/moon-star';
import Users from 'lucide-react-native/icons/users';
import { memo, useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DockedMiniPlayer } from '../components/organisms/MiniPlayer';
import { TabDock } from '../components/organisms/TabDock';
import { GroupListScreen } from '../screens/groups/GroupListScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { MoreScreen } from '../screens/more/MoreScreen';
import { PrayerScreen } from '../screens/prayer/PrayerScreen';
import { QuranScreen } from '../screens/quran/QuranScreen';

/** In the order of the navigator's screens. */
const TAB_BUTTONS = [
  { icon: House, labelKey: 'tabHome' },
  { icon: Users, labelKey: 'tabGroups' },
  { icon: BookOpen, labelKey: 'tabQuran' },
  { icon: MoonStar, labelKey: 'tabPrayer' },
  { icon: LayoutGrid, labelKey: 'tabMore' },
] as const;

type TabBarProps = Pick<BottomTabBarProps, 'navigation'> & { activeIndex: number };

const TabBar = memo(function TabBar({ navigation, activeIndex }: TabBarProps): ReactElement {
  const { t } = useTranslation();
  const items = TAB_BUTTONS.map(({ icon, labelKey }) => ({ icon, label: t(labelKey) }));
  const selectTab = useCallback(
    (index: number) => {
      const route = navigation.getState().routes[index];
      if (!route) return;
      navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
      navigation.navigate(route.name);
    },
    [navigation],
  );
  return (
    <>
      <DockedMiniPlayer />
      <TabDock items={items} activeIndex={activeIndex} onSelect={selectTab} />
    </>
  );
});

export const MainTabs = createBottomTabNavigator({
  tabBar: ({ navigation, state }) => <TabBar navigation={navigation} activeIndex={state.index} />,
  screenOptions: { headerShown: false },
  screens: {
    HomeTab: HomeScreen,
    GroupsTab: GroupListScreen,
    QuranTab: QuranScreen,
    PrayerTab: { screen: PrayerScreen, linking: 'prayer' },
    MoreTab: MoreScreen,
  },
});
