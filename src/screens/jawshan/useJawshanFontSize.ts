import { selectFontSize } from '../../features/text/fontSizeRange';
import { JAWSHAN_FONT_SIZE, useJawshanDisplayStore } from '../../store/jawshanStore';
import { useTheme } from '../../theme/useTheme';

export function useJawshanFontSize(): number {
  const chosenSize = useJawshanDisplayStore(display => display.fontSize);
  return selectFontSize(chosenSize, JAWSHAN_FONT_SIZE, useTheme().fontScale);
}
