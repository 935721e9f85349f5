import type { Microphone } from "@/src/lib/device/microphone";

/** Runs on the audio thread, so that a busy page loses no samples. Posts 100 ms at a time. */
const WORKLET_SOURCE = `
  registerProcessor("capture", class extends AudioWorkletProcessor {
    samples = [];
    process([[channel = []]]) {
      this.samples.push(...channel);
      if (this.samples.length >= sampleRate / 10) {
        this.port.postMessage(Float32Array.from(this.samples.splice(0)));
      }
      return true;
    }
  });`;

/** A phone's stream is unprocessed too. */
const CONSTRAINTS = {
  audio: { echoCancellation: false, noiseSuppression: false, autoGainControl: false },
};

/** expo-audio has no stream in a browser. */
export function createBrowserMicrophone(): Microphone {
  return {
    async requestPermission() {
      const permission = await navigator.permissions.query({ name: "microphone" });
      if (permission.state === "granted") return true;
      try {
        stopTracks(await navigator.mediaDevices.getUserMedia(CONSTRAINTS));
        return true;
      } catch (error) {
        if (error instanceof DOMException && error.name === "NotAllowedError") return false;
        throw error;
      }
    },

    async openStream(onBuffer) {
      const mediaStream = await navigator.mediaDevices.getUserMedia(CONSTRAINTS);
      const context = new AudioContext();
      await context.audioWorklet.addModule(
        `data:text/javascript,${encodeURIComponent(WORKLET_SOURCE)}`,
      );
      const capture = new AudioWorkletNode(context, "capture", { numberOfOutputs: 0 });
      capture.port.onmessage = ({ data }: MessageEvent<Float32Array>) =>
        onBuffer({ samples: data, sampleRate: context.sampleRate });
      context.createMediaStreamSource(mediaStream).connect(capture);
      return {
        close() {
          capture.port.onmessage = null;
          stopTracks(mediaStream);
          void context.close();
        },
      };
    },
  };
}

function stopTracks(mediaStream: MediaStream): void {
  mediaStream.getTracks().forEach((track) => track.stop());
}
