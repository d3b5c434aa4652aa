export type LogFault = 'damaged' | 'newer' | 'listNameTaken' | 'sightingGone';

/** A refusal by the log that the app has its own words for. */
export class LogError extends Error {
  constructor(readonly fault: LogFault) {
    super(fault);
  }
}
