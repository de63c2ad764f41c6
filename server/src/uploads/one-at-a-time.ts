export type Turns = <Result>(work: () => Promise<Result>) => Promise<Result>;

/** Runs work in the order asked, so that files which arrive together don't add up their memory. */
export function oneAtATime(): Turns {
  let last: Promise<unknown> = Promise.resolve();
  return (work) => {
    const result = last.then(work);
    last = Promise.allSettled([result]);
    return result;
  };
}
