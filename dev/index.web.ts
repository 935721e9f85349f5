// The browser entry. Expo starts here for the web, and at index.ts for a phone.
import "@expo/metro-runtime";
import { loadAsync as loadFont } from "expo-font";
import packageJson from "@/package.json";
import { encodeWav } from "@/src/lib/analysis/wav";
import { BUNDLED_PACK } from "@/src/lib/content/bundled-pack";
import { createCatalog } from "@/src/lib/content/catalog";
import { createAppLifecycle } from "@/src/lib/device/app-lifecycle";
import { createSystemClock } from "@/src/lib/device/clock";
import type { Database } from "@/src/lib/device/database";
import { createExpoAudioOutput } from "@/src/lib/device/expo-audio-output";
import { createExpoAudioSession } from "@/src/lib/device/expo-audio-session";
import { openExpoDatabase } from "@/src/lib/device/expo-database";
import { createExpoHaptics } from "@/src/lib/device/expo-haptics";
import type { DeviceServices } from "@/src/lib/services";
import { createKokoroSynth } from "@/src/lib/voice/kokoro/kokoro-synth";
import { registerApp } from "@/src/register-app";
import { readDevelopmentConfig } from "./development-config";
import { createFakeSynth } from "./fake-synth/fake-synth";
import { fillSampleHistory } from "./sample-history";
import { createBrowserMicrophone } from "./stand-ins/browser-microphone";
import { INERT_ADAPTERS } from "./stand-ins/inert-adapters";
import { createRemoteFiles } from "./stand-ins/remote-files";
import { createRemoteRuntime } from "./stand-ins/remote-runtime";
import { createUnavailableRecogniser } from "./stand-ins/unavailable-recogniser";

const { fileServerUrl, inferenceUrl, ...config } = readDevelopmentConfig();

async function readBundledWav(fileName: string): Promise<Uint8Array> {
  const response = await fetch(`${fileServerUrl}/${fileName}`);
  if (!response.ok) throw new Error(`Reading ${fileName} failed with HTTP ${response.status}`);
  return new Uint8Array(await response.arrayBuffer());
}

// On a phone, a config plugin embeds the icon font.
void loadFont(
  "MaterialDesignIcons",
  require("@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf") as string,
);

const device: DeviceServices = {
  ...INERT_ADAPTERS,
  ...createRemoteFiles(fileServerUrl!),
  config: { ...config, sentryDsn: null, appVersion: packageJson.version },
  appLifecycle: createAppLifecycle(),
  audioOutput: createExpoAudioOutput(createExpoAudioSession()),
  clock: createSystemClock(),
  haptics: createExpoHaptics(),
  microphone: createBrowserMicrophone(),
  recogniser: createUnavailableRecogniser(),
  synth: inferenceUrl
    ? createKokoroSynth(createRemoteRuntime(inferenceUrl))
    : createFakeSynth(readBundledWav),
  openDatabase: openExpoDatabase,
  createSecureUuid: () => crypto.randomUUID(),
};

/** Opening the address with `?sampleDays=40` in a new browser profile stores a sample history. */
async function openDatabase(): Promise<Database> {
  const database = await device.openDatabase();
  const dayCount = Number(new URLSearchParams(location.search).get("sampleDays"));
  const isNewDatabase = (await database.queryRows("SELECT 1 FROM sqlite_schema")).length === 0;
  if (dayCount > 0 && isNewDatabase) {
    const catalog = createCatalog(BUNDLED_PACK);
    const utterance = { kind: "sentence", sentence: catalog.sentences[0] } as const;
    const wavBytes = encodeWav(await device.synth.synthesizeUtterance(utterance));
    await fillSampleHistory({ ...device, database, catalog }, dayCount, wavBytes);
  }
  return database;
}

registerApp({ ...device, openDatabase });
