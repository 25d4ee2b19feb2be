import { withBrowserStack } from '../../e2e/support/browserStack';
import { runCommand, runNodeScript } from './runCommand';

// Arguments go to Jest: npm test -- --selectProjects browser
runCommand(() =>
  withBrowserStack('development', async () => {
    process.exitCode = await runNodeScript(require.resolve('jest/bin/jest'), process.argv.slice(2));
  }),
);
