import PQueue from 'p-queue';
import pRetry from 'p-retry';
import { version } from '../../package.json';
import { type Archive, serves } from './archives';
import { PassingFault, PhotoFault } from './errors';
import { discardBody, readBody, redirectTarget, retryAfterMs, send, statusFault } from './http';
import { Pace } from './pace';

const TIMEOUT_MS = { HEAD: 5_000, GET: 120_000 };
const LONGEST_WAIT_MS = 15 * 60_000;
const RETRIES = 3;
const MAX_REDIRECTS = 5;
export const MAX_FAILURES_IN_A_ROW = 10;

type Method = keyof typeof TIMEOUT_MS;

/** Downloads from one archive, within its rules. */
export class ArchiveClient {
  private readonly slots: PQueue;
  private readonly pace: Pace;
  private readonly userAgent: string;
  private tryHttps: boolean;
  private failuresInARow = 0;
  /** Once set, the archive is left alone for the rest of the run. */
  private whyGivenUp?: string;

  constructor(
    private readonly archive: Archive,
    contact?: string,
  ) {
    this.slots = new PQueue({ concurrency: archive.downloadsAtOnce });
    this.pace = new Pace(archive);
    this.userAgent = `WingseedPhotoBot/${version}${archive.needsContact ? ` (${contact})` : ''}`;
    this.tryHttps = archive.tryHttps ?? false;
  }

  /** Resolves on any answer at all, and rejects on none. */
  async ping(address: string): Promise<void> {
    await this.open('HEAD', address);
  }

  download(address: string): Promise<Buffer> {
    return this.slots.add(async () => {
      try {
        const body = await pRetry(() => this.attempt(address), {
          retries: RETRIES,
          minTimeout: this.archive.intervalMs,
          factor: 4,
          shouldRetry: ({ error }) => error instanceof PassingFault,
        });
        this.failuresInARow = 0;
        this.pace.spend(body.length);
        return body;
      } catch (error) {
        if (error instanceof PassingFault && ++this.failuresInARow >= MAX_FAILURES_IN_A_ROW) {
          this.whyGivenUp = 'keeps failing';
        }
        throw error;
      }
    });
  }

  private async attempt(address: string): Promise<Buffer> {
    let response = await this.open('GET', address);
    for (let redirects = 0; response.status !== 200; redirects++) {
      const target = redirectTarget(response);
      if (!target) throw statusFault(response);
      if (!serves(this.archive, target)) {
        throw new PhotoFault(`redirects out of the open archive, to ${target}`);
      }
      if (redirects === MAX_REDIRECTS) throw new PhotoFault('too many redirects');
      response = await this.request('GET', target);
    }
    return readBody(response);
  }

  private async open(method: Method, address: string): Promise<Response> {
    if (!this.tryHttps) return this.request(method, address);
    try {
      return await this.request(method, address.replace(/^http:/, 'https:'));
    } catch {
      const response = await this.request(method, address);
      this.tryHttps = false;
      return response;
    }
  }

  private async request(method: Method, address: string): Promise<Response> {
    if (this.whyGivenUp) {
      throw new PhotoFault(`${this.archive.name} ${this.whyGivenUp}; run again later`);
    }
    await this.pace.takeTurn();
    const response = await send(address, {
      method,
      headers: { 'User-Agent': this.userAgent },
      signal: AbortSignal.timeout(TIMEOUT_MS[method]),
    });
    if (response.status === 200) return response;

    const waitMs = retryAfterMs(response);
    if (waitMs > LONGEST_WAIT_MS) this.whyGivenUp = 'asks for a long wait';
    else this.pace.holdOff(waitMs);
    await discardBody(response);
    return response;
  }
}
