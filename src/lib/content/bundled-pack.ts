import pack from "@/content/pack.json";
import type { ContentPack } from "./types";

/** `npm run check:content` validates the pack, so the app loads it without a check. */
export const BUNDLED_PACK = pack as ContentPack;
