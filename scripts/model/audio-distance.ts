/** The power of `expected` over the power of the difference. Infinity for equal signals. */
export function computeSnrDb(expected: Float32Array, actual: Float32Array): number {
  if (actual.length !== expected.length) {
    throw new RangeError(`actual has ${actual.length} values; expected ${expected.length}`);
  }
  let signalPower = 0;
  let noisePower = 0;
  expected.forEach((value, index) => {
    signalPower += value ** 2;
    noisePower += (actual[index] - value) ** 2;
  });
  return 10 * Math.log10(signalPower / noisePower);
}
