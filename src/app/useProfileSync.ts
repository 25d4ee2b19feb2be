import { useEffect, useEffectEvent } from 'react';
import { useProfile } from '../hooks/useProfile';
import { useServices } from '../hooks/useServices';
import type { ProfileChanges } from '../services/accounts';
import { useSettingsStore } from '../store/settingsStore';

/**
 * Saves this phone's language, theme and push token in the profile. A phone on which the user has
 * not chosen takes the profile's. Profile changes trigger no write, or two phones would alternate.
 */
export function useProfileSync(): void {
  const { profiles, push } = useServices();
  const profile = useProfile();
  const { language, theme } = useSettingsStore();

  const saveChanges = useEffectEvent((changes: ProfileChanges) => {
    const fields = Object.keys(changes) as (keyof ProfileChanges)[];
    if (fields.every(field => changes[field] === profile[field])) return;
    profiles
      .updateProfile(profile.id, changes)
      .catch(error => console.warn(`Saving the profile's ${fields.join()} failed.`, error));
  });

  const adoptProfileSettings = useEffectEvent(() =>
    useSettingsStore.setState({
      language: language ?? profile.language,
      theme: theme ?? profile.theme,
    }),
  );

  useEffect(() => {
    if (language && theme) saveChanges({ language, theme });
    else adoptProfileSettings();
  }, [language, theme]);

  useEffect(() => {
    push.register().then(pushToken => saveChanges({ pushToken }), console.warn);
  }, [push]);
}
