import type { DeviceServices } from '../services';
import { createAlertService } from './alerts';
import { AudioPlayer } from './AudioPlayer';
import { BottomSheet } from './BottomSheet';
import { clipboard } from './clipboard';
import { clock } from './clock';
import { content } from './content';
import { DatePicker } from './DatePicker';
import { DirectionRoot } from './DirectionRoot';
import { display } from './display';
import { haptics } from './haptics';
import { links } from './links';
import { locale } from './locale';
import { location } from './location';
import { createNetworkService } from './network';
import { createNotificationService } from './notifications';
import { share } from './share';
import { storage } from './storage';

/** Call once: the network and alert services listen for the life of the process. */
export function createNativeServices(): DeviceServices {
  return {
    storage,
    clock,
    network: createNetworkService(),
    locale,
    links,
    share,
    clipboard,
    haptics,
    display,
    notifications: createNotificationService(),
    alerts: createAlertService(clock),
    content,
    location,
    components: { AudioPlayer, BottomSheet, DatePicker, DirectionRoot },
  };
}
