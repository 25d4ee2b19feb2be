import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { GestureDetector, usePinchGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

type Props = PropsWithChildren<{ onPinchEnd: (scale: number) => void }>;

/** Scales its children during a pinch. The caller then typesets them again, so they stay sharp. */
export function PinchToZoom({ onPinchEnd, children }: Props): ReactElement {
  const scale = useSharedValue(1);
  const scaledStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  const pinch = usePinchGesture({
    onUpdate: event => {
      'worklet';
      scale.set(event.scale);
    },
    onDeactivate: () => {
      'worklet';
      scheduleOnRN(onPinchEnd, scale.get());
      scale.set(1);
    },
  });
  return (
    <GestureDetector gesture={pinch}>
      <Animated.View style={[styles.fill, scaledStyle]}>{children}</Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
