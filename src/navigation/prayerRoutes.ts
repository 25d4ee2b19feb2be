export const PRAYER_SCREENS = {};
