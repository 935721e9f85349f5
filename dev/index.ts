// The device entry: the real adapters, with the local model server and collector.
import "@expo/metro-runtime";
import { createDeviceServices } from "@/src/create-device-services";
import { registerApp } from "@/src/register-app";
import { readDevelopmentConfig } from "./development-config";
import { registerSelfTest } from "./self-test/register-self-test";

const { modelUrl, collectorUrl } = readDevelopmentConfig();
const device = createDeviceServices({ modelUrl, collectorUrl, sentryDsn: null });

registerSelfTest(device);
registerApp(device);
