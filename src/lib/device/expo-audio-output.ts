import { createAudioPlayer, type AudioPlayer, type AudioStatus } from "expo-audio";
import type { AudioOutput, Player, PlayerOptions, PlayerOutcome } from "./audio-output";
import type { ExpoAudioSession } from "./expo-audio-session";

const STATUS_INTERVAL_MS = 100;

/** Android reports nothing when it is refused the audio focus, as during a call. */
const START_TIMEOUT_MS = 5000;

/** iOS can report the pause at the end of a file before it reports the end itself. */
const END_TOLERANCE_SECONDS = 0.05;

export function createExpoAudioOutput(session: ExpoAudioSession): AudioOutput {
  return { createPlayer: (uri) => createPlayer(uri, session) };
}

function createPlayer(uri: string, session: ExpoAudioSession): Player {
  const player = createAudioPlayer(
    { uri },
    // Without the second option each pause deactivates the iOS session under the next recording.
    { updateInterval: STATUS_INTERVAL_MS, keepAudioSessionActive: true },
  );
  const loading = waitUntilLoaded(player);
  // Reading `currentTime` blocks on Android's main thread, so the position is extrapolated.
  let position = { seconds: 0, rate: 0, timestampMs: 0 };

  async function preparePlayer({ startSeconds, rate, signal }: PlayerOptions): Promise<void> {
    const [loadError] = await Promise.all([loading, session.enterPlaybackMode()]);
    if (loadError) throw new Error(`Loading the file failed: ${loadError}`);
    if (signal.aborted) return;
    player.setPlaybackRate(rate, "high");
    // play() never rewinds, and the default seek tolerance on iOS is infinite.
    await player.seekTo(startSeconds, 0, 0);
  }

  function play(options: PlayerOptions): Promise<PlayerOutcome> {
    let phase: "preparing" | "starting" | "playing" | "ended" = "preparing";
    position = { seconds: options.startSeconds, rate: 0, timestampMs: 0 };

    return new Promise((resolve, reject) => {
      function endSound(result: PlayerOutcome | Error): void {
        if (phase === "ended") return;
        phase = "ended";
        clearTimeout(startTimer);
        subscription.remove();
        // Also at the end of the file: otherwise the next seek starts an Android player by itself.
        player.pause();
        if (typeof result === "string") resolve(result);
        else reject(result);
      }

      const subscription = player.addListener("playbackStatusUpdate", (status) => {
        if (phase === "preparing") return;
        const result = readResult(player, status, phase === "playing");
        if (result !== null) endSound(result);
        else if (status.playing) {
          phase = "playing";
          position = { seconds: status.currentTime, rate: options.rate, timestampMs: Date.now() };
        }
      });
      const startTimer = setTimeout(() => {
        if (phase !== "playing") endSound(new Error(`No playback within ${START_TIMEOUT_MS} ms`));
      }, START_TIMEOUT_MS);
      options.signal.addEventListener("abort", () => endSound("stopped"));

      preparePlayer(options)
        .then(() => {
          if (phase === "ended") return;
          phase = "starting";
          player.play();
        })
        .catch(endSound);
    });
  }

  return {
    play,
    getPositionSeconds: () =>
      position.seconds + (position.rate * (Date.now() - position.timestampMs)) / 1000,
    release() {
      player.release();
      session.trackDeactivation();
    },
  };
}

/** Resolves to the library's error message, or to null when the file has loaded. */
function waitUntilLoaded(player: AudioPlayer): Promise<string | null> {
  return new Promise((resolve) => {
    const subscription = player.addListener("playbackStatusUpdate", checkStatus);
    checkStatus({ isLoaded: player.isLoaded, error: null });

    function checkStatus({ isLoaded, error }: Pick<AudioStatus, "isLoaded" | "error">): void {
      if (!isLoaded && !error) return;
      subscription.remove();
      resolve(error);
    }
  });
}

/** Returns null while the sound goes on. */
function readResult(
  player: AudioPlayer,
  status: AudioStatus,
  hasStarted: boolean,
): PlayerOutcome | Error | null {
  if (status.error) return new Error(`The player failed: ${status.error}`);
  if (status.didJustFinish) return "finished";
  // `playing` is also false while the player seeks or buffers.
  if (status.playing || !hasStarted || !player.paused) return null;
  return status.currentTime >= status.duration - END_TOLERANCE_SECONDS ? "finished" : "interrupted";
}
