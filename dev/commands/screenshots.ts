import { readdirSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { withBrowserStack } from '../../e2e/support/browserStack';
import { captureScene, SCREENSHOT_DIRECTORY, type Scene } from '../../e2e/support/scene';
import { runCommand } from './runCommand';

const SCENES_DIRECTORY = path.resolve(__dirname, '../../e2e/scenes');

// npm run screenshots -- [scene names] [--variant en-light --variant ar-light]
const { positionals: sceneNames, values } = parseArgs({
  allowPositionals: true,
  options: { variant: { type: 'string', multiple: true } },
});

runCommand(() =>
  withBrowserStack('development', async () => {
    const allNames = readdirSync(SCENES_DIRECTORY).map(file => path.parse(file).name);
    for (const name of sceneNames.length > 0 ? sceneNames : allNames) {
      const { runScene } = (await import(path.join(SCENES_DIRECTORY, `${name}.ts`))) as {
        runScene: Scene;
      };
      const problems = await captureScene(name, runScene, values.variant);
      problems.forEach(problem => console.error(problem));
      if (problems.length > 0) process.exitCode = 1;
      console.log(`Captured ${path.join(SCREENSHOT_DIRECTORY, name)}`);
    }
  }),
);
