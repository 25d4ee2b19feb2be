export const RECITATION_FAILURES = [
  'offline',
  'network',
  'notFound',
  'damaged',
  'storageFull',
] as const;

export type RecitationFailure = (typeof RECITATION_FAILURES)[number];

/** A failure to stream or download a surah that the app can explain. */
export class RecitationError extends Error {
  constructor(
    readonly failure: RecitationFailure,
    options?: ErrorOptions,
  ) {
    super(`Recitation failed with reason "${failure}".`, options);
    this.name = 'RecitationError';
  }
}

/** The native libraries reject with untyped errors for timeouts and dropped connections. */
export function getRecitationFailure(error: unknown): RecitationFailure {
  return error instanceof RecitationError ? error.failure : 'network';
}
