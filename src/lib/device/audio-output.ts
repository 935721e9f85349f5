/** "interrupted": the system paused the player, for a call or on removal of the headphones. */
export type PlayerOutcome = "finished" | "stopped" | "interrupted";

export type PlayerOptions = {
  startSeconds: number;
  /** 1 is the original speed. Pitch is kept. */
  rate: number;
  /** Not yet aborted. Aborting it pauses the player at once, with the outcome "stopped". */
  signal: AbortSignal;
};

export interface Player {
  /** Resolves when the sound ends, and rejects when it cannot be played. One call at a time. */
  play(options: PlayerOptions): Promise<PlayerOutcome>;
  getPositionSeconds(): number;
  /** Call it after `play` has settled. Only this keeps the system from resuming an interrupted player. */
  release(): void;
}

export interface AudioOutput {
  /** Starts loading the file, so that a later `play` is immediate. */
  createPlayer(uri: string): Player;
}
