import { once } from 'node:events';
import { createServer } from 'node:net';
import { LOOPBACK_HOST } from '../ports';
import { assertCommandsExist, assertPortsFree } from './prerequisites';

test('a missing command is named', () => {
  expect(() => assertCommandsExist(['node', 'no-such-command'])).toThrow(
    'Command "no-such-command" is not on PATH',
  );
});

test('a busy port is named', async () => {
  const server = createServer().listen(0, LOOPBACK_HOST);
  await once(server, 'listening');
  const { port } = server.address();
  await expect(assertPortsFree({ firestore: port })).rejects.toThrow(`Port ${port} (firestore)`);
  server.close();
});
