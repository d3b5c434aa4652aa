import { ArchiveClient } from './archive-client';
import { type Archive, serves } from './archives';
import { PhotoFault, RunFailure } from './errors';

/** An email or web address, in the characters that an HTTP header can carry. */
const CONTACT = /^[ -~]+(@|:\/\/)[ -~]+$/;

export interface ConnectOptions {
  archives: Archive[];
  contact?: string;
  strict: boolean;
  log: (message: string) => void;
}

export type Download = (address: string) => Promise<Buffer>;

/** Says at once what would spoil a long download: a missing contact, or no network. */
export async function connect(addresses: string[], options: ConnectOptions): Promise<Download> {
  const { archives, contact = '', strict, log } = options;
  const clients = new Map<Archive, ArchiveClient>();
  const pings: (() => Promise<void>)[] = [];

  for (const archive of archives) {
    const sample = addresses.find((address) => serves(archive, address));
    if (!sample) continue;
    if (archive.needsContact && !CONTACT.test(contact)) {
      const advice = `${archive.name} serves only those who give a contact. Set PHOTO_CONTACT to your email or web address, in the environment or in .env.`;
      if (strict) throw new RunFailure(advice);
      log(`${advice} Its photos are skipped until then.`);
      continue;
    }
    const client = new ArchiveClient(archive, contact);
    clients.set(archive, client);
    pings.push(() => client.ping(sample));
  }

  if (pings.length > 0) {
    await Promise.any(pings.map((ping) => ping())).catch(() => {
      const names = [...clients.keys()].map(({ name }) => name).join(', ');
      throw new RunFailure(
        `No network: no answer from ${names}. Connect and run again, or pass --offline to build from the photos already downloaded.`,
      );
    });
  }

  return async (address) => {
    const archive = archives.find((candidate) => serves(candidate, address));
    if (!archive) throw new PhotoFault('its host has no rules in tools/photos/archives.ts');
    const client = clients.get(archive);
    if (!client) throw new PhotoFault(`${archive.name} needs PHOTO_CONTACT`);
    return client.download(address);
  };
}
