import { buildFunctions } from './buildFunctions';

void buildFunctions(__dirname);
