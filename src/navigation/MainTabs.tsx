import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import BookOpen from 'lucide-react-native/icons/book-open';
import House from 'lucide-react-native/icons/house';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import MoonStar from 'lucide-react-native/icons/moon-star';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DockedMiniPlayer } from '../components/organisms/MiniPlayer';
import { TabDock } from '../components/organisms/TabDock';
import { GroupsStack } from './groupRoutes';
import { HomeStack } from './homeRoutes';
import { MoreStack } from './moreRoutes';
import { PrayerStack } from './prayerRoutes';
import { QuranStack } from './quranRoutes';

const TAB_BUTTONS = {
  HomeTab: { icon: House, labelKey: 'tabHome' },
  GroupsTab: { icon: Users, labelKey: 'tabGroups' },
  QuranTab: { icon: BookOpen, labelKey: 'tabQuran' },
  PrayerTab: { icon: MoonStar, labelKey: 'tabPrayer' },
  MoreTab: { icon: LayoutGrid, labelKey: 'tabMore' },
} as const;

function TabBar({ state, navigation }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const items = state.routes.map((route, index) => {
    const { icon, labelKey } = TAB_BUTTONS[route.name as keyof typeof TAB_BUTTONS];
    return {
      icon,
      label: t(labelKey),
      isActive: index === state.index,
      onPress: () => {
        // The active tab's stack listens for this event and returns to its first screen.
        navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
        navigation.navigate(route.name);
      },
    };
  });
  return (
    <>
      <DockedMiniPlayer />
      <TabDock items={items} />
    </>
  );
}

export const MainTabs = createBottomTabNavigator({
  tabBar: props => <TabBar {...props} />,
  screenOptions: { headerShown: false },
  screens: {
    HomeTab: HomeStack,
    GroupsTab: GroupsStack,
    QuranTab: QuranStack,
    PrayerTab: PrayerStack,
    MoreTab: MoreStack,
  },
});
