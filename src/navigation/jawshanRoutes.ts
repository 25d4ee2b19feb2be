export const JAWSHAN_SCREENS = {};
