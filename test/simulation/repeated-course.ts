import type * as ReferenceModule from "@/src/lib/analysis/reference";
import type * as PackModule from "@/src/lib/content/bundled-pack";
import type * as ProfileRecordingModule from "@/src/lib/voice/conversion/profile-recording";
import type { ProfileRecording } from "@/src/lib/voice/conversion/voice-profile";
import type { Synth } from "@/src/lib/voice/synth";
import { FIRST_PAIR, loadReading } from "../microphone-input";

// Every day of the simulated course repeats the first pair, whose audio is bundled. The two pure
// analyses of that audio are cached, which halves the run time. Each attempt is analysed anew.

jest.mock("@/src/lib/content/bundled-pack", (): typeof PackModule => {
  const { BUNDLED_PACK: pack } = jest.requireActual<typeof PackModule>(
    "@/src/lib/content/bundled-pack",
  );
  const ids = Array.from({ length: 189 }, (_, index) => index + 1);
  const pairs = ids.map((id) => ({ ...pack.pairs[0], id, order: id }));
  const sentences = ids.map((id) => ({ ...pack.sentences[0], id, pairId: id }));
  return { BUNDLED_PACK: { ...pack, pairs, sentences } };
});

jest.mock("@/src/lib/analysis/reference", (): typeof ReferenceModule => {
  const actual = jest.requireActual<typeof ReferenceModule>("@/src/lib/analysis/reference");
  let reference: ReferenceModule.Reference | undefined;
  return {
    ...actual,
    prepareReference: async (sentence, audio) =>
      (reference ??= await actual.prepareReference(sentence, audio)),
  };
});

jest.mock("@/src/lib/voice/conversion/profile-recording", (): typeof ProfileRecordingModule => {
  const actual = jest.requireActual<typeof ProfileRecordingModule>(
    "@/src/lib/voice/conversion/profile-recording",
  );
  const recordingsByLength = new Map<number, ProfileRecording | null>();
  return {
    ...actual,
    async analyzeProfileRecording(input) {
      const { length } = input.audio.samples;
      const recording =
        recordingsByLength.get(length) ?? (await actual.analyzeProfileRecording(input));
      recordingsByLength.set(length, recording);
      return recording && { ...recording, id: input.id };
    },
  };
});

export async function createRepeatingSynth(): Promise<Synth> {
  const sentenceAudio = await loadReading();
  const wordAudio = await loadReading({ kind: "word", pair: FIRST_PAIR, side: "A", voiceIndex: 0 });
  return {
    synthesizeUtterance: async ({ kind }) => (kind === "sentence" ? sentenceAudio : wordAudio),
    convertSentence: async () => sentenceAudio,
    releaseModel: async () => {},
  };
}
