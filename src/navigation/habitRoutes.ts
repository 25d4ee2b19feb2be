import { HabitsScreen } from '../screens/habits/HabitsScreen';
import { PlanScreen } from '../screens/habits/PlanScreen';
import { TourScreen } from '../screens/tour/TourScreen';

export const HABIT_SCREENS = {
  Habits: { screen: HabitsScreen, linking: 'habits' },
  Plan: PlanScreen,
  Tour: { screen: TourScreen, linking: 'tour' },
};
