/**
 * Three real matrices that compute `outputLength` values of a cross-correlation from one tile:
 * `output = outputTransform * ((kernelTransform * kernel) .* (inputTransform * tile))`.
 * Each field here is one row of the first two matrices and one column of the third.
 */
type FourierProduct = { input: number[]; kernel: number[]; output: number[] };

/** The precision of float32 at the size of the output coefficients. */
const COEFFICIENT_DECIMALS = 9;

/**
 * Returns the products of a real DFT of even `tileLength`. A complex bin takes three products
 * instead of four (Gauss's method), and the two real bins take one each.
 */
export function createFourierProducts(tileLength: number, kernelLength: number): FourierProduct[] {
  const outputLength = tileLength - kernelLength + 1;
  const products: FourierProduct[] = [];
  for (let bin = 0; bin <= tileLength / 2; bin++) {
    const isRealBin = bin === 0 || bin === tileLength / 2;
    // A complex bin also stands for its conjugate.
    const gain = (isRealBin ? 1 : 2) / tileLength;
    const sampleWave = (length: number, cosineGain: number, sineGain: number): number[] =>
      Array.from({ length }, (_, index) => {
        const angle = (2 * Math.PI * ((bin * index) % tileLength)) / tileLength;
        return roundCoefficient(cosineGain * Math.cos(angle) + sineGain * Math.sin(angle));
      });

    // With a, b the tile's cosine and sine sums and c, d the kernel's, the output is
    // (ac + bd) cos + (bc - ad) sin = (a + b)c (cos + sin) + b(d - c) cos - a(c + d) sin.
    products.push({
      input: sampleWave(tileLength, 1, 1),
      kernel: sampleWave(kernelLength, 1, 0),
      output: sampleWave(outputLength, gain, gain),
    });
    if (isRealBin) continue;
    products.push(
      {
        input: sampleWave(tileLength, 0, 1),
        kernel: sampleWave(kernelLength, -1, 1),
        output: sampleWave(outputLength, gain, 0),
      },
      {
        input: sampleWave(tileLength, 1, 0),
        kernel: sampleWave(kernelLength, 1, 1),
        output: sampleWave(outputLength, 0, -gain),
      },
    );
  }
  return products;
}

/** The last bit of Math.sin differs between CPUs, and must not reach the model file's hash. */
function roundCoefficient(value: number): number {
  // Adding 0 turns -0 into 0.
  return Number(value.toFixed(COEFFICIENT_DECIMALS)) + 0;
}
