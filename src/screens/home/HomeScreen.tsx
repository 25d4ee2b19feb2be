import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Deferred } from '../../components/atoms/Deferred';
import { Row } from '../../components/atoms/Row';
import { OfflineBanner } from '../../components/organisms/OfflineBanner';
import { Screen } from '../../components/organisms/Screen';
import { getFridayMessage } from '../../features/friday/fridayMessages';
import { wasPlanFinishedBefore } from '../../features/habits/readingPlan';
import { useToday } from '../../hooks/useToday';
import { selectPlan, usePlanStore } from '../../store/planStore';
import { PlanCard } from '../habits/PlanCard';
import { NextPrayerCard } from '../prayer/NextPrayerCard';
import { ContinueReadingCard } from '../quran/ContinueReadingCard';
import { ActiveGroups } from './ActiveGroups';
import { FridayCard } from './FridayCard';
import { Greeting } from './Greeting';
import { JawshanCard } from './JawshanCard';
import { MyParts } from './MyParts';
import { RamadanTile } from './RamadanTile';
import { StreakTile } from './StreakTile';

export function HomeScreen(): ReactElement {
  const plan = usePlanStore(selectPlan);
  const today = useToday();
  const fridayMessage = getFridayMessage(today);

  // Whatever can appear unprompted lies below MyParts, so that it moves no "+1" button.
  return (
    <Screen>
      <Greeting />
      <NextPrayerCard />
      <MyParts />
      <Row isWrapping style={styles.tiles}>
        <StreakTile />
        <RamadanTile />
      </Row>
      <OfflineBanner />
      <Deferred>
        {plan && !wasPlanFinishedBefore(plan, today) && <PlanCard plan={plan} />}
        {fridayMessage && <FridayCard message={fridayMessage} />}
        <ActiveGroups />
        <ContinueReadingCard />
        <JawshanCard />
      </Deferred>
    </Screen>
  );
}

const styles = StyleSheet.create({
  tiles: { alignItems: 'stretch' },
});
