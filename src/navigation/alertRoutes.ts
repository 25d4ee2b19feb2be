export const ALERT_SCREENS = {};
