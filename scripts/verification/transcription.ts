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
  const transcripts: string[] = [];
  for (const recognizer of RECOGNIZERS) {
    const transcript = await judges.transcribeAudio(recognizer, audio);
    if (getLetters(transcript) === getLetters(text) || (await isRespelling(transcript, text)))
      return null;
    transcripts.push(`${recognizer} heard "${transcript}"`);
  }
  return transcripts.join(", ");
}

/** Whether `transcript` has the sounds of `text` in another spelling: "cheesie" for "cheesy". */
export async function isRespelling(transcript: string, text: string): Promise<boolean> {
  if (getLetters(transcript) === getLetters(text)) return false;
  return (await getSounds(transcript)) === (await getSounds(text));
}

function getLetters(text: string): string {
  return spellOutText(text).join("");
}

async function getSounds(text: string): Promise<string> {
  // The recognizers misspell rare words in these ways: "cheesie", "shewed".
  const spellings = spellOutText(text).map((word) =>
    word.replace(/ie$/, "y").replace(/ewed$/, "ooed"),
  );
  // A recognizer can write letters that have no pronunciation, and they match nothing.
  const words = spellings.map((word) => pronounceWord(word).catch(() => "?"));
  const symbols = Array.from((await Promise.all(words)).join("")).filter(
    (symbol) => !isStressMark(symbol),
  );
  // Many Americans say "caught" and "cot" alike, and so the recognizers confuse them.
  return symbols.join("").replace(/ɔ(?!ɹ)/g, "ɑ");
}
