export const RECITATION_SCREENS = {};
