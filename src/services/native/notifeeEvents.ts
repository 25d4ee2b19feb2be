import notifee, { type Event } from '@notifee/react-native';
import type { Unsubscribe } from '../subscription';

type NotifeeListener = (event: Event) => void | Promise<void>;

const listeners = new Set<NotifeeListener>();

/** Android ends the background task when the result settles. */
async function dispatchEvent(event: Event): Promise<void> {
  try {
    await Promise.all([...listeners].map(listener => listener(event)));
  } catch (error) {
    console.warn(`Handling the notifee event of type ${event.type} failed.`, error);
  }
}

// notifee keeps one background handler for the whole app, and Android can deliver an event before
// React mounts, so both handlers are registered when the entry point loads this module.
notifee.onForegroundEvent(dispatchEvent);
notifee.onBackgroundEvent(dispatchEvent);

export function subscribeToNotifeeEvents(listener: NotifeeListener): Unsubscribe {
  listeners.add(listener);
  return () => listeners.delete(listener);
}
