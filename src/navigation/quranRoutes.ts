export const QURAN_SCREENS = {};
