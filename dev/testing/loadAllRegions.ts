import { getCountryPath, parseCountryFile } from '../../src/features/location/countryFile';
import type { Region } from '../../src/features/location/towns';
import type { ContentService } from '../../src/services/content';

/** Every region of a country. The app itself reads one at a time. */
export async function loadAllRegions(
  content: ContentService,
  countryCode: string,
): Promise<Region[]> {
  const { regionBounds, getRegion } = parseCountryFile(
    await content.readText(getCountryPath(countryCode)),
  );
  return regionBounds.flatMap((_, regionIndex) => getRegion(regionIndex) ?? []);
}
