import { useImperativeHandle, useRef, useState, type ReactElement, type Ref } from 'react';
import { ScrollView, StyleSheet, View, type NativeScrollEvent } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { DirectionView } from '../../components/atoms/DirectionView';
import { useTheme } from '../../theme/useTheme';
import { TourSlide } from './TourSlide';
import { TOUR_STEPS } from './tourSteps';

export type TourPagerHandle = { showStep: (stepIndex: number) => void };

type Props = {
  stepIndex: number;
  onStepChange: (stepIndex: number) => void;
  ref: Ref<TourPagerHandle>;
};

/** Scroll offsets always run left to right, so a right-to-left tour lists its steps in reverse. */
export function TourPager({ stepIndex, onStepChange, ref }: Props): ReactElement {
  const { direction } = useTheme();
  const isMotionReduced = useReducedMotion();
  const scrollRef = useRef<ScrollView>(null);
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const slides = direction === 'rtl' ? [...TOUR_STEPS].reverse() : [...TOUR_STEPS];

  function scrollToStep(index: number, animated: boolean): void {
    const slideIndex = slides.findIndex(step => step === TOUR_STEPS[index]);
    scrollRef.current?.scrollTo({ x: slideIndex * width, animated });
  }

  function reportOffset({ contentOffset, layoutMeasurement }: NativeScrollEvent): void {
    // An event from before a resize has an offset for another slide width.
    if (Math.abs(layoutMeasurement.width - width) > 1) return;
    const step = slides[Math.round(contentOffset.x / width)];
    if (step) onStepChange(TOUR_STEPS.indexOf(step));
  }

  useImperativeHandle(ref, () => ({ showStep: index => scrollToStep(index, !isMotionReduced) }));

  return (
    <View style={styles.pager} onLayout={event => setSize(event.nativeEvent.layout)}>
      <DirectionView direction="ltr">
        <ScrollView
          key={`${direction}/${width}`}
          ref={scrollRef}
          horizontal
          pagingEnabled
          showsHorizontalScrollIndicator={false}
          scrollEventThrottle={16}
          onContentSizeChange={() => scrollToStep(stepIndex, false)}
          onScroll={event => reportOffset(event.nativeEvent)}
        >
          {width > 0 &&
            slides.map(step => (
              <View key={step.name} aria-hidden={step !== TOUR_STEPS[stepIndex]} style={{ height }}>
                <DirectionView direction={direction}>
                  <TourSlide step={step} width={width} height={height} />
                </DirectionView>
              </View>
            ))}
        </ScrollView>
      </DirectionView>
    </View>
  );
}

const styles = StyleSheet.create({
  pager: { flex: 1, overflow: 'hidden' },
});
