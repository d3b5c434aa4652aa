import { Readable } from 'node:stream';
import type { ReadableStream } from 'node:stream/web';
import getRawBody from 'raw-body';
import { PassingFault, PhotoFault } from './errors';

export const MAX_DOWNLOAD_BYTES = 30e6;

export async function send(address: string, init: RequestInit): Promise<Response> {
  try {
    // Each redirect is judged before it is followed.
    return await fetch(address, { ...init, redirect: 'manual' });
  } catch (error) {
    const { cause, message } = error as Error & { cause?: NodeJS.ErrnoException };
    throw new PassingFault(`no answer (${cause?.code ?? message})`);
  }
}

export function redirectTarget({ status, headers, url }: Response): string | undefined {
  const location = headers.get('location');
  if (status < 300 || status >= 400 || !location || !URL.canParse(location, url)) return undefined;
  return new URL(location, url).href;
}

/** Retry-After holds either seconds or a date. Without it the wait is 0. */
export function retryAfterMs({ headers }: Response): number {
  const value = headers.get('retry-after') ?? '';
  return (/^\d+$/.test(value) ? Number(value) * 1000 : Date.parse(value) - Date.now()) || 0;
}

export function statusFault({ status }: Response): PhotoFault {
  if (status === 429 || status >= 500) return new PassingFault(`server busy (HTTP ${status})`);
  const isDead = status === 404 || status === 410;
  return new PhotoFault(`${isDead ? 'dead address' : 'refused'} (HTTP ${status})`);
}

export async function readBody({ body }: Response): Promise<Buffer> {
  const stream = Readable.fromWeb(body as ReadableStream);
  try {
    return await getRawBody(stream, { limit: MAX_DOWNLOAD_BYTES });
  } catch (error) {
    stream.destroy();
    throw (error as getRawBody.RawBodyError).type === 'entity.too.large'
      ? new PhotoFault(`larger than ${MAX_DOWNLOAD_BYTES / 1e6} MB`)
      : new PassingFault('cut off during the download');
  }
}

/** Frees the connection. A body that broke on its way is no loss here. */
export async function discardBody({ body }: Response): Promise<void> {
  await body?.cancel().catch(() => undefined);
}
