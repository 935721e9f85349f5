import type { Pair } from "@/src/lib/content/types";
import type { Clock } from "@/src/lib/device/clock";
import type { FileTransactions } from "./audio/file-transactions";
import type { SerializedDatabase } from "./serialized-database";

/** The part of the catalog that the storage needs. */
export interface PairLookup {
  getPair(pairId: number): Pick<Pair, "contrastId">;
  getPairForDay(dayNumber: number): Pick<Pair, "id">;
}

export type RepositoryContext = {
  database: SerializedDatabase;
  fileTransactions: FileTransactions;
  clock: Clock;
  catalog: PairLookup;
  /** Tells the storage's subscribers that data which screens show has changed. */
  notifyChange: () => void;
};
