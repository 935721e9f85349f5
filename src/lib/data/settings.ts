import { createStore, type StoreApi } from "zustand/vanilla";
import type { DateKey } from "@/src/lib/device/clock";
import type { Database } from "@/src/lib/device/database";
import type { RepositoryContext } from "./repository-context";

export const QUOTA_CHOICES_MB = [50, 100, 200] as const;

export type QuotaMB = (typeof QUOTA_CHOICES_MB)[number];

/** In local time. */
export type ReminderTime = { hour: number; minute: number };

export type Settings = {
  displayName: string | null;
  quotaMB: QuotaMB;
  statsConsent: boolean;
  consentAsked: boolean;
  lastRecognitionPromptDate: DateKey | null;
  /** The only credential for this install's server records. Never log it. */
  installId: string;
  isSetupCompleted: boolean;
  isRecognitionEnabled: boolean;
  serverRecognitionConsent: "unasked" | "granted" | "declined";
  lastQuotaPromptDate: DateKey | null;
  isServerDeletePending: boolean;
  /** Earlier install ids whose server records are deleted once more. */
  retiredInstallIds: string[];
  /** Null while the daily reminder is off. */
  reminderTime: ReminderTime | null;
};

/** The quota changes through `recordings.setQuota`, which also evicts. */
type SettingsChanges = Partial<Omit<Settings, "quotaMB" | "installId">>;

export interface SettingsRepository {
  /** The committed settings. */
  store: StoreApi<Settings>;
  updateSettings(changes: SettingsChanges): Promise<void>;
  /** Stores a new install id and `changes` atomically. */
  rotateInstallId(changes: SettingsChanges): Promise<void>;
}

const DEFAULT_SETTINGS: Omit<Settings, "installId"> = {
  displayName: null,
  quotaMB: 100,
  statsConsent: false,
  consentAsked: false,
  lastRecognitionPromptDate: null,
  isSetupCompleted: false,
  isRecognitionEnabled: true,
  serverRecognitionConsent: "unasked",
  lastQuotaPromptDate: null,
  isServerDeletePending: false,
  retiredInstallIds: [],
  reminderTime: null,
};

/** Null for a blank name. */
export function normalizeDisplayName(text: string): string | null {
  return text.normalize().trim() || null;
}

export async function openSettingsRepository(
  { database }: RepositoryContext,
  createSecureUuid: () => string,
): Promise<SettingsRepository> {
  const storedSettings = await readSettings(database);
  const installId = storedSettings.installId ?? createSecureUuid();
  if (storedSettings.installId === undefined) await writeSettings(database, { installId });
  const store = createStore<Settings>(() => ({ ...storedSettings, installId }));

  async function updateSettings(changes: Partial<Settings>): Promise<void> {
    await writeSettings(database, changes);
    store.setState(changes);
  }

  return {
    store,
    updateSettings,
    rotateInstallId: (changes) => updateSettings({ ...changes, installId: createSecureUuid() }),
  };
}

/** `installId` has no default, and is missing until the first launch has stored it. */
export async function readSettings(
  database: Database,
): Promise<typeof DEFAULT_SETTINGS & { installId?: string }> {
  const [{ settingsJson }] = await database.queryRows<{ settingsJson: string }>(
    "SELECT json_group_object(name, json(value_json)) AS settingsJson FROM settings",
  );
  return { ...DEFAULT_SETTINGS, ...(JSON.parse(settingsJson) as Partial<Settings>) };
}

export function writeSettings(database: Database, changes: Partial<Settings>): Promise<void> {
  return database.runStatement(
    "REPLACE INTO settings (name, value_json) SELECT key, ?1 -> fullkey FROM json_each(?1)",
    [JSON.stringify(changes)],
  );
}
