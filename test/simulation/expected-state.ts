import {
  hasRecording,
  type DayPlan,
  type RecordedSession,
  type Session,
} from "@/src/lib/data/records";
import type { DateKey } from "@/src/lib/device/clock";
import type { FakeFileStore } from "../fakes/fake-file-store";

/** A model of the plan and eviction rules, fed only by what the app acknowledged to the learner. */
export class ExpectedState {
  highestCompletedDayNumber = 0;
  evictedRecordingCount = 0;
  readonly sessions: Session[] = [];
  readonly plans = new Map<DateKey, DayPlan>();
  private recordings: RecordedSession[] = [];
  private readonly deletedRecordings: RecordedSession[] = [];

  constructor(private readonly files: FakeFileStore) {}

  checkPlan(plan: DayPlan): void {
    const earlierPlan = this.plans.get(plan.dateKey);
    expect(plan.dayNumber).toBe(earlierPlan?.dayNumber ?? this.highestCompletedDayNumber + 1);
    this.plans.set(plan.dateKey, plan);
  }

  addSession(session: Session): void {
    this.sessions.push(session);
    if (hasRecording(session)) this.recordings.push(session);
    if (session.sentenceMatch !== "same" || session.practiceDateKey !== session.dateKey) return;
    const { dayNumber } = this.plans.get(session.dateKey)!;
    this.highestCompletedDayNumber = Math.max(this.highestCompletedDayNumber, dayNumber);
  }

  /** Call `checkRecordings` before the deletion, because it moves the protection. */
  removeRecordings(isDeleted: (session: Session) => boolean): void {
    this.deletedRecordings.push(...this.recordings.filter(isDeleted));
    this.recordings = this.recordings.filter((session) => !isDeleted(session));
  }

  checkDeletions(): void {
    expect(this.deletedRecordings.filter(this.isOnDisk)).toEqual([]);
  }

  /** Expects every protected recording on disk, and counts the other missing ones as evicted. */
  checkRecordings(): void {
    const measuredRecordings = this.recordings.filter(({ status }) => status === "measured");
    const protectedRecordings = [this.recordings, measuredRecordings].flatMap(listFirstAndLast);
    expect(protectedRecordings.filter((session) => !this.isOnDisk(session))).toEqual([]);

    const storedRecordings = this.recordings.filter(this.isOnDisk);
    this.evictedRecordingCount += this.recordings.length - storedRecordings.length;
    this.recordings = storedRecordings;
  }

  private readonly isOnDisk = (session: RecordedSession): boolean =>
    this.files.contents.has(session.recordingPath);
}

/** The first and last session of each pair's sentence and of each of its words. */
function listFirstAndLast(sessions: RecordedSession[]): RecordedSession[] {
  const extremes = new Map<string, RecordedSession[]>();
  for (const session of sessions) {
    const key = `${session.pairId}/${session.targetWord}`;
    extremes.set(key, [extremes.get(key)?.[0] ?? session, session]);
  }
  return [...extremes.values()].flat();
}
