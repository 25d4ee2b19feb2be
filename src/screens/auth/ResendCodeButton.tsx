import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/atoms/AppText';
import { Button } from '../../components/atoms/Button';
import { ErrorBanner } from '../../components/molecules/ErrorBanner';
import { EMAIL_CODE_INTERVAL_MS } from '../../features/accounts/emailCode';
import { useServerAction } from '../../hooks/useServerAction';
import { useServices } from '../../hooks/useServices';
import { showToast } from '../../store/toastStore';
import { useTheme } from '../../theme/useTheme';

type Props = { email: string; isJustSent: boolean; onSent: () => void };

/** Counts down to the moment at which the server accepts another request. */
export function ResendCodeButton({ email, isJustSent, onSent }: Props): ReactElement {
  const { t } = useTranslation('emailCode');
  const { auth, clock } = useServices();
  const { language } = useTheme();
  const [now, setNow] = useState(clock.now);
  const [sentAt, setSentAt] = useState(isJustSent ? now : 0);
  const seconds = Math.ceil((sentAt + EMAIL_CODE_INTERVAL_MS - Math.max(now, sentAt)) / 1000);
  const isWaiting = seconds > 0;
  const request = useServerAction(() => auth.requestEmailCode({ email, language }), {
    onSuccess: () => {
      setSentAt(clock.now());
      showToast(t('resent'));
      onSent();
    },
  });

  // It reads the clock, because timers stop while the user is in their mail app.
  useEffect(() => {
    if (!isWaiting) return undefined;
    const timer = setInterval(() => setNow(clock.now()), 1000);
    return () => clearInterval(timer);
  }, [isWaiting, clock]);

  if (isWaiting) {
    return (
      <AppText color="textMuted" maxScale={1.5} isCentered isTabular>
        {t('resendIn', { seconds })}
      </AppText>
    );
  }
  return (
    <>
      <Button
        variant="plain"
        label={t('resend')}
        isBusy={request.isPending}
        onPress={request.mutate}
      />
      <ErrorBanner error={request.error} />
    </>
  );
}
