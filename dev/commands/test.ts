import { withBrowserStack } from '../../e2e/support/browserStack';
import { runCommand, runNodeScript } from './runCommand';

/**
 * The Firestore emulator slows down with the product of its documents and its listeners, so the
 * server tests, which write large groups, and the browser tests each get fresh emulators.
 */
const FULL_RUN = [
  ['--selectProjects', 'unit', 'native', 'server'],
  ['--selectProjects', 'browser'],
];

// Arguments go to Jest: npm test -- --selectProjects browser
const jestArguments = process.argv.slice(2);

runCommand(async () => {
  for (const runArguments of jestArguments.length > 0 ? [jestArguments] : FULL_RUN) {
    await withBrowserStack('development', async () => {
      // Vite's build sets NODE_ENV to production, in which React has no test support.
      process.env.NODE_ENV = 'test';
      const exitCode = await runNodeScript(require.resolve('jest/bin/jest'), runArguments);
      if (exitCode !== 0) process.exitCode = exitCode;
    });
  }
});
