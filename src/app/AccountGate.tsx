import { useEffect, useState, type ReactElement } from 'react';
import { useServices } from '../hooks/useServices';
import { AuthNavigator } from '../navigation/AuthNavigator';
import type { Account } from '../services/accounts';
import { ProfileGate } from './ProfileGate';
import { SessionProvider } from './SessionProvider';
import { useIncomingLinks } from './useIncomingLinks';

/** Shows the sign-in flow or the signed-in app, once the stored session has been read. */
export function AccountGate(): ReactElement | null {
  const { auth, display } = useServices();
  const [account, setAccount] = useState<Account | null>();
  const isKnown = account !== undefined;

  useIncomingLinks();
  useEffect(() => auth.watchAccount(setAccount), [auth]);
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
