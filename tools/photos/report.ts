import { groupBy } from 'es-toolkit';
import type { Photo } from './list';

const MAX_MISSING_PERCENT = 5;
const MAX_TOTAL_BYTES = 350e6;

export const NOT_DOWNLOADED = 'not downloaded yet';

export interface Outcome {
  bundled: number;
  bytes: number;
  skipped: { photo: Photo; reason: string }[];
}

const count = (value: number) => value.toLocaleString('en-US');
const megabytes = (bytes: number) => `${(bytes / 1e6).toFixed(1)} MB`;

/** The skipped photos by cause, then the totals. */
export function describeOutcome({ bundled, bytes, skipped }: Outcome): string {
  const causes = Object.entries(groupBy(skipped, ({ reason }) => reason));
  const lines = causes.flatMap(([reason, group]) => {
    const toMend = reason === NOT_DOWNLOADED ? [] : group;
    return [
      `Skipped ${count(group.length)}: ${reason}`,
      ...toMend.map(({ photo }) => `  ${photo.latin}: ${photo.address}`),
    ];
  });
  const listed = bundled + skipped.length;
  return [
    ...lines,
    `${count(bundled)} of ${count(listed)} photos bundled, ${megabytes(bytes)}.`,
  ].join('\n');
}

/** What keeps these photos out of a store build. */
export function storeFaults({ bundled, bytes, skipped }: Outcome): string[] {
  const listed = bundled + skipped.length;
  const faults = [];
  if (skipped.length * 100 > listed * MAX_MISSING_PERCENT) {
    faults.push(
      `${count(skipped.length)} of ${count(listed)} photos are missing; a store build allows ${MAX_MISSING_PERCENT}%.`,
    );
  }
  if (bytes > MAX_TOTAL_BYTES) {
    faults.push(
      `The photos take ${megabytes(bytes)}; a store build allows ${megabytes(MAX_TOTAL_BYTES)}.`,
    );
  }
  return faults;
}
