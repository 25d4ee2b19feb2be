import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { buffer, text } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';

/** Runs ffmpeg with `input` on its standard input, and resolves to its standard output. */
export async function runFfmpeg(
  ffmpegArguments: string[],
  input: Iterable<Buffer> | AsyncIterable<Buffer> = [],
): Promise<Buffer> {
  const child = spawn('ffmpeg', ['-v', 'error', '-y', ...ffmpegArguments]);
  await once(child, 'spawn').catch(() => {
    throw new Error('Command "ffmpeg" is not on PATH; the README lists the prerequisites.');
  });
  const [output, errorText, [exitCode]] = await Promise.all([
    buffer(child.stdout),
    text(child.stderr),
    once(child, 'close'),
    pipeline(input, child.stdin),
  ]);
  if (exitCode !== 0) {
    throw new Error(`ffmpeg exited with code ${exitCode}: ${errorText.trim()}`);
  }
  return output;
}
