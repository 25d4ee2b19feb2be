import { QueryClientProvider } from '@tanstack/react-query';
import {
  useEffect,
  useEffectEvent,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../hooks/useServices';
import { SessionContext, type Session } from '../hooks/useSession';
import { LoadingScreen } from '../screens/status/LoadingScreen';
import type { Account } from '../services/accounts';
import { openSession } from './openSession';

/** Opens one session for its lifetime; give it the user id as `key`. */
export function SessionProvider({
  account,
  children,
}: PropsWithChildren<{ account: Account }>): ReactElement {
  const services = useServices();
  const { i18n } = useTranslation();
  const [state, setState] = useState<{ session?: Session; error?: unknown }>({});
  const open = useEffectEvent(() => openSession(services, account, i18n));

  useEffect(() => {
    const opening = open();
    opening.then(
      session => setState({ session }),
      error => setState({ error }),
    );
    return () => void opening.then(session => session.close(), console.warn);
  }, []);

  // Without the stored queue a new tap would overwrite it, so the error boundary offers a retry.
  if (state.error) throw state.error;
  if (!state.session) return <LoadingScreen />;
  return (
    <SessionContext value={state.session}>
      <QueryClientProvider client={state.session.queryClient}>{children}</QueryClientProvider>
    </SessionContext>
  );
}
