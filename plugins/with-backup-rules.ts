import path from "node:path";
import {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  XML,
  type ConfigPlugin,
} from "expo/config-plugins";
import { PRIVATE_DIRECTORY_NAME } from "../src/lib/device/file-store";

/** The domain "file" is `Paths.document`. With no include rule, all else stays in the backup. */
const RULES = { exclude: { $: { domain: "file", path: `${PRIVATE_DIRECTORY_NAME}/` } } };

const RESOURCES = [
  {
    // Android 11 and earlier.
    attribute: "android:fullBackupContent",
    name: "backup_rules",
    xml: { "full-backup-content": RULES },
  },
  {
    // Android 12 and later, which has separate rules for a transfer to a new phone.
    attribute: "android:dataExtractionRules",
    name: "data_extraction_rules",
    xml: { "data-extraction-rules": { "cloud-backup": RULES, "device-transfer": RULES } },
  },
];

const withRuleFiles: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    "android",
    async (modConfig) => {
      const directory = path.join(modConfig.modRequest.platformProjectRoot, "app/src/main/res/xml");
      for (const { name, xml } of RESOURCES) {
        await XML.writeXMLAsync({ path: path.join(directory, `${name}.xml`), xml });
      }
      return modConfig;
    },
  ]);

/** Keeps recordings, the voice profile and the model out of Android backups and transfers. */
const withBackupRules: ConfigPlugin = (config) =>
  withAndroidManifest(withRuleFiles(config), (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    for (const { attribute, name } of RESOURCES) application.$[attribute] = `@xml/${name}`;
    return modConfig;
  });

export default withBackupRules;
