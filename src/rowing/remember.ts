/** Computes once for each object. Logs and pieces never change in place, so nothing goes stale. */
export function remember<Input extends object, Output extends object>(
  compute: (input: Input) => Output,
): (input: Input) => Output {
  const known = new WeakMap<Input, Output>();
  return (input) => {
    let output = known.get(input);
    if (!output) {
      output = compute(input);
      known.set(input, output);
    }
    return output;
  };
}
