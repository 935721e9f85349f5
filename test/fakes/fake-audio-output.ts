import type { AudioOutput, Player, PlayerOutcome } from "@/src/lib/device/audio-output";

type PlayedSound = { uri: string; startSeconds: number; rate: number };

type FakeAudioOutput = AudioOutput & {
  /** Every sound that has started, in order. */
  playedSounds: PlayedSound[];
  /** While true, `play` rejects. */
  isFailing: boolean;
  /** What the playing player reports as its position. */
  positionSeconds: number;
  getPlayingUris(): string[];
  getOpenPlayerCount(): number;
  /** A sound plays until the app stops it or the test calls this. */
  finishPlayback(outcome?: PlayerOutcome): void;
};

export function createFakeAudioOutput(): FakeAudioOutput {
  const openPlayers = new Set<Player>();
  const activeSounds = new Set<{ uri: string; finish: (outcome: PlayerOutcome) => void }>();

  const output: FakeAudioOutput = {
    playedSounds: [],
    isFailing: false,
    positionSeconds: 0,
    getPlayingUris: () => [...activeSounds].map((sound) => sound.uri),
    getOpenPlayerCount: () => openPlayers.size,
    finishPlayback: (outcome = "finished") => activeSounds.forEach(({ finish }) => finish(outcome)),

    createPlayer(uri) {
      const player: Player = {
        async play({ startSeconds, rate, signal }) {
          if (!openPlayers.has(player)) throw new Error(`The player of ${uri} was released`);
          if (output.isFailing) throw new Error(`Simulated failure to play ${uri}`);
          output.playedSounds.push({ uri, startSeconds, rate });
          output.positionSeconds = startSeconds;
          return new Promise((resolve) => {
            const sound = {
              uri,
              finish: (outcome: PlayerOutcome): void => {
                activeSounds.delete(sound);
                resolve(outcome);
              },
            };
            activeSounds.add(sound);
            signal.addEventListener("abort", () => sound.finish("stopped"));
          });
        },
        getPositionSeconds: () => output.positionSeconds,
        release: () => void openPlayers.delete(player),
      };
      openPlayers.add(player);
      return player;
    },
  };
  return output;
}
