import type { Catalog } from "@/src/lib/content/catalog";
import type { Clock } from "@/src/lib/device/clock";
import type { FileTransactions } from "./file-transactions";
import type { SerializedDatabase } from "./serialized-database";

export type RepositoryContext = {
  database: SerializedDatabase;
  fileTransactions: FileTransactions;
  clock: Clock;
  catalog: Catalog;
  /** Tells the storage's subscribers that data which screens show has changed. */
  notifyChange: () => void;
};
