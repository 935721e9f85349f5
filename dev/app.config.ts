import "tsx/cjs";
import type { ExpoConfig } from "expo/config";
import { createAppConfig } from "../app.config";

export default (): ExpoConfig => ({
  ...createAppConfig(true),
  platforms: ["android", "ios", "web"],
});
