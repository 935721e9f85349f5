import { createArray } from "@/src/lib/analysis/math";
import { fitGaussian, fitTransport } from "./gaussian-transport";
import { BAND_COUNT } from "./spectral-envelope";

/** Coefficient 1 follows coefficient 0 by `coupling`. */
function createCepstra(frameCount: number, { mean = 0, spread = 60, coupling = 0 } = {}) {
  return createArray(frameCount, (frame) => {
    const values = createArray(
      BAND_COUNT,
      (order) => spread * ((Math.sin(frame * BAND_COUNT + order + spread) * 1e6) % 1),
    );
    values[1] += coupling * values[0];
    return values.map((value) => mean + value);
  });
}

test("transported cepstra have the target's mean and covariance", async () => {
  const source = createCepstra(300, { coupling: -1 });
  const target = await fitGaussian(createCepstra(300, { mean: 7, spread: 35, coupling: 2 }));

  const actual = await fitGaussian(source.map(await fitTransport(source, target)));

  expect(actual.mean).toEqual(target.mean.map((value) => expect.closeTo(value)));
  expect(actual.covariance[0][1] / target.covariance[0][1]).toBeCloseTo(1, 1);
  expect(actual.covariance[5][5] / target.covariance[5][5]).toBeCloseTo(1, 1);
});

test("a target of few frames does not collapse the source's variance", async () => {
  const source = createCepstra(300);
  const transport = await fitTransport(source, await fitGaussian(createCepstra(5, { spread: 1 })));
  const [before, after] = [await fitGaussian(source), await fitGaussian(source.map(transport))];
  expect(after.covariance[2][2]).toBeGreaterThan(0.9 * before.covariance[2][2]);
});

test("a target without frames leaves the cepstra unchanged", async () => {
  const source = createCepstra(30, { mean: 5 });
  expect(source.map(await fitTransport(source, await fitGaussian([])))).toEqual(source);
});
