import { z } from "zod";
import type { ContentPack } from "@/src/lib/content/types";
import {
  blendSchema,
  contrastSchema,
  pairSourceSchema,
  soundSourceSchema,
  voiceNameSchema,
  wordRepairSchema,
} from "./source-schema";

const seconds = z.number().nonnegative();
const timeSpan = z.strictObject({ startSeconds: seconds, endSeconds: seconds });
const frameCounts = z.array(z.int().positive());
const wordRendering = wordRepairSchema.extend({ frameCounts });
const pairWord = z.strictObject({ ipa: z.string(), meaning: z.string(), phonemes: z.string() });

const pair = z.strictObject({
  id: z.int(),
  order: z.int(),
  wordA: z.string(),
  wordB: z.string(),
  soundIds: z.array(z.string()),
  contrastId: z.string(),
  words: z.strictObject({ A: pairWord, B: pairWord }),
  voices: z.array(z.strictObject({ name: voiceNameSchema, A: wordRendering, B: wordRendering })),
});

const sentence = z.strictObject({
  id: z.int(),
  pairId: z.int(),
  text: z.string(),
  kind: pairSourceSchema.shape.kind,
  translation: z.string(),
  words: z.array(
    z.strictObject({
      text: z.string(),
      phonemes: z.string(),
      syllableCount: z.int(),
      isStressed: z.boolean(),
      hasBreakAfter: z.boolean(),
      isPairWord: z.boolean(),
    }),
  ),
  finalTone: z.enum(["rise", "fall"]),
  voice: voiceNameSchema,
  frameCounts,
  blend: blendSchema.optional(),
  referenceProsody: z.strictObject({
    durationSeconds: seconds,
    words: z.array(timeSpan),
    syllableStartSeconds: z.array(seconds),
    pauses: z.array(timeSpan.extend({ afterWordIndex: z.int() })),
    pitchContoursHz: z.array(z.array(z.int().nonnegative())).min(1),
  }),
});

const sound = soundSourceSchema.extend({
  example: wordRendering.extend({ phonemes: z.string(), voice: voiceNameSchema }),
});

export const packSchema: z.ZodType<ContentPack> = z.strictObject({
  modelVersion: z.string(),
  pairs: z.array(pair),
  sentences: z.array(sentence),
  sounds: z.array(sound),
  contrasts: z.array(contrastSchema),
});
