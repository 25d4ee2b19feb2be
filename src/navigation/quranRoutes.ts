import { ClosingPrayerScreen } from '../screens/closingPrayer/ClosingPrayerScreen';
import { CreditsScreen } from '../screens/credits/CreditsScreen';
import { QuranSearchScreen } from '../screens/quranSearch/QuranSearchScreen';
import { ReaderScreen } from '../screens/reader/ReaderScreen';

export const QURAN_SCREENS = {
  // iOS 26 extends the back swipe to the whole screen, where it would take the swipe that turns a page.
  Reader: { screen: ReaderScreen, linking: 'quran', options: { fullScreenGestureEnabled: false } },
  QuranSearch: QuranSearchScreen,
  ClosingPrayer: ClosingPrayerScreen,
  Credits: CreditsScreen,
};
