import { getTimeZone } from 'react-native-localize';
import type { Clock } from '../device';

export const clock: Clock = { now: () => Date.now(), getTimeZone };
