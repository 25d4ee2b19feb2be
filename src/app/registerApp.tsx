import { AppRegistry } from 'react-native';
import { name as appName } from '../../app.json';
import type { Services } from '../services/services';
import { AlarmApp } from './AlarmApp';
import { App } from './App';
import { startAlertScheduler } from './startAlertScheduler';

/** Registers what a phone can start: the app, the alarm screen, and alerts with no screen at all. */
export function registerApp(services: Services): void {
  AppRegistry.registerComponent(appName, () => () => <App services={services} />);
  AppRegistry.registerComponent('HalqaAlarm', () => () => <AlarmApp services={services} />);
  startAlertScheduler(services);
}
