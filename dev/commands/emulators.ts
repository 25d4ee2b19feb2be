import { once } from 'node:events';
import { getRunDirectory } from '../emulators/runDirectory';
import { startEmulators } from '../emulators/startEmulators';
import { getPorts } from '../ports';

async function runEmulators(): Promise<void> {
  const ports = getPorts(process.env.HALQA_PORT_OFFSET);
  const emulators = await startEmulators(ports);
  console.log(
    `Emulators ready: Auth ${ports.auth}, Firestore ${ports.firestore}, ` +
      `Functions ${ports.functions}, SMTP ${ports.smtp}. Logs: ${getRunDirectory(ports)}`,
  );
  await Promise.race([once(process, 'SIGINT'), once(process, 'SIGTERM')]);
  await emulators.stop();
}

runEmulators().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
