import type { AuthService, ProfileService } from './accounts';
import type { AlertService } from './alerts';
import type { ContentService } from './content';
import type {
  ClipboardService,
  Clock,
  DisplayService,
  HapticsService,
  KeyValueStorage,
  LinkService,
  LocaleService,
  NetworkService,
  PlatformComponents,
  ShareService,
} from './device';
import type { DiscoverService } from './discover';
import type { GroupService } from './groups';
import type { HabitService } from './habits';
import type { LocalNotificationService } from './localNotifications';
import type { MediaStore } from './mediaStore';
import type { LocationService } from './location';
import type { PreferenceService } from './preferences';
import type { InboxService, PushService } from './push';
import type { ReleaseSettings } from './releaseSettings';

/** What the phone provides: services/native/ on a phone, dev/ in the preview and in tests. */
export type DeviceServices = {
  storage: KeyValueStorage;
  clock: Clock;
  network: NetworkService;
  locale: LocaleService;
  links: LinkService;
  share: ShareService;
  clipboard: ClipboardService;
  haptics: HapticsService;
  display: DisplayService;
  notifications: LocalNotificationService;
  alerts: AlertService;
  content: ContentService;
  location: LocationService;
  components: PlatformComponents;
};

/** What Firebase provides: services/firebase/ in every entry point. */
export type BackendServices = {
  auth: AuthService;
  profiles: ProfileService;
  discover: DiscoverService;
  groups: GroupService;
  habits: HabitService;
  preferences: PreferenceService;
  push: PushService;
  inbox: InboxService;
  /** Restarts the live connection now instead of after its backoff delay. */
  reconnect: () => Promise<void>;
};

export type Services = DeviceServices &
  BackendServices & { settings: ReleaseSettings; media: MediaStore };
