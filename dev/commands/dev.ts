import { spawn } from 'node:child_process';
import { buildContent } from '../../content/buildContent';
import { assertCommandsExist, assertPortsFree } from '../emulators/prerequisites';
import { startEmulators } from '../emulators/startEmulators';
import { getPorts, LOOPBACK_HOST } from '../ports';
import { startLivePreview } from '../preview/startPreview';
import { seedEmulators } from '../seed/seedEmulators';
import { runCommand, waitForInterrupt } from './runCommand';

function startMetro(port: number): void {
  const metro = spawn(
    process.execPath,
    [
      require.resolve('react-native/cli.js'),
      'start',
      '--host',
      LOOPBACK_HOST,
      '--port',
      String(port),
      '--no-interactive',
    ],
    { stdio: ['ignore', 'ignore', 'inherit'] },
  );
  process.once('exit', () => metro.kill());
}

runCommand(async () => {
  const ports = getPorts(process.env.HALQA_PORT_OFFSET);
  assertCommandsExist(['java', 'firebase']);
  await assertPortsFree(ports);
  const interrupt = waitForInterrupt().then(() => process.exit(0));

  console.log('Building content and starting the emulators…');
  await Promise.all([startEmulators(ports), buildContent()]);
  startMetro(ports.metro);
  const [logins] = await Promise.all([seedEmulators(), startLivePreview(ports)]);

  console.log(`\nHalqa is running at http://${LOOPBACK_HOST}:${ports.preview}`);
  console.log('Each browser tab is a separate phone. Test logins:\n');
  console.table(logins);
  console.log(
    `Metro is on port ${ports.metro} for "npm run android" and "npm run ios". Ctrl-C stops everything.`,
  );
  await interrupt;
});
