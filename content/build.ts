import { parseArgs } from 'node:util';
import { buildContent } from './buildContent';

const { values } = parseArgs({ options: { release: { type: 'boolean' } } });

buildContent({ isRelease: values.release }).catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});
