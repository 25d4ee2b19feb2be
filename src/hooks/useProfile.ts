import { createContext, useContext } from 'react';
import type { Profile } from '../features/accounts/profile';

export const ProfileContext = createContext<Profile | null>(null);

/** The signed-in user's profile. The main navigator mounts only once it is known. */
export function useProfile(): Profile {
  const profile = useContext(ProfileContext);
  if (!profile) throw new Error('useProfile requires a loaded profile.');
  return profile;
}
