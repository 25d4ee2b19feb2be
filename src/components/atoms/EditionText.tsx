import type { PropsWithChildren, ReactElement } from 'react';
import { Text, useWindowDimensions } from 'react-native';
import type { Language } from '../../features/accounts/profile';
import { limitTranslationScale } from '../../features/text/fontSizeRange';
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

/** A translation or commentary, in the font and direction of its own language. */
export function EditionText(props: Props): ReactElement {
  const { language, color = 'text', minScale = 1, isCentered, children } = props;
  const { colors, fontScale } = useTheme();
  const scale = limitTranslationScale(Math.max(fontScale, minScale), useWindowDimensions().width);
  const direction = language === 'ar' ? 'rtl' : 'ltr';
  return (
    <DirectionView direction={direction}>
      <Text
        allowFontScaling={false}
        accessibilityLanguage={language}
        style={[
          getTextStyle('body', language, scale),
          { color: colors[color], writingDirection: direction },
          isCentered && { textAlign: 'center' },
        ]}
      >
        {children}
      </Text>
    </DirectionView>
  );
}
