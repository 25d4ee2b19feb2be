/** Isolates text, so that it keeps its own direction inside an interface of the other direction. */
export function isolateDirection(text: string): string {
  return `\u2068${text}\u2069`;
}
