import { shortenPauses } from "./plan-frames";

test("takes the excess of a pause from the tokens under it, and leaves each a frame", () => {
  const pause = { startSeconds: 0.25, endSeconds: 0.5 };
  expect(shortenPauses([20, 2, 8, 2, 3, 15, 8, 1], [pause])).toEqual([20, 2, 3, 1, 3, 15, 8, 1]);
});
