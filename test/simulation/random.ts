import { createHash } from "node:crypto";

export interface Random {
  /** From 0 up to, but excluding, `limit`. */
  pickInteger(limit: number): number;
  pickItem<Item>(items: readonly Item[]): Item;
  /** True with the given probability. */
  pickBoolean(probability: number): boolean;
}

export function createRandom(seed: string): Random {
  let drawCount = 0;

  function pickFraction(): number {
    drawCount += 1;
    return createHash("sha256").update(`${seed}/${drawCount}`).digest().readUInt32BE() / 2 ** 32;
  }

  const pickInteger = (limit: number): number => Math.floor(limit * pickFraction());
  return {
    pickInteger,
    pickItem: (items) => items[pickInteger(items.length)],
    pickBoolean: (probability) => pickFraction() < probability,
  };
}
