import type { PropsWithChildren, ReactElement } from 'react';
import { Text, useWindowDimensions } from 'react-native';
import type { Language } from '../../features/accounts/profile';
import type { ColorName } from '../../theme/colors';
import { getTextStyle } from '../../theme/typography';
import { useTheme } from '../../theme/useTheme';
import { DirectionView } from './DirectionView';

type Props = PropsWithChildren<{
  language: Language;
  color?: ColorName;
  /** The minimum text size factor; the system's applies if it is larger. */
  minScale?: number;
  isCentered?: boolean;
}>;

/** The window width, in points, that each unit of text scale needs for long words to fit a line. */
const WIDTH_PER_SCALE = 200;

/** A translation or commentary, in the font and direction of its own language. */
export function EditionText(props: Props): ReactElement {
  const { language, color = 'text', minScale = 1, isCentered, children } = props;
  const { colors, fontScale } = useTheme();
  const maxScale = useWindowDimensions().width / WIDTH_PER_SCALE;
  const direction = language === 'ar' ? 'rtl' : 'ltr';
  return (
    <DirectionView direction={direction}>
      <Text
        allowFontScaling={false}
        accessibilityLanguage={language}
        style={[
          getTextStyle('body', language, Math.min(Math.max(fontScale, minScale), maxScale)),
          { color: colors[color], writingDirection: direction },
          isCentered && { textAlign: 'center' },
        ]}
      >
        {children}
      </Text>
    </DirectionView>
  );
}
