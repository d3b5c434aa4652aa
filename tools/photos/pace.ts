import { setTimeout as sleep } from 'node:timers/promises';
import PQueue from 'p-queue';
import type { Archive } from './archives';

const HOUR_MS = 3_600_000;

/** Says when an archive may next be asked. All of its downloads share one. */
export class Pace {
  private readonly turns: PQueue;
  private resumeAt = 0;

  constructor(private readonly archive: Archive) {
    this.turns = new PQueue({ interval: archive.intervalMs, intervalCap: 1, strict: true });
  }

  /** Loops because another download may be told to wait while this one stands in line. */
  async takeTurn(): Promise<void> {
    do {
      await sleep(Math.max(0, this.resumeAt - Date.now()));
      await this.turns.add(() => undefined);
    } while (Date.now() < this.resumeAt);
  }

  holdOff(waitMs: number): void {
    this.resumeAt = Math.max(this.resumeAt, Date.now() + waitMs);
  }

  /** Rests for as long as these bytes take at the archive's hourly allowance. */
  spend(bytes: number): void {
    const { bytesPerHour = Infinity } = this.archive;
    this.resumeAt = Math.max(this.resumeAt, Date.now()) + (bytes / bytesPerHour) * HOUR_MS;
  }
}
