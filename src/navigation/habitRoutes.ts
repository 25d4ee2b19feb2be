export const HABIT_SCREENS = {};
