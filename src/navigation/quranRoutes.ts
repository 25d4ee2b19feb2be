import { ClosingPrayerScreen } from '../screens/closingPrayer/ClosingPrayerScreen';
import { CreditsScreen } from '../screens/credits/CreditsScreen';
import { ReaderScreen } from '../screens/reader/ReaderScreen';

export const QURAN_SCREENS = {
  Reader: { screen: ReaderScreen, linking: 'quran' },
  ClosingPrayer: ClosingPrayerScreen,
  Credits: CreditsScreen,
};
