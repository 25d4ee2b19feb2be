import { afterAll, afterEach, expect } from '@jest/globals';
import { closeBrowser } from './browser';
import { closePhones } from './openPhone';

// Every browser test also fails on a console error, a missing string or a layout fault.
afterEach(async () => expect(await closePhones()).toEqual([]));
afterAll(closeBrowser);
