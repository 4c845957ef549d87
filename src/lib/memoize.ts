/** Caches the result of `compute` for as long as its argument, compared by identity, is reachable. */
export function memoizeByIdentity<Input extends object, Output>(
  compute: (input: Input) => Output,
): (input: Input) => Output {
  const outputs = new WeakMap<Input, Output>();
  return (input) => {
    if (!outputs.has(input)) outputs.set(input, compute(input));
    return outputs.get(input) as Output;
  };
}
