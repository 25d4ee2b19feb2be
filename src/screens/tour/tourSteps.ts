import { CircleDrawing } from './drawings/CircleDrawing';
import { HabitDrawing } from './drawings/HabitDrawing';
import { PrayerDrawing } from './drawings/PrayerDrawing';
import { ReadDrawing } from './drawings/ReadDrawing';
import { TapDrawing } from './drawings/TapDrawing';

/**
 * A drawing spans −160 to 160 on both axes. It lies on the emerald gradient, which both themes
 * share, so it always uses the light palette.
 */
export const TOUR_STEPS = [
  { name: 'circle', Drawing: CircleDrawing },
  { name: 'tap', Drawing: TapDrawing },
  { name: 'read', Drawing: ReadDrawing },
  { name: 'prayer', Drawing: PrayerDrawing },
  { name: 'habit', Drawing: HabitDrawing },
] as const;

export type TourStep = (typeof TOUR_STEPS)[number];
