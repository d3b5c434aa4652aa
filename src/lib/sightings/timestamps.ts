// A sighting's time is what the clock showed where it was made, with that place's offset:
// 2026-10-12T23:00:00-07:00. It reads the same in every time zone and still sorts by the instant.
import { utc } from '@date-fns/utc';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

/** A date and time with no zone, to the minute: 2026-10-12T23:00. */
export type WallClock = string;

export const localTimestamp = (instant: Date): string =>
  format(instant, "yyyy-MM-dd'T'HH:mm:ssxxx");

export const wallClockOf = (timestamp: string): WallClock =>
  timestamp.slice(0, 'yyyy-MM-ddTHH:mm'.length);

const offsetOf = (timestamp: string): string => timestamp.slice(-'+hh:mm'.length);

const fitsThisZone = (timestamp: string): boolean =>
  localTimestamp(parseISO(timestamp)) === timestamp;

/** Resets the clock. The offset changes only for a time of this zone that crosses daylight saving. */
export function withWallClock(timestamp: string, clock: WallClock): string {
  if (clock === wallClockOf(timestamp)) return timestamp;
  const reset = `${clock}:00${offsetOf(timestamp)}`;
  if (!fitsThisZone(timestamp) || fitsThisZone(reset)) return reset;
  return `${clock}:00${offsetOf(localTimestamp(parseISO(clock)))}`;
}

// Read as UTC, which has no daylight-saving gap to move an hour out of.
const formatClock = (timestamp: string, pattern: string): string =>
  format(`${wallClockOf(timestamp)}:00Z`, pattern, { in: utc });

export const formatDay = (timestamp: string): string => formatClock(timestamp, 'MMM d, yyyy');

export const formatDayAndTime = (timestamp: string): string =>
  formatClock(timestamp, 'MMM d, yyyy, h:mm\u00a0a');

export const isInFuture = (timestamp: string): boolean => Date.parse(timestamp) > Date.now();
