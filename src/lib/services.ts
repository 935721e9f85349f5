import type { AppConfig } from "./app-config";
import { BUNDLED_PACK } from "./content/bundled-pack";
import { createCatalog, type Catalog } from "./content/catalog";
import { openStorage, type Storage } from "./data/storage";
import type { AppLifecycle } from "./device/app-lifecycle";
import type { AudioOutput } from "./device/audio-output";
import type { Clock } from "./device/clock";
import type { CrashReporter } from "./device/crash-reporter";
import type { Database } from "./device/database";
import type { Downloader } from "./device/downloader";
import type { FileStore } from "./device/file-store";
import type { Haptics } from "./device/haptics";
import type { KeepAwake } from "./device/keep-awake";
import type { Microphone } from "./device/microphone";
import type { Network } from "./device/network";
import type { Notifications } from "./device/notifications";
import type { Recogniser } from "./device/recogniser";
import type { ScreenReader } from "./device/screen-reader";
import type { SystemSettings } from "./device/system-settings";
import { createPlayback, type Playback } from "./practice/playback/playback";
import { createRecognition, type Recognition } from "./practice/recognition/recognition";
import { createAttempts, type Attempts } from "./practice/recording/attempts";
import { createStatistics, type Statistics } from "./statistics/statistics";
import { openAudioLibrary, type AudioLibrary } from "./voice/audio-library";
import { createModelDownload, type ModelDownload } from "./voice/download/model-download";
import { createGenerationQueue, type GenerationQueue } from "./voice/generation-queue";
import { createOwnVoice, type OwnVoice } from "./voice/own-voice";
import type { Synth } from "./voice/synth";

/** Everything that an entry point hands in. */
export type DeviceServices = {
  config: AppConfig;
  appLifecycle: AppLifecycle;
  audioOutput: AudioOutput;
  clock: Clock;
  crashReporter: CrashReporter;
  downloader: Downloader;
  files: FileStore;
  haptics: Haptics;
  keepAwake: KeepAwake;
  microphone: Microphone;
  network: Network;
  notifications: Notifications;
  recogniser: Recogniser;
  screenReader: ScreenReader;
  synth: Synth;
  systemSettings: SystemSettings;
  openDatabase(): Promise<Database>;
  createSecureUuid(): string;
};

/** What screens get from `useServices`. The services live as long as the process. */
export type Services = {
  device: DeviceServices;
  attempts: Attempts;
  audioLibrary: AudioLibrary;
  catalog: Catalog;
  generationQueue: GenerationQueue;
  modelDownload: ModelDownload;
  ownVoice: OwnVoice;
  playback: Playback;
  recognition: Recognition;
  statistics: Statistics;
  storage: Storage;
};

export async function createServices(device: DeviceServices): Promise<Services> {
  const catalog = createCatalog(BUNDLED_PACK);
  const storage = await openStorage({ ...device, catalog, database: await device.openDatabase() });
  const statistics = createStatistics({ ...device, storage });
  const core = { catalog, storage, statistics, generationQueue: createGenerationQueue() };

  const dependencies = { ...device, ...core };
  const audioVersion = `${device.config.modelManifest.version}/${device.config.appVersion}`;
  const modelDownload = await createModelDownload(dependencies);
  const audioLibrary = await openAudioLibrary({ ...dependencies, modelDownload, audioVersion });
  const ownVoice = createOwnVoice({ ...dependencies, audioVersion });
  const recognition = createRecognition(dependencies);

  return {
    ...core,
    device,
    attempts: createAttempts({ ...dependencies, audioLibrary, ownVoice, recognition }),
    audioLibrary,
    modelDownload,
    ownVoice,
    playback: createPlayback(dependencies),
    recognition,
  };
}
