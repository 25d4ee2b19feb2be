import type { ReactElement } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useServices } from '../../hooks/useServices';

export type TappableProps = Omit<PressableProps, 'style' | 'onPress'> & {
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
};

/** The base of every control: a role, a haptic tap and a pressed state. */
export function Tappable({
  onPress,
  style,
  disabled,
  ...pressableProps
}: TappableProps): ReactElement {
  const { haptics } = useServices();
  return (
    <Pressable
      role="button"
      {...pressableProps}
      disabled={disabled}
      onPress={() => {
        haptics.trigger('tap');
        onPress();
      }}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.72 },
  disabled: { opacity: 0.45 },
});
