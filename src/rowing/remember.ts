interface Memory<Input, Output> {
  get(input: Input): Output | undefined;
  set(input: Input, output: Output): void;
}

/** Computes once for each input, for as long as the returned function is kept. */
export function cached<Input, Output>(
  compute: (input: Input) => Output,
  known: Memory<Input, Output> = new Map(),
) {
  return (input: Input): Output => {
    let output = known.get(input);
    if (output === undefined) {
      output = compute(input);
      known.set(input, output);
    }
    return output;
  };
}

/** Computes once for each object. Logs, pieces and rows never change in place, so nothing goes stale. */
export function remember<Input extends object, Output>(compute: (input: Input) => Output) {
  return cached(compute, new WeakMap<Input, Output>());
}
