/** Computes once for each object, and lets go of the result when the object is gone. */
export function memoize<Input extends object, Output>(
  compute: (input: Input) => Output,
): (input: Input) => Output {
  const results = new WeakMap<Input, { output: Output }>();
  return (input) => {
    const result = results.get(input) ?? { output: compute(input) };
    results.set(input, result);
    return result.output;
  };
}
