/** Filters the next samples of a stream into a new array. */
export type StreamFilter = (samples: Float32Array) => Float32Array;

/** A second-order Butterworth filter. It starts settled, so a DC offset causes no transient. */
export function createButterworthFilter(
  type: "lowpass" | "highpass",
  cutoffHz: number,
  sampleRate: number,
): StreamFilter {
  const isLowpass = type === "lowpass";
  const tangent = Math.tan((Math.PI * cutoffHz) / sampleRate);
  const scale = 1 / (1 + Math.SQRT2 * tangent + tangent ** 2);
  const b0 = isLowpass ? scale * tangent ** 2 : scale;
  const b1 = isLowpass ? 2 * b0 : -2 * b0;
  const a1 = 2 * (tangent ** 2 - 1) * scale;
  const a2 = (1 - Math.SQRT2 * tangent + tangent ** 2) * scale;
  let state: [number, number] | null = null;

  function computeSettledState(input: number): [number, number] {
    const output = isLowpass ? input : 0;
    return [output - b0 * input, b0 * input - a2 * output];
  }

  return (samples) => {
    const sampleCount = samples.length;
    const filtered = new Float32Array(sampleCount);
    if (sampleCount === 0) return filtered;
    let [delay1, delay2] = state ?? computeSettledState(samples[0]);
    for (let index = 0; index < sampleCount; index++) {
      const input = samples[index];
      const output = b0 * input + delay1;
      delay1 = b1 * input - a1 * output + delay2;
      delay2 = b0 * input - a2 * output;
      filtered[index] = output;
    }
    state = [delay1, delay2];
    return filtered;
  };
}
