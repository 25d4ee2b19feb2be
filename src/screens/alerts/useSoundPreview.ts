import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { AlertMode, AlertName } from '../../features/alerts/alertSettings';
import { getPrayerSignal } from '../../features/alerts/alertSignal';
import { TEST_ALERT_ID } from '../../features/alerts/scheduledAlert';
import { useErrorToast } from '../../hooks/useErrorToast';
import { useServices } from '../../hooks/useServices';
import { describeTestAlert } from '../../i18n/describeAlert';
import { usePermittedAction } from './usePermittedAction';

const PREVIEW_DURATIONS_MS: Record<AlertMode, number> = {
  adhan: 25_000,
  alarm: 25_000,
  notification: 3_000,
};

type SoundPreview = { playingMode: AlertMode | null; togglePreview: (mode: AlertMode) => void };

/** Plays a sound through a real notification, so that it has the real alert's volume. */
export function useSoundPreview(name: AlertName): SoundPreview {
  const { t } = useTranslation(['alerts', 'prayer']);
  const { alerts, clock } = useServices();
  const showError = useErrorToast();
  const runPermitted = usePermittedAction();
  const [playingMode, setPlayingMode] = useState<AlertMode | null>(null);

  const playPreview = useEffectEvent((mode: AlertMode) => {
    const alert = {
      id: TEST_ALERT_ID,
      timestamp: clock.now(),
      signal: getPrayerSignal(name, mode),
    };
    return alerts.playPreview(describeTestAlert(alert, t)).catch(showError);
  });

  useEffect(() => {
    if (!playingMode) return;
    const timer = setTimeout(() => setPlayingMode(null), PREVIEW_DURATIONS_MS[playingMode]);
    const started = playPreview(playingMode);
    return () => {
      clearTimeout(timer);
      started
        .then(alerts.stopPreview)
        .catch(error => console.warn('Stopping the preview failed.', error));
    };
  }, [alerts, playingMode]);

  return {
    playingMode,
    togglePreview: mode =>
      mode === playingMode ? setPlayingMode(null) : runPermitted(() => setPlayingMode(mode)),
  };
}
