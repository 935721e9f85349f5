// The device entry: the real adapters, with the local model server and collector.
import "@expo/metro-runtime";
import { createDeviceServices } from "@/src/create-device-services";
import { registerApp } from "@/src/register-app";
import { readDevelopmentConfig } from "./development-config";

const { modelUrl, collectorUrl } = readDevelopmentConfig();

registerApp(createDeviceServices({ modelUrl, collectorUrl, sentryDsn: null }));
