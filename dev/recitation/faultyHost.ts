import { once } from 'node:events';
import { createServer, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { LOOPBACK_HOST } from '../ports';
import { loadHostedFile } from './sampleHost';

const getFirstHalf = (body: Buffer): Buffer => body.subarray(0, Math.floor(body.length / 2));

const FAULTS = {
  notFound: response => response.writeHead(404).end(),
  serverError: response => response.writeHead(503).end(),
  htmlPage: response => response.end('<html><body>Sign in to this Wi-Fi network</body></html>'),
  truncated: (response, body) => response.end(getFirstHalf(body)),
  corrupted: (response, body) => response.end(Buffer.from(body).fill(0, 100, 110)),
  stalled: (response, body) => response.write(getFirstHalf(body)),
  disconnected: (response, body) => response.write(getFirstHalf(body), () => response.destroy()),
} satisfies Record<string, (response: ServerResponse, body: Buffer) => unknown>;

export type FaultyHost = {
  baseUrl: string;
  /** The fault to simulate, by path relative to `baseUrl`. */
  faults: Map<string, keyof typeof FAULTS>;
  stop: () => void;
};

/** Serves the samples on a free loopback port. */
export async function startFaultyHost(): Promise<FaultyHost> {
  const faults: FaultyHost['faults'] = new Map();
  const server = createServer(async ({ url = '' }, response) => {
    const file = await loadHostedFile(url);
    const fault = faults.get(url.slice(1));
    if (!file) FAULTS.notFound(response);
    else if (fault) FAULTS[fault](response, file.body);
    else response.end(file.body);
  });
  await once(server.listen(0, LOOPBACK_HOST), 'listening');
  return {
    baseUrl: `http://${LOOPBACK_HOST}:${(server.address() as AddressInfo).port}`,
    faults,
    stop: () => {
      server.close();
      server.closeAllConnections();
    },
  };
}
