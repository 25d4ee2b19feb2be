import type { ReactElement } from 'react';
import type { Profile } from '../features/accounts/profile';
import { useLiveQuery } from '../hooks/useLiveQuery';
import { ProfileContext } from '../hooks/useProfile';
import { useServices } from '../hooks/useServices';
import { useSession } from '../hooks/useSession';
import { MainNavigator } from '../navigation/MainNavigator';
import { CreateProfileScreen } from '../screens/auth/CreateProfileScreen';
import { DeletingAccountScreen } from '../screens/auth/DeletingAccountScreen';
import { NewPasswordScreen } from '../screens/auth/NewPasswordScreen';
import { ProfileErrorScreen } from '../screens/auth/ProfileErrorScreen';
import { LoadingScreen } from '../screens/status/LoadingScreen';
import { useAccountStepStore } from '../store/accountStepStore';
import { RecitationProvider } from './RecitationProvider';
import { SessionEffects } from './SessionEffects';
import { useReconnect } from './useReconnect';

/** Shows the app once the account has a profile, and creates one if it has none. */
export function ProfileGate(): ReactElement {
  const { profiles } = useServices();
  const { userId, email } = useSession();
  const { deletingUserId, passwordOfferEmail } = useAccountStepStore();
  const profile = useLiveQuery<Profile | null>('profile', observer =>
    profiles.watchProfile(userId, observer),
  );
  useReconnect();

  if (profile.error) return <ProfileErrorScreen error={profile.error} onRetry={profile.refetch} />;
  if (profile.data === undefined) return <LoadingScreen />;
  if (profile.data?.isDeleting || deletingUserId === userId) {
    return <DeletingAccountScreen profile={profile.data} />;
  }
  if (passwordOfferEmail === email) return <NewPasswordScreen />;
  if (profile.data === null) return <CreateProfileScreen />;
  return (
    <ProfileContext value={profile.data}>
      <SessionEffects />
      <RecitationProvider>
        <MainNavigator />
      </RecitationProvider>
    </ProfileContext>
  );
}
