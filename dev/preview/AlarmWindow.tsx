import type { ReactElement } from 'react';
import { AlarmApp } from '../../src/app/AlarmApp';
import type { Services } from '../../src/services/services';
import { useSystemAlerts } from './alerts';

/** Covers the app while an alarm rings, as Android's alarm activity does. */
export function AlarmWindow({ services }: { services: Services }): ReactElement | null {
  if (!useSystemAlerts(state => state.ringingAlarm)) return null;
  return (
    <div style={{ position: 'fixed', inset: 0, zIndex: 10001, display: 'flex' }}>
      <AlarmApp services={services} />
    </div>
  );
}
