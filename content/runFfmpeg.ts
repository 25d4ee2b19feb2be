import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

/** Runs ffmpeg and resolves to its log, in which filters print their measurements. */
export async function runFfmpeg(ffmpegArguments: string[]): Promise<string> {
  const commonArguments = ['-nostdin', '-nostats', '-hide_banner', '-y'];
  try {
    return (await promisify(execFile)('ffmpeg', [...commonArguments, ...ffmpegArguments])).stderr;
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code !== 'ENOENT') throw error;
    throw new Error('Command "ffmpeg" is not on PATH; the README lists the prerequisites.');
  }
}

/** Returns the integrated loudness in LUFS of the input, mixed to mono. */
export async function measureLoudness(inputArguments: string[]): Promise<number> {
  const filter = 'aformat=channel_layouts=mono,ebur128=framelog=verbose';
  const log = await runFfmpeg([...inputArguments, '-af', filter, '-f', 'null', '-']);
  const loudness = log.match(/I:\s+(-?[\d.]+) LUFS\s+Threshold/)?.[1];
  if (!loudness) throw new Error(`ffmpeg printed no loudness for "${inputArguments.join(' ')}".`);
  return Number(loudness);
}
