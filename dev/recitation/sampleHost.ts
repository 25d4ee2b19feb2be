import type { IncomingMessage, ServerResponse } from 'node:http';
import type { Connect, Plugin } from 'vite';
import { SURAH_NUMBERS } from '../../src/features/quran/verses';
import { isReciterId } from '../../src/features/recitation/reciters';
import { loadSample, loadSampleSizes } from './samples';

type HostedFile = { body: Buffer; contentType: string };

function toJsonFile(value: object): HostedFile {
  return { body: Buffer.from(JSON.stringify(value)), contentType: 'application/json' };
}

/** Resolves to null if a real host would have no file at `urlPath`. */
export async function loadHostedFile(urlPath: string): Promise<HostedFile | null> {
  const [, reciterId, name, extension] = /^\/([^/]+)\/(\w+)\.(json|mp3)$/.exec(urlPath) ?? [];
  if (!isReciterId(reciterId)) return null;
  if (name === 'sizes') return toJsonFile(await loadSampleSizes(reciterId));
  if (!SURAH_NUMBERS.includes(Number(name))) return null;
  const { audio, index } = await loadSample(reciterId, Number(name));
  return extension === 'mp3' ? { body: audio, contentType: 'audio/mpeg' } : toJsonFile(index);
}

async function serveSample(request: IncomingMessage, response: ServerResponse): Promise<void> {
  const file = await loadHostedFile(request.url ?? '');
  if (!file) return void response.writeHead(404).end();

  // Players seek with range requests.
  const { body, contentType } = file;
  const range = /^bytes=(\d+)-(\d*)$/.exec(request.headers.range ?? '');
  const start = Number(range?.[1] ?? 0);
  const part = body.subarray(start, range?.[2] ? Number(range[2]) + 1 : undefined);
  response.writeHead(range ? 206 : 200, {
    'Content-Type': contentType,
    'Content-Length': part.length,
    'Accept-Ranges': 'bytes',
    ...(range && { 'Content-Range': `bytes ${start}-${start + part.length - 1}/${body.length}` }),
  });
  response.end(part);
}

/** Serves /recitation like a static host. Samples are made on request and never written to build/. */
export function createSampleHostPlugin(): Plugin {
  function addRoute({ middlewares }: { middlewares: Connect.Server }): void {
    middlewares.use('/recitation', (request, response) => {
      serveSample(request, response).catch((error: Error) => {
        console.error(error.message);
        response.writeHead(500).end();
      });
    });
  }
  return { name: 'sample-host', configureServer: addRoute, configurePreviewServer: addRoute };
}
