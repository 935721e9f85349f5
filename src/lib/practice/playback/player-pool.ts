import type { AudioOutput, Player } from "@/src/lib/device/audio-output";
import type { FileStore } from "@/src/lib/device/file-store";

/** Each player holds a system audio track and a decoder, of which Android has few. */
export const MAX_PRELOADED_PLAYER_COUNT = 6;

type PlayerPool = {
  /** Creates the player unless the file is preloaded. */
  getPlayer(path: string): Player;
  releasePlayer(path: string): void;
  /** Leaves one player for each of the first `paths`, and releases every other. */
  setPreloadedPaths(paths: string[]): void;
};

export function createPlayerPool(audioOutput: AudioOutput, files: FileStore): PlayerPool {
  const players = new Map<string, Player>();

  function getPlayer(path: string): Player {
    const player = players.get(path) ?? audioOutput.createPlayer(files.getUri(path));
    players.set(path, player);
    return player;
  }

  function releasePlayer(path: string): void {
    players.get(path)?.release();
    players.delete(path);
  }

  return {
    getPlayer,
    releasePlayer,
    setPreloadedPaths(paths) {
      const keptPaths = [...new Set(paths)].slice(0, MAX_PRELOADED_PLAYER_COUNT);
      for (const path of players.keys()) {
        if (!keptPaths.includes(path)) releasePlayer(path);
      }
      keptPaths.forEach(getPlayer);
    },
  };
}
