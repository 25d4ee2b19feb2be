import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { ClosingPrayerScreen } from '../screens/closingPrayer/ClosingPrayerScreen';
import { CreditsScreen } from '../screens/credits/CreditsScreen';
import { QuranScreen } from '../screens/quran/QuranScreen';
import { QuranSearchScreen } from '../screens/quranSearch/QuranSearchScreen';
import { ReaderScreen } from '../screens/reader/ReaderScreen';
import { STACK_OPTIONS } from './navigationOptions';

export const QuranStack = createNativeStackNavigator({
  screenOptions: STACK_OPTIONS,
  screens: { Quran: QuranScreen },
});

export const QURAN_SCREENS = {
  // iOS 26 extends the back swipe to the whole screen, where it would take the swipe that turns a page.
  Reader: { screen: ReaderScreen, linking: 'quran', options: { fullScreenGestureEnabled: false } },
  QuranSearch: QuranSearchScreen,
  ClosingPrayer: ClosingPrayerScreen,
  Credits: CreditsScreen,
};
