import type { Pair, PairSide } from "@/src/lib/content/types";

/** The sound that sets a word apart. Null for a word that only lacks its partner's extra sound. */
export function getWordSoundId({ soundIds, words }: Pair, side: PairSide): string | null {
  if (soundIds.length > 1) return soundIds[side === "A" ? 0 : 1];
  const longerSide = words.A.ipa.length > words.B.ipa.length ? "A" : "B";
  return side === longerSide ? soundIds[0] : null;
}
