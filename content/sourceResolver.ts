import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import type { PinnedSource } from './manifest';

export type SourceResolverOptions = {
  cacheDirectory: string;
  /** Laid out as `<owner>/<repository>/<commit>/<path>`, like the cache and the download host. */
  mirrorDirectory: string | undefined;
  downloadBaseUrl: string;
  responseTimeoutMs: number;
};

/** Returns the cache directory that holds the verified files, or null if they are unobtainable. */
export type SourceResolver = (source: PinnedSource) => Promise<string | null>;

const BODY_TIMEOUT_MS = 120_000;

function hashFiles(files: readonly Buffer[]): string {
  return files.reduce((hash, file) => hash.update(file), createHash('sha256')).digest('hex');
}

function readFiles(directory: string, source: PinnedSource): Buffer[] | null {
  const paths = source.files.map(file => path.join(directory, file));
  return paths.every(existsSync) ? paths.map(filePath => readFileSync(filePath)) : null;
}

/** Returns null for an HTTP error status. Rejects on a connection failure or a timeout. */
async function downloadFile(url: string, responseTimeoutMs: number): Promise<Buffer | null> {
  const controller = new AbortController();
  let timer = setTimeout(() => controller.abort(), responseTimeoutMs);
  try {
    const response = await fetch(url, { signal: controller.signal });
    clearTimeout(timer);
    timer = setTimeout(() => controller.abort(), BODY_TIMEOUT_MS);
    const body = Buffer.from(await response.arrayBuffer());
    return response.ok ? body : null;
  } finally {
    clearTimeout(timer);
  }
}

/** Creates a resolver that tries the cache, then the mirror, then the download host. */
export function createSourceResolver(options: SourceResolverOptions): SourceResolver {
  let isHostReachable = true;

  async function downloadFiles(sourcePath: string, source: PinnedSource): Promise<Buffer[] | null> {
    const files: Buffer[] = [];
    try {
      for (const file of source.files) {
        const url = `${options.downloadBaseUrl}/${sourcePath}/${file}`;
        const body = isHostReachable && (await downloadFile(url, options.responseTimeoutMs));
        if (!body) {
          return null;
        }
        files.push(body);
      }
      return files;
    } catch {
      // Without this, a machine with no network would wait for one timeout per source.
      isHostReachable = false;
      return null;
    }
  }

  return async function resolveSource(source) {
    const sourcePath = `${source.repository}/${source.commit}/${source.directory}`;
    const directory = path.join(options.cacheDirectory, sourcePath);
    const cachedFiles = readFiles(directory, source);
    if (cachedFiles && hashFiles(cachedFiles) === source.sha256) {
      return directory;
    }

    const mirroredFiles = options.mirrorDirectory
      ? readFiles(path.join(options.mirrorDirectory, sourcePath), source)
      : null;
    const files = mirroredFiles ?? (await downloadFiles(sourcePath, source));
    if (!files) {
      return null;
    }
    const sha256 = hashFiles(files);
    if (sha256 !== source.sha256) {
      throw new Error(
        `Checksum mismatch for ${sourcePath}: expected SHA-256 ${source.sha256}, got ${sha256}.`,
      );
    }
    files.forEach((bytes, index) => {
      const filePath = path.join(directory, String(source.files[index]));
      mkdirSync(path.dirname(filePath), { recursive: true });
      writeFileSync(filePath, bytes);
    });
    return directory;
  };
}
