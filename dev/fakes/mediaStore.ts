import type { MediaFiles } from '../../src/services/mediaFiles';
import { createMediaStore, type MediaStore } from '../../src/services/mediaStore';
import type { Ports } from '../ports';
import { createDevSettings } from '../settings';

/**
 * The `MediaStore` of the dev entry points. It writes the small samples of dev/recitation/ to `files`:
 * real recitation for a few surahs and tones for the rest. Only the host is a stand-in, so the
 * samples pass through the verification that ships.
 */
export function createFakeMediaStore(files: MediaFiles, ports: Ports): MediaStore {
  return createMediaStore({ files, baseUrl: createDevSettings(ports).recitationBaseUrl });
}
