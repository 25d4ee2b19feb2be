import { runReactNativeCli } from '../phone/runReactNativeCli';
import { getPorts } from '../ports';

if (process.platform !== 'darwin') {
  console.error('npm run ios requires macOS with Xcode.');
  process.exit(1);
}

const ports = getPorts(process.env.HALQA_PORT_OFFSET);

// `npm run dev` runs Metro. The CLI installs the CocoaPods dependencies when they change.
runReactNativeCli(['run-ios', '--no-packager', `--port=${ports.metro}`, ...process.argv.slice(2)]);
