/** Why one photo is skipped. The run goes on without it. */
export class PhotoFault extends Error {}

/** A fault that may clear by itself, so the download is tried again. */
export class PassingFault extends PhotoFault {}

/** Why the whole run fails, worded for the person who started it. */
export class RunFailure extends Error {}
