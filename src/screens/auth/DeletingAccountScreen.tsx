import Trash from 'lucide-react-native/icons/trash';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { Button } from '../../components/atoms/Button';
import { EmptyState } from '../../components/molecules/EmptyState';
import { Screen } from '../../components/organisms/Screen';
import type { Profile } from '../../features/accounts/profile';
import { getErrorReason } from '../../features/errors/AppError';
import { useErrorToast } from '../../hooks/useErrorToast';
import { useServerAction } from '../../hooks/useServerAction';
import { useServices } from '../../hooks/useServices';
import { useSession } from '../../hooks/useSession';
import { useAccountStepStore } from '../../store/accountStepStore';
import { useSignUpStore } from '../../store/signUpStore';
import { showToast } from '../../store/toastStore';
import { useTheme } from '../../theme/useTheme';

/** Runs a deletion that the user has just confirmed, or resumes one whose profile is marked. */
export function DeletingAccountScreen({ profile }: { profile: Profile | null }): ReactElement {
  const { t } = useTranslation(['settings', 'auth', 'common', 'errors']);
  const { colors } = useTheme();
  const { auth, profiles, notifications } = useServices();
  const { userId, storage, pageLogQueue } = useSession();
  const showError = useErrorToast();
  const { mutate, error, isSuccess } = useServerAction(profiles.deleteAccount);
  // The profile is deleted last, so its absence confirms a call whose response was lost.
  const isDeleted = isSuccess || profile === null;
  const isIrreversible = isDeleted || profile.isDeleting;

  const erasePhoneCopy = useEffectEvent(() => {
    pageLogQueue.stop();
    useSignUpStore.setState(useSignUpStore.getInitialState());
    Promise.all([storage.erase(), notifications.dismissAll()]).catch(showError);
  });

  const leaveAccount = useEffectEvent(() => {
    auth.signOut().then(() => showToast(t('deleted')), showError);
  });

  useEffect(() => {
    useAccountStepStore.setState({ deletingUserId: userId });
    mutate();
  }, [userId, mutate]);

  // Not only at the end: if the app closes now, it may never open this account again.
  useEffect(() => {
    if (isIrreversible) erasePhoneCopy();
  }, [isIrreversible]);

  useEffect(() => {
    if (isDeleted) leaveAccount();
  }, [isDeleted]);

  if (!error) {
    return (
      <Screen>
        <EmptyState icon={Trash} title={t('deletingTitle')} message={t('deleting')} />
        <ActivityIndicator aria-label={t('common:loading')} size="large" color={colors.brand} />
      </Screen>
    );
  }
  return (
    <Screen>
      <EmptyState
        icon={Trash}
        title={t('deletionStopped')}
        message={t(`errors:${getErrorReason(error)}`)}
        action={{ label: t('common:retry'), onPress: mutate }}
      />
      {isIrreversible ? (
        <Button variant="plain" label={t('auth:useAnotherAccount')} onPress={auth.signOut} />
      ) : (
        <Button
          variant="plain"
          label={t('keepAccount')}
          onPress={() => useAccountStepStore.setState({ deletingUserId: null })}
        />
      )}
    </Screen>
  );
}
