import { MainBundlePath, readFile, readFileAssets } from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import { AppError } from '../../features/errors/AppError';
import type { ContentService } from '../content';

/** Both native builds package build/assets/content/ under this name. */
const CONTENT_DIRECTORY = 'content';

export const content: ContentService = {
  readText: async path => {
    const assetPath = `${CONTENT_DIRECTORY}/${path}`;
    try {
      return Platform.OS === 'android'
        ? await readFileAssets(assetPath, 'utf8')
        : await readFile(`${MainBundlePath}/${assetPath}`, 'utf8');
    } catch (error) {
      throw new AppError('contentUnavailable', { cause: error });
    }
  },
};
