import { randomUUID } from "node:crypto";
import { readFileSync } from "node:fs";
import path from "node:path";
import { createFakeSynth } from "@/dev/fake-synth/fake-synth";
import { createServices, type DeviceServices, type Services } from "@/src/lib/services";
import { getModelPath } from "@/src/lib/voice/download/model-files";
import { createFakeAppLifecycle } from "./fakes/fake-app-lifecycle";
import { createFakeAudioOutput } from "./fakes/fake-audio-output";
import { createFakeClock } from "./fakes/fake-clock";
import { createFakeCrashReporter } from "./fakes/fake-crash-reporter";
import { createFakeDatabase } from "./fakes/fake-database";
import { createFakeDownloader } from "./fakes/fake-downloader";
import { createFakeFileStore } from "./fakes/fake-file-store";
import { createFakeKeepAwake } from "./fakes/fake-keep-awake";
import { createFakeMicrophone } from "./fakes/fake-microphone";
import { FAKE_MODEL_BYTES, FAKE_MODEL_MANIFEST } from "./fakes/fake-model";
import { createFakeNetwork } from "./fakes/fake-network";
import { createFakeNotifications } from "./fakes/fake-notifications";
import { createFakeRecogniser } from "./fakes/fake-recogniser";
import { createFakeScreenReader } from "./fakes/fake-screen-reader";

const WAV_DIRECTORY = path.join(__dirname, "../dev/fake-synth/audio");

export type TestDevice = ReturnType<typeof createTestDevice>;

/** A new phone: real SQLite, files in memory, the fake Synth, and a fake for all else. */
// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- it defines TestDevice
export function createTestDevice() {
  const database = createFakeDatabase();
  const files = createFakeFileStore();
  const config: DeviceServices["config"] = {
    modelUrl: "https://model.invalid/fake.model",
    modelManifest: FAKE_MODEL_MANIFEST,
    collectorUrl: null,
    sentryDsn: null,
    appVersion: "1.0.0",
  };
  return {
    config,
    database,
    appLifecycle: createFakeAppLifecycle(),
    audioOutput: createFakeAudioOutput(),
    clock: createFakeClock(),
    crashReporter: createFakeCrashReporter(),
    downloader: createFakeDownloader(files),
    files,
    haptics: { playFeedback: (): void => {} },
    keepAwake: createFakeKeepAwake(),
    microphone: createFakeMicrophone(),
    network: createFakeNetwork(),
    notifications: createFakeNotifications(),
    recogniser: createFakeRecogniser(),
    screenReader: createFakeScreenReader(),
    synth: createFakeSynth(async (fileName) => readFileSync(path.join(WAV_DIRECTORY, fileName))),
    systemSettings: { openSettings: (): void => {} },
    openDatabase: async () => database,
    createSecureUuid: randomUUID,
  };
}

/** Starts the services as on a phone where Setup and the model download are done. */
export async function startTestServices(device: DeviceServices): Promise<Services> {
  await device.files.writeBytes(getModelPath(FAKE_MODEL_MANIFEST), FAKE_MODEL_BYTES);
  const services = await createServices(device);
  await services.storage.settings.updateSettings({ isSetupCompleted: true, consentAsked: true });
  return services;
}
