import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { GROUP_SCREENS } from './groupRoutes';
import { MainTabs } from './MainTabs';
import { STACK_OPTIONS } from './navigationOptions';

/** Screens that more than one tab opens cover the dock, so that Back returns to the opening tab. */
export const MainStack = createNativeStackNavigator({
  screenOptions: STACK_OPTIONS,
  screens: {
    Tabs: MainTabs,
    ...GROUP_SCREENS,
  },
});
