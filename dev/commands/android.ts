import { execFileSync, spawnSync } from 'node:child_process';
import { parseDeviceSerials } from '../phone/adb';
import { runReactNativeCli } from '../phone/runReactNativeCli';
import { getPorts } from '../ports';

const ports = getPorts(process.env.HALQA_PORT_OFFSET);
const FORWARDED_PORTS = [ports.auth, ports.firestore, ports.functions, ports.metro, ports.preview];

const deviceList = spawnSync('adb', ['devices'], { encoding: 'utf8' });
if (deviceList.error) {
  console.error("adb is not on PATH. Install Android Studio and add the SDK's platform-tools.");
  process.exit(1);
}

const serials = parseDeviceSerials(deviceList.stdout);
if (serials.length === 0) {
  console.error('adb lists no ready device. Start an emulator or allow USB debugging on a phone.');
  process.exit(1);
}

for (const serial of serials) {
  for (const port of FORWARDED_PORTS) {
    execFileSync('adb', ['-s', serial, 'reverse', `tcp:${port}`, `tcp:${port}`]);
  }
}

// `npm run dev` runs Metro.
runReactNativeCli([
  'run-android',
  '--no-packager',
  `--port=${ports.metro}`,
  ...process.argv.slice(2),
]);
