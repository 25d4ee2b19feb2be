import { findBestLanguageTag, uses24HourClock } from 'react-native-localize';
import { LANGUAGES } from '../../features/accounts/profile';
import type { LocaleService } from '../device';

export const locale: LocaleService = {
  getPreferredLanguage: () => findBestLanguageTag(LANGUAGES)?.languageTag ?? 'en',
  uses24HourClock,
};
