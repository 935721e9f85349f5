import { registerRootComponent } from "expo";
import { ExpoRoot } from "expo-router";
import { preventAutoHideAsync } from "expo-splash-screen";
import { AppStartup } from "./lib/components/app-startup";
import { logRejection } from "./lib/logger";
import type { DeviceServices } from "./lib/services";
import { createServiceStarter } from "./lib/start-services";

const routeContext = require.context("./app");

export function registerApp(device: DeviceServices): void {
  logRejection("Keeping the splash screen failed", preventAutoHideAsync());
  const startServices = createServiceStarter(device);
  registerRootComponent(() => (
    <AppStartup startServices={startServices}>
      <ExpoRoot context={routeContext} />
    </AppStartup>
  ));
}
