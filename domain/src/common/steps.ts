/** Long work that pauses between small steps, so that whoever runs it can serve others meanwhile. */
export type Steps<Result> = Generator<void, Result, void>;

export function* mapInSteps<Item, Result>(
  items: Iterable<Item>,
  step: (item: Item) => Result,
): Steps<Result[]> {
  const results: Result[] = [];
  for (const item of items) {
    results.push(step(item));
    yield;
  }
  return results;
}

export function withoutPause<Result>(steps: Steps<Result>): Result {
  for (;;) {
    const step = steps.next();
    if (step.done) return step.value;
  }
}
