import { useNavigation } from '@react-navigation/native';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/atoms/Button';
import { Screen } from '../../components/organisms/Screen';
import { StepDots } from './StepDots';
import { TourPager, type TourPagerHandle } from './TourPager';
import { TOUR_STEPS } from './tourSteps';

/** Needs no session: the welcome screen opens it too. */
export function TourScreen(): ReactElement {
  const { t } = useTranslation('tour');
  const navigation = useNavigation();
  const pagerRef = useRef<TourPagerHandle>(null);
  const [stepIndex, setStepIndex] = useState(0);
  const isLastStep = stepIndex === TOUR_STEPS.length - 1;
  const skipButton = (
    <Button variant="plain" size="small" label={t('skip')} onPress={navigation.goBack} />
  );

  return (
    <Screen
      hasOwnScroll
      header={{ actions: !isLastStep && skipButton }}
      footer={
        <>
          <StepDots stepIndex={stepIndex} />
          <Button
            label={t(isLastStep ? 'finish' : 'next')}
            onPress={
              isLastStep ? navigation.goBack : () => pagerRef.current?.showStep(stepIndex + 1)
            }
          />
        </>
      }
    >
      <TourPager ref={pagerRef} stepIndex={stepIndex} onStepChange={setStepIndex} />
    </Screen>
  );
}
