import { existsSync, statSync } from 'node:fs';
import { readFile, rm } from 'node:fs/promises';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { compact, sumBy } from 'es-toolkit';
import PQueue from 'p-queue';
import { connect, type ConnectOptions, type Download } from './connect';
import { encodePhoto } from './encode';
import { PhotoFault, RunFailure } from './errors';
import { removeUnlisted, writeWhole } from './files';
import { addressHash, type Photo } from './list';
import { describeOutcome, NOT_DOWNLOADED, type Outcome, storeFaults } from './report';

/** Encoding shares Node's four worker threads with file writes and DNS, which need one free. */
const ENCODERS = Math.min(3, availableParallelism());

export interface BuildOptions extends ConnectOptions {
  cacheDir: string;
  assetsDir: string;
  offline: boolean;
  progress?: { start(total: number, done: number): void; increment(): void; stop(): void };
}

const stayOffline: Download = () => Promise.reject(new PhotoFault(NOT_DOWNLOADED));

/** Brings the assets into line with the list, doing only what earlier runs left undone. */
export async function buildPhotos(photos: Photo[], options: BuildOptions): Promise<Outcome> {
  const { cacheDir, assetsDir, offline, strict, progress, log } = options;
  const cacheFile = ({ address }: Photo) => path.join(cacheDir, addressHash(address));
  const assetFile = ({ row }: Photo) => path.join(assetsDir, row.file);

  const unbuilt = photos.filter((photo) => !existsSync(assetFile(photo)));
  const uncached = new Set(unbuilt.filter((photo) => !existsSync(cacheFile(photo))));
  const addresses = [...uncached].map(({ address }) => address);
  const download = offline ? stayOffline : await connect(addresses, options);
  const encoders = new PQueue({ concurrency: ENCODERS });

  async function encode(photo: Photo) {
    const original = await readFile(cacheFile(photo));
    const encoded = await encodePhoto(original).catch(async (fault) => {
      // Left in the cache, a bad file would never be downloaded again.
      if (!offline) await rm(cacheFile(photo));
      throw fault;
    });
    await writeWhole(assetFile(photo), encoded);
  }

  // Photos that are skipped at a glance would make the time left look far too short.
  const takesTime = (photo: Photo) => !offline || !uncached.has(photo);

  async function buildOrSkip(photo: Photo) {
    try {
      if (uncached.has(photo)) await writeWhole(cacheFile(photo), await download(photo.address));
      await encoders.add(() => encode(photo));
    } catch (error) {
      if (!(error instanceof PhotoFault)) throw error;
      return { photo, reason: error.message };
    } finally {
      if (takesTime(photo)) progress?.increment();
    }
  }

  progress?.start(unbuilt.filter(takesTime).length, 0);
  const skips = await Promise.all(unbuilt.map(buildOrSkip)).finally(() => progress?.stop());
  await removeUnlisted(assetsDir, photos);

  const files = photos.map(assetFile).filter((file) => existsSync(file));
  const bytes = sumBy(files, (file) => statSync(file).size);
  const outcome = { bundled: files.length, bytes, skipped: compact(skips) };
  log(describeOutcome(outcome));

  const faults = strict ? storeFaults(outcome) : [];
  if (faults.length > 0) throw new RunFailure(faults.join('\n'));
  return outcome;
}
