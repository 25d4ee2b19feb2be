import { DownloadsScreen } from '../screens/recitation/DownloadsScreen';
import { ReciterDownloadsScreen } from '../screens/recitation/ReciterDownloadsScreen';

export const RECITATION_SCREENS = {
  Downloads: { screen: DownloadsScreen, linking: 'downloads' },
  ReciterDownloads: ReciterDownloadsScreen,
};
