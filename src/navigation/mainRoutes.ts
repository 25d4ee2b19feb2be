import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { ACCOUNT_SCREENS } from './accountRoutes';
import { ALERT_SCREENS } from './alertRoutes';
import { GROUP_SCREENS } from './groupRoutes';
import { HABIT_SCREENS } from './habitRoutes';
import { JAWSHAN_SCREENS } from './jawshanRoutes';
import { PRAYER_SCREENS } from './prayerRoutes';
import { QURAN_SCREENS } from './quranRoutes';
import { RECITATION_SCREENS } from './recitationRoutes';
import { MainTabs } from './MainTabs';
import { STACK_OPTIONS } from './navigationOptions';

/** Every pushed screen covers the dock, so that Back returns to the tab that opened it. */
export const MainStack = createNativeStackNavigator({
  screenOptions: STACK_OPTIONS,
  screens: {
    Tabs: MainTabs,
    ...ACCOUNT_SCREENS,
    ...ALERT_SCREENS,
    ...GROUP_SCREENS,
    ...HABIT_SCREENS,
    ...JAWSHAN_SCREENS,
    ...PRAYER_SCREENS,
    ...QURAN_SCREENS,
    ...RECITATION_SCREENS,
  },
});
