import { useEffect, useState, type ReactElement } from 'react';
import { useServices } from '../hooks/useServices';
import { AuthNavigator } from '../navigation/AuthNavigator';
import { useAccountStore } from '../store/accountStore';
import { ProfileGate } from './ProfileGate';
import { SessionProvider } from './SessionProvider';
import { useIncomingLinks } from './useIncomingLinks';

/** Shows the sign-in flow or the signed-in app. */
export function AccountGate(): ReactElement | null {
  const { auth, display } = useServices();
  const account = useAccountStore(state => state.account);
  const [hasAuthReported, setHasAuthReported] = useState(false);
  const isKnown = account !== null || hasAuthReported;

  useIncomingLinks();
  useEffect(
    () =>
      auth.watchAccount(reportedAccount => {
        useAccountStore.setState({ account: reportedAccount });
        setHasAuthReported(true);
      }),
    [auth],
  );
  useEffect(() => {
    if (isKnown) display.hideSplash();
  }, [isKnown, display]);

  if (!isKnown) return null;
  if (!account) return <AuthNavigator />;
  return (
    <SessionProvider key={account.userId} account={account}>
      <ProfileGate />
    </SessionProvider>
  );
}
