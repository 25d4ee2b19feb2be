import { parseArgs } from 'node:util';
import { buildContent } from './buildContent';

const { values } = parseArgs({ options: { release: { type: 'boolean' } } });

buildContent({ isRelease: values.release }).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
