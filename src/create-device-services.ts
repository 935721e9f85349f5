import Constants from "expo-constants";
import { randomUUID } from "expo-crypto";
import modelManifest from "@/content/model-manifest.json";
import type { AppConfig, ServiceUrls } from "./lib/app-config";
import { createAppLifecycle } from "./lib/device/app-lifecycle";
import { createSystemClock } from "./lib/device/clock";
import { createExpoAudioOutput } from "./lib/device/expo-audio-output";
import { createExpoAudioSession } from "./lib/device/expo-audio-session";
import { createExpoCrashReporter } from "./lib/device/expo-crash-reporter";
import { openExpoDatabase } from "./lib/device/expo-database";
import { createExpoDownloader } from "./lib/device/expo-downloader";
import { createExpoFileStore } from "./lib/device/expo-file-store";
import { createExpoHaptics } from "./lib/device/expo-haptics";
import { createExpoKeepAwake } from "./lib/device/expo-keep-awake";
import { createExpoMicrophone } from "./lib/device/expo-microphone";
import { createExpoNetwork } from "./lib/device/expo-network";
import { createExpoNotifications } from "./lib/device/expo-notifications";
import { createExpoRecogniser } from "./lib/device/expo-recogniser";
import { createExpoScreenReader } from "./lib/device/expo-screen-reader";
import { createExpoSystemSettings } from "./lib/device/expo-system-settings";
import { createNativeRuntime } from "./lib/device/native-inference-runtime";
import type { DeviceServices } from "./lib/services";
import { createKokoroSynth } from "./lib/voice/kokoro/kokoro-synth";
import { getModelPath } from "./lib/voice/download/model-files";

/** The phone's adapters. The development build passes the addresses of its local servers. */
export function createDeviceServices(serviceUrls = readBuiltServiceUrls()): DeviceServices {
  const appVersion = Constants.expoConfig!.version!;
  const config: AppConfig = { ...serviceUrls, modelManifest, appVersion };
  const appLifecycle = createAppLifecycle();
  const audioSession = createExpoAudioSession();
  const files = createExpoFileStore();
  const modelUri = files.getUri(getModelPath(modelManifest));
  return {
    config,
    appLifecycle,
    audioOutput: createExpoAudioOutput(audioSession),
    clock: createSystemClock(),
    crashReporter: createExpoCrashReporter(config),
    downloader: createExpoDownloader(files),
    files,
    haptics: createExpoHaptics(),
    keepAwake: createExpoKeepAwake(),
    microphone: createExpoMicrophone(audioSession),
    network: createExpoNetwork(),
    notifications: createExpoNotifications(),
    recogniser: createExpoRecogniser(),
    screenReader: createExpoScreenReader(),
    synth: createKokoroSynth(createNativeRuntime({ modelUri, appLifecycle })),
    systemSettings: createExpoSystemSettings(),
    openDatabase: openExpoDatabase,
    createSecureUuid: randomUUID,
  };
}

function readBuiltServiceUrls(): ServiceUrls {
  return JSON.parse(Constants.expoConfig!.extra!.serviceUrls as string) as ServiceUrls;
}
