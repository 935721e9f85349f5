import createLimiter from "p-limit";
import { decodeWav } from "@/src/lib/analysis/wav";
import type { Storage } from "@/src/lib/data/storage";
import type { FileStore } from "@/src/lib/device/file-store";
import { logError } from "@/src/lib/logger";
import { combineRecordings, selectRecordings } from "./conversion/build-voice-profile";
import { analyzeProfileRecording, type ProfileInput } from "./conversion/profile-recording";
import {
  decodeVoiceProfile,
  encodeVoiceProfile,
  getRecordingIds,
  type ProfileRecording,
  type VoiceProfile,
} from "./conversion/voice-profile";

/** About two minutes of speech, from which a rebuild selects the cleanest minute. */
const MAX_REBUILD_RECORDING_COUNT = 40;

/** Keeps the stored profile. Calls run in order, so a load sees every recording added before it. */
interface ProfileManager {
  /** Rebuilds a corrupt or missing profile. Resolves to null when no recording can feed one. */
  loadProfile(): Promise<VoiceProfile | null>;
  addRecording(input: ProfileInput): Promise<void>;
}

type Dependencies = { files: FileStore; storage: Storage };

export function createProfileManager({ files, storage }: Dependencies): ProfileManager {
  const runExclusively = createLimiter(1);

  async function readProfile(): Promise<VoiceProfile | null> {
    const stored = await storage.voiceProfile.getProfile();
    if (stored === null) return null;
    const isMissing = (await files.getSizeBytes(stored.embeddingPath)) === null;
    // A failed read propagates: it may be transient, and must not discard a valid profile.
    const bytes = isMissing ? new Uint8Array(0) : await files.readBytes(stored.embeddingPath);
    try {
      return decodeVoiceProfile(bytes);
    } catch (error) {
      logError("The voice profile is invalid and will be rebuilt", error);
      await storage.voiceProfile.deleteProfile();
      return null;
    }
  }

  /** Resolves to null when the storage refuses it, because a source was deleted meanwhile. */
  async function saveProfile(recordings: ProfileRecording[]): Promise<VoiceProfile | null> {
    const profile = await combineRecordings(recordings);
    const bytes = encodeVoiceProfile(profile);
    const stored = await storage.voiceProfile.saveProfile(bytes, getRecordingIds(profile));
    return stored === null ? null : profile;
  }

  async function analyzeStoredRecordings(): Promise<ProfileRecording[]> {
    const sessions = await storage.voiceProfile.listSourceRecordings(MAX_REBUILD_RECORDING_COUNT);
    const recordings: ProfileRecording[] = [];
    for (const { id, recordingPath } of sessions) {
      try {
        const audio = decodeWav(await files.readBytes(recordingPath));
        const recording = await analyzeProfileRecording({ id, audio });
        if (recording !== null) recordings.push(recording);
      } catch (error) {
        logError("An unreadable recording was left out of the voice profile", error);
      }
    }
    return recordings;
  }

  async function rebuildProfile(): Promise<VoiceProfile | null> {
    const recordings = await analyzeStoredRecordings();
    return recordings.length === 0 ? null : saveProfile(selectRecordings(recordings));
  }

  async function loadProfile(): Promise<VoiceProfile | null> {
    return (await readProfile()) ?? rebuildProfile();
  }

  async function addRecording(input: ProfileInput): Promise<void> {
    const recordings = (await loadProfile())?.recordings ?? [];
    if (recordings.some(({ id }) => id === input.id)) return;
    const recording = await analyzeProfileRecording(input);
    if (recording === null) return;
    const selection = selectRecordings([...recordings, recording]);
    if (selection.includes(recording)) await saveProfile(selection);
  }

  return {
    loadProfile: () => runExclusively(loadProfile),
    addRecording: (input) => runExclusively(addRecording, input),
  };
}
