import { FONT_SIZE } from '../features/reader/readerSettings';
import { selectFontSize } from '../features/text/fontSizeRange';
import { useReaderSettingsStore } from '../store/readerSettingsStore';
import { useTheme } from '../theme/useTheme';

export function useQuranFontSize(): number {
  const chosenSize = useReaderSettingsStore(settings => settings.fontSize);
  return selectFontSize(chosenSize, FONT_SIZE, useTheme().fontScale);
}
