/** Computes once for each object. Logs, pieces and rows never change in place, so nothing goes stale. */
export function remember<Input extends object, Output extends object | null>(
  compute: (input: Input) => Output,
): (input: Input) => Output {
  const known = new WeakMap<Input, Output>();
  return (input) => {
    let output = known.get(input);
    if (output === undefined) {
      output = compute(input);
      known.set(input, output);
    }
    return output;
  };
}
