import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { LOOPBACK_HOST } from '../ports';

/** `refuse` closes each new connection. `dropResponses` forwards only the client's bytes. */
export type ProxyMode = 'forward' | 'refuse' | 'dropResponses';

export type FaultyProxy = {
  port: number;
  setMode: (mode: ProxyMode) => void;
  /** Closes the open connections, as a lost network does. */
  disconnect: () => void;
  stop: () => void;
};

/** Starts a TCP proxy on a free loopback port in front of the emulator at `targetPort`. */
export async function startFaultyProxy(targetPort: number): Promise<FaultyProxy> {
  const sockets = new Set<Socket>();
  let mode: ProxyMode = 'forward';

  function forwardConnection(client: Socket): void {
    const target = connect(targetPort, LOOPBACK_HOST);
    for (const socket of [client, target]) {
      sockets.add(socket);
      socket.on('error', () => socket.destroy());
      socket.on('close', () => {
        sockets.delete(socket);
        client.end();
        target.end();
      });
    }
    client.pipe(target);
    target.on('data', data => {
      if (mode !== 'dropResponses') client.write(data);
    });
  }

  const server = createServer(client =>
    mode === 'refuse' ? client.destroy() : forwardConnection(client),
  );
  await once(server.listen(0, LOOPBACK_HOST), 'listening');
  const disconnect = (): void => sockets.forEach(socket => socket.destroy());
  return {
    port: (server.address() as AddressInfo).port,
    setMode: nextMode => (mode = nextMode),
    disconnect,
    stop: () => {
      server.close();
      disconnect();
    },
  };
}
