import Share from 'react-native-share';
import type { ShareService } from '../device';

export const share: ShareService = {
  shareText: async text => {
    await Share.open({ message: text, failOnCancel: false });
  },
};
