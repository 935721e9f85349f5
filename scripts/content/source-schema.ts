import { z } from "zod";
import { VOICE_NAMES } from "@/src/lib/voice/model-vocabulary";
import { normalizeTypography } from "./spell-out";

const MAX_TIP_LENGTH = 120;

const text = z.string().overwrite(normalizeTypography).min(1, "is empty");
const tip = text.max(MAX_TIP_LENGTH, `has more than ${MAX_TIP_LENGTH} characters`);
const koreanText = text.regex(/\p{Script=Hangul}/u, "is not in Korean");

export const voiceNameSchema = z.enum(VOICE_NAMES, "is not one of the model's voices");

export const pairSourceSchema = z.strictObject({
  words: z.tuple([text, text]),
  ipa: z.tuple([text, text]),
  meanings: z.tuple([koreanText, koreanText]),
  contrast: text,
  sounds: z.array(text).min(1).max(2),
  kind: z.enum(["idiom", "proverb", "conversation"]),
  sentence: text,
  translation: koreanText,
});

export const soundSourceSchema = z.strictObject({
  id: text,
  ipa: text,
  category: z.enum(["vowel", "consonant"]),
  exampleWord: text,
  tip,
  tipKo: tip.pipe(koreanText),
  isAbsentInKorean: z.boolean(),
});

export const contrastSchema = z.strictObject({ id: text, label: text, labelKo: text });

export const blendSchema = z.strictObject({ phonemes: z.string(), weight: z.number() });

export const wordRepairSchema = z.strictObject({
  vowelFrameOffset: z.int().optional(),
  blend: blendSchema.optional(),
});

const pairVoiceSchema = z.strictObject({
  name: voiceNameSchema,
  A: wordRepairSchema.optional(),
  B: wordRepairSchema.optional(),
});

const sentenceVoiceSchema = z.strictObject({
  name: voiceNameSchema,
  /** `phonemes` holds what to blend word A with, then word B. */
  blend: blendSchema.extend({ phonemes: z.tuple([z.string(), z.string()]) }).optional(),
});

/** `words` and `sentences` are keyed by "wordA/wordB", and `examples` by the example word. */
export const voiceTableSchema = z.strictObject({
  words: z.record(z.string(), z.array(pairVoiceSchema).min(1)),
  sentences: z.record(z.string(), sentenceVoiceSchema),
  examples: z.record(z.string(), voiceNameSchema),
});

export type PairSource = z.infer<typeof pairSourceSchema>;
export type SoundSource = z.infer<typeof soundSourceSchema>;
export type PairVoiceSource = z.infer<typeof pairVoiceSchema>;
export type SentenceVoiceSource = z.infer<typeof sentenceVoiceSchema>;
export type VoiceTable = z.infer<typeof voiceTableSchema>;
