import { MainBundlePath, readFile, readFileAssets } from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import { AppError } from '../../features/errors/AppError';
import type { ContentService } from '../content';

/** Both native builds package build/assets/content/ under this name. */
const CONTENT_DIRECTORY = 'content';

function readBase64(assetPath: string): Promise<string> {
  return Platform.OS === 'android'
    ? readFileAssets(assetPath, 'base64')
    : readFile(`${MainBundlePath}/${assetPath}`, 'base64');
}

/**
 * react-native-fs decodes UTF-8 in JavaScript, which blocks an interpreter for long on large files,
 * and Hermes has no TextDecoder. These three functions are native: `escape` percent-encodes the
 * bytes, and `decodeURIComponent` reads them as UTF-8.
 */
function decodeUtf8(base64: string): string {
  return decodeURIComponent(escape(atob(base64)));
}

export const content: ContentService = {
  readText: async path => {
    try {
      return decodeUtf8(await readBase64(`${CONTENT_DIRECTORY}/${path}`));
    } catch (error) {
      throw new AppError('contentUnavailable', { cause: error });
    }
  },
};
