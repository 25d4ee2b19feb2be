import { memo, type ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { getInitials } from '../../features/text/getInitials';
import { radius } from '../../theme/radius';
import { MIN_TARGET_SIZE } from '../../theme/spacing';
import { useTheme } from '../../theme/useTheme';
import { AppText } from './AppText';

type Props = ({ name: string } | { text: string }) & {
  size?: number;
  style?: StyleProp<ViewStyle>;
};

/** The initials of `name`, or a short `text`, on a circle. */
export const Avatar = memo(function Avatar({
  size = MIN_TARGET_SIZE,
  style,
  ...content
}: Props): ReactElement {
  const { colors, language } = useTheme();
  return (
    <View
      aria-hidden
      style={[
        styles.circle,
        { minWidth: size, height: size, backgroundColor: colors.brandSoft },
        style,
      ]}
    >
      <AppText
        variant={size < MIN_TARGET_SIZE ? 'tiny' : 'captionStrong'}
        color="onBrandSoft"
        maxScale={1}
      >
        {'name' in content ? getInitials(content.name, language) : content.text}
      </AppText>
    </View>
  );
});

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    paddingHorizontal: 3,
  },
});
