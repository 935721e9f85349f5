import type { PcmAudio } from "@/src/lib/analysis/pcm";
import type { Microphone, MicrophoneBuffer } from "@/src/lib/device/microphone";

const BUFFER_SECONDS = 0.1;

type FakeMicrophone = Microphone & {
  isPermissionGranted: boolean;
  /** While true, `openStream` rejects, as when another app holds the microphone. */
  isFailing: boolean;
  /** How many streams have ever been opened. */
  startCount: number;
  getOpenStreamCount(): number;
  /** Delivers `audio` at once, in buffers of 100 ms, for as long as a stream is open. */
  feedAudio(audio: PcmAudio): void;
};

export function createFakeMicrophone(): FakeMicrophone {
  const listeners = new Set<(buffer: MicrophoneBuffer) => void>();

  const microphone: FakeMicrophone = {
    isPermissionGranted: true,
    isFailing: false,
    startCount: 0,
    getOpenStreamCount: () => listeners.size,
    requestPermission: async () => microphone.isPermissionGranted,

    async openStream(onBuffer) {
      if (microphone.isFailing) throw new Error("Simulated failure to open the microphone");
      microphone.startCount += 1;
      listeners.add(onBuffer);
      return { close: () => void listeners.delete(onBuffer) };
    },

    feedAudio({ samples, sampleRate }) {
      const bufferLength = Math.round(BUFFER_SECONDS * sampleRate);
      for (let offset = 0; offset < samples.length; offset += bufferLength) {
        const buffer = { samples: samples.slice(offset, offset + bufferLength), sampleRate };
        listeners.forEach((listener) => listener(buffer));
      }
    },
  };
  return microphone;
}
