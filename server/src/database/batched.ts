import DataLoader from 'dataloader';

/**
 * Lets the calls made in one turn of the event loop share a statement. `run` gets their inputs, and
 * returns a result for each, in the same order. Nothing is kept from one turn to the next.
 */
export function batched<Input, Result>(
  run: (inputs: readonly Input[]) => Promise<readonly Result[]>,
): (input: Input) => Promise<Result> {
  const loader = new DataLoader(run, { cache: false, batchScheduleFn: setImmediate });
  return (input) => loader.load(input);
}
