/** Faults in the guide's content, each worded for the person who edits it. */
export class ContentError extends Error {
  constructor(readonly problems: string[]) {
    super(problems.join('\n'));
  }
}

export function refuseIfAny(problems: string[]): void {
  if (problems.length > 0) throw new ContentError(problems);
}

/** Reads every item before it gives up, so that one run lists all the faults. */
export function readEach<Item, Result>(items: Item[], read: (item: Item) => Result): Result[] {
  const problems: string[] = [];
  const results = items.flatMap((item) => {
    try {
      return [read(item)];
    } catch (error) {
      if (!(error instanceof ContentError)) throw error;
      problems.push(...error.problems);
      return [];
    }
  });
  refuseIfAny(problems);
  return results;
}
