// Writes the licences that the About screen shows: the model's, and those of the bundled packages.
import { readFileSync, writeFileSync } from "node:fs";
import { mapValues } from "es-toolkit/object";
import { ripOne, type Options } from "license-ripper";
import { runCommand } from "./lib/command";
import { exportReleaseBundles, listBundledPackages } from "./lib/release-bundles";

const OUTPUT_PATH = "content/licenses.generated.json";
const APACHE_LICENSE_PATH = "node_modules/kokoro-js/LICENSE";

type License = { name: string; license: string; texts: string[] };

/** What the app ships or downloads besides npm packages. */
const OTHER_COMPONENTS = [
  {
    name: "Kokoro-82M, by hexgrad (converted for this app)",
    license: "Apache-2.0",
    path: APACHE_LICENSE_PATH,
  },
  { name: "ONNX Runtime", license: "MIT", path: "licenses/onnx-runtime.txt" },
  { name: "CMU Pronouncing Dictionary", license: "BSD-2-Clause", path: "licenses/cmudict.txt" },
  {
    name: "Material Design Icons, by Pictogrammers",
    license: "Apache-2.0",
    path: APACHE_LICENSE_PATH,
  },
];

/** These MIT packages are published without the licence file of their repository. */
const MISSING_LICENSES = {
  "@react-native/asset-utils": { file: "node_modules/react-native/LICENSE" },
  "@react-native/js-polyfills": { file: "node_modules/react-native/LICENSE" },
  "@react-native/normalize-colors": { file: "node_modules/react-native/LICENSE" },
  "@react-native/virtualized-lists": { file: "node_modules/react-native/LICENSE" },
  "expo-router": { file: "node_modules/expo/LICENSE" },
  "metro-runtime": { file: "node_modules/react-native/LICENSE" },
  "standard-navigation": {
    text: "MIT License: https://github.com/react-navigation/standard-navigation",
  },
};

const OPTIONS: Options = {
  overrides: mapValues(MISSING_LICENSES, (source) => ({
    licenseExpression: "MIT",
    licenses: [source],
  })),
};

async function readPackageLicense({
  name,
  directory,
}: {
  name: string;
  directory: string;
}): Promise<License> {
  const result = await ripOne(directory, OPTIONS);
  if (!result?.licenses.length)
    throw new Error(`${name} has no licence text. Add it to MISSING_LICENSES.`);
  return {
    name,
    license: result.licenseExpression,
    texts: result.licenses.map(({ text }) => text),
  };
}

runCommand(async () => {
  const licenses: License[] = [
    ...OTHER_COMPONENTS.map(({ path, ...entry }) => ({
      ...entry,
      texts: [readFileSync(path, "utf8")],
    })),
    ...(await Promise.all(listBundledPackages(exportReleaseBundles()).map(readPackageLicense))),
  ];
  const distinctTexts = [...new Set(licenses.flatMap(({ texts }) => texts))];
  const entries = licenses.map(({ texts, ...entry }) => ({
    ...entry,
    textIndexes: texts.map((text) => distinctTexts.indexOf(text)),
  }));
  writeFileSync(OUTPUT_PATH, `${JSON.stringify({ entries, texts: distinctTexts }, null, 1)}\n`);
  console.log(`Wrote ${entries.length} licences to ${OUTPUT_PATH}`);
});
