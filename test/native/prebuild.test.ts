import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { AndroidConfig, XML } from "expo/config-plugins";
import { PROJECT_DIRECTORY } from "@/scripts/model/files";
import { listProjectFiles, runTool } from "./tools";

const ENVIRONMENT = {
  EXPO_OFFLINE: "1",
  EXPO_NO_TELEMETRY: "1",
  MODEL_URL: "https://example.com/speech.model",
  COLLECTOR_URL: "https://example.com/collector",
};

const APPS = [
  { variant: "production", directory: ".", id: "app.sorijjak", xcodeName: "Sorijjak" },
  { variant: "development", directory: "dev", id: "app.sorijjak.dev", xcodeName: "SorijjakDev" },
];

/** Prebuild writes into its project, so it runs on a copy. */
let copyDirectory: string;

beforeAll(() => {
  copyDirectory = mkdtempSync(path.join(tmpdir(), "sorijjak-prebuild-"));
  for (const file of listProjectFiles()) {
    cpSync(path.join(PROJECT_DIRECTORY, file), path.join(copyDirectory, file));
  }
  symlinkSync(
    path.join(PROJECT_DIRECTORY, "node_modules"),
    path.join(copyDirectory, "node_modules"),
  );
});

afterAll(() => rmSync(copyDirectory, { recursive: true }));

describe.each(APPS)("the $variant app", ({ variant, directory, id, xcodeName }) => {
  const getAppPath = (file: string) => path.join(copyDirectory, directory, file);
  const readAppFile = (file: string) => readFileSync(getAppPath(file), "utf8");
  const runInApp = (command: string[]) =>
    runTool(command, { cwd: getAppPath("."), env: ENVIRONMENT });
  const runAutolinking = (command: string, platform: string) =>
    JSON.parse(runInApp(["expo-modules-autolinking", command, "--json", "--platform", platform]));
  const readManifest = () =>
    AndroidConfig.Manifest.readAndroidManifestAsync(
      getAppPath("android/app/src/main/AndroidManifest.xml"),
    );

  async function readBackupRules(attribute: string) {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(await readManifest());
    expect(application.$["android:allowBackup"]).toBe("true");
    const resource = application.$[attribute]?.replace("@", "");
    return XML.parseXMLAsync(readAppFile(`android/app/src/main/res/${resource}.xml`));
  }

  beforeAll(() => {
    runInApp(["expo", "prebuild", "--no-install"]);
  });

  test("prebuild leaves package.json unchanged", () => {
    const original = readFileSync(path.join(PROJECT_DIRECTORY, directory, "package.json"), "utf8");
    expect(readAppFile("package.json")).toBe(original);
  });

  test("has its own id on both platforms", () => {
    expect(readAppFile("android/app/build.gradle")).toMatch(RegExp(`applicationId\\W+${id}['"]`));
    expect(readAppFile(`ios/${xcodeName}.xcodeproj/project.pbxproj`)).toMatch(
      RegExp(`PRODUCT_BUNDLE_IDENTIFIER = "?${id}"?;`),
    );
  });

  test.each(["android/app/src/main/AndroidManifest.xml", `ios/${xcodeName}/Info.plist`])(
    "%s has the development client's URL scheme only in development",
    (file) => {
      expect(readAppFile(file).includes("exp+sorijjak")).toBe(variant === "development");
    },
  );

  test("excludes only the private directory from Android backup and device transfer", async () => {
    const rules = { exclude: [{ $: { domain: "file", path: "private/" } }] };
    expect(await readBackupRules("android:fullBackupContent")).toEqual({
      "full-backup-content": rules,
    });
    expect(await readBackupRules("android:dataExtractionRules")).toEqual({
      "data-extraction-rules": { "cloud-backup": [rules], "device-transfer": [rules] },
    });
  });

  test("asks Android for the microphone and for no foreground service", async () => {
    const permissions = AndroidConfig.Permissions.getPermissions(await readManifest());
    expect(permissions).toContain("android.permission.RECORD_AUDIO");
    expect(permissions).not.toContain("android.permission.FOREGROUND_SERVICE");
  });

  test("explains both iOS permissions and declares no background mode", () => {
    const infoPlist = readAppFile(`ios/${xcodeName}/Info.plist`);
    expect(infoPlist).toContain("NSMicrophoneUsageDescription");
    expect(infoPlist).toContain("NSSpeechRecognitionUsageDescription");
    expect(infoPlist).not.toContain("UIBackgroundModes");
  });

  test.each([
    ["android", { packageImportPath: "import com.margelo.nitro.synth.SorijjakSynthPackage;" }],
    ["ios", { podspecPath: expect.stringContaining("modules/synth/SorijjakSynth.podspec") }],
  ])("links modules/synth and Nitro on %s", (platform, expectedConfig) => {
    const { dependencies } = runAutolinking("react-native-config", platform);
    expect(dependencies["sorijjak-synth"].platforms[platform]).toMatchObject(expectedConfig);
    expect(dependencies).toHaveProperty("react-native-nitro-modules");
  });

  test.each(["android", "apple"])("links the installed Expo modules on %s", (platform) => {
    expect(runAutolinking("resolve", platform).modules).toContainEqual(
      expect.objectContaining({ packageName: "expo-audio" }),
    );
  });

  test("links modules/privacy on iOS", () => {
    expect(runAutolinking("resolve", "apple").modules).toContainEqual(
      expect.objectContaining({
        swiftModuleNames: ["SorijjakPrivacy"],
        modules: [expect.objectContaining({ class: "PrivacyModule" })],
      }),
    );
  });
});
