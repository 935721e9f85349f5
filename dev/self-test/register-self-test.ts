import { registerDevMenuItems } from "expo-dev-client";
import { Directory, Paths } from "expo-file-system";
import { Alert, Platform, Share } from "react-native";
import { isExcludedFromBackup } from "@/modules/privacy";
import { BUNDLED_PACK } from "@/src/lib/content/bundled-pack";
import { PRIVATE_DIRECTORY_NAME } from "@/src/lib/device/file-store";
import type { DeviceServices } from "@/src/lib/services";
import { runSelfTest } from "./run-self-test";

/** Adds "Run self-test" to the developer menu, which opens when the phone is shaken. */
export function registerSelfTest(device: DeviceServices): void {
  const callback = (): void => void showSelfTest(device);
  void registerDevMenuItems([{ name: "Run self-test", shouldCollapse: true, callback }]);
}

async function showSelfTest(device: DeviceServices): Promise<void> {
  const [sentence] = BUNDLED_PACK.sentences;
  const lines = await runSelfTest({
    device,
    sentence,
    promptReading: () =>
      new Promise((resolve) => {
        Alert.alert("Read this aloud", sentence.text, [
          { text: "Record", onPress: (): void => resolve() },
        ]);
      }),
    checkBackupExclusion() {
      if (Platform.OS === "android") return "declared in the manifest; the app cannot read it back";
      const { uri } = new Directory(Paths.document, PRIVATE_DIRECTORY_NAME);
      if (!isExcludedFromBackup(uri)) throw new Error("the flag is not set");
      return "the flag is set";
    },
  });
  const message = lines.join("\n\n");
  console.log(message);
  Alert.alert("Self-test", message, [
    { text: "Share", onPress: (): void => void Share.share({ message }) },
    { text: "Close" },
  ]);
}
