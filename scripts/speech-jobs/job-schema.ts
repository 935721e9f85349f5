import { z } from "zod";

const filePath = z.string().min(1);

const utteranceFields = z.object({
  pairOrder: z.int().optional(),
  word: z.string().optional(),
  text: z.string().optional(),
});

const jobSchema = z.discriminatedUnion(
  "type",
  [
    utteranceFields.extend({
      type: z.literal("synthesize"),
      outputPath: filePath,
      voiceIndex: z.int().nonnegative().default(0),
    }),
    utteranceFields.extend({ type: z.literal("analyze"), audioPath: filePath }),
    utteranceFields.extend({
      type: z.literal("convert"),
      profileRecordings: z.array(z.object({ audioPath: filePath })).min(1),
      outputPath: filePath,
    }),
  ],
  'expected a job whose type is "synthesize", "analyze" or "convert"',
);

export type UtteranceFields = z.infer<typeof utteranceFields>;
export type Job = z.infer<typeof jobSchema>;

export function parseJob(input: unknown): Job {
  const result = jobSchema.safeParse(input);
  if (!result.success) {
    const causes = result.error.issues.map(
      ({ path, message }) => `${path.join(".") || "job"}: ${message}`,
    );
    throw new Error(causes.join("; "));
  }
  const { pairOrder, word, text } = result.data;
  if ((text === undefined) === ((pairOrder ?? word) === undefined)) {
    throw new Error("A job names its utterance by one of pairOrder, word and text");
  }
  return result.data;
}
