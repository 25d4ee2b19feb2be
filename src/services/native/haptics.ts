import { trigger } from 'react-native-haptic-feedback';
import type { HapticsService } from '../device';

const FEEDBACK_TYPES = {
  tap: 'impactLight',
  success: 'notificationSuccess',
  error: 'notificationError',
} as const;

export const haptics: HapticsService = { trigger: kind => trigger(FEEDBACK_TYPES[kind]) };
