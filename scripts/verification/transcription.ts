import { pronounceWord } from "@/scripts/content/pronounce-word";
import { spellOutText } from "@/scripts/content/spell-out";
import type { Judges, RecognizerName } from "@/scripts/lib/judges";
import type { PcmAudio } from "@/src/lib/analysis/pcm";
import { isStressMark } from "@/src/lib/voice/kokoro/alphabet";

/** The cheaper recognizer comes first. */
const RECOGNIZERS: RecognizerName[] = ["wav2vec2", "whisper-base"];

/** Returns null if a recognizer writes every word of `text`, or a homophone of it. */
export async function findTranscriptFault(
  judges: Judges,
  audio: PcmAudio,
  text: string,
): Promise<string | null> {
  const expectedSounds = await getSounds(text);
  const transcripts: string[] = [];
  for (const recognizer of RECOGNIZERS) {
    const transcript = await judges.transcribeAudio(recognizer, audio);
    const isSameSpelling = spellOutText(transcript).join("") === spellOutText(text).join("");
    if (isSameSpelling || (await getSounds(transcript)) === expectedSounds) return null;
    transcripts.push(`${recognizer} heard "${transcript}"`);
  }
  return transcripts.join(", ");
}

async function getSounds(text: string): Promise<string> {
  // A recognizer can write letters that have no pronunciation, and they match nothing.
  const words = spellOutText(text).map((word) => pronounceWord(word).catch(() => "?"));
  return Array.from((await Promise.all(words)).join(""))
    .filter((symbol) => !isStressMark(symbol))
    .join("");
}
