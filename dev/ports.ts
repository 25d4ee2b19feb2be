const DEFAULT_PORTS = {
  auth: 9099,
  firestore: 8080,
  firestoreWebSocket: 9150,
  functions: 5001,
  hub: 4400,
  logging: 4500,
  eventarc: 9299,
  tasks: 9499,
  smtp: 2525,
  metro: 8081,
  preview: 5173,
};

export type Ports = typeof DEFAULT_PORTS;

export const LOOPBACK_HOST = '127.0.0.1';
export const EMULATOR_PROJECT_ID = 'demo-halqa';

/** Returns every dev port plus `offsetText`, the value of HALQA_PORT_OFFSET. */
export function getPorts(offsetText: string | undefined): Ports {
  const offset = Number(offsetText ?? 0);
  if (!Number.isInteger(offset) || offset < 0 || offset > 50_000) {
    throw new Error(`HALQA_PORT_OFFSET must be an integer from 0 to 50000, got "${offsetText}".`);
  }
  const entries = Object.entries(DEFAULT_PORTS).map(([name, port]) => [name, port + offset]);
  return Object.fromEntries(entries) as Ports;
}
