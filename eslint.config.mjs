import js from "@eslint/js";
import reactHooks from "eslint-plugin-react-hooks";
import { defineConfig, globalIgnores } from "eslint/config";
import tseslint from "typescript-eslint";

const TEST_FILES = ["**/*.test.{ts,tsx}"];

/** The directories of src/lib, top layer first. A layer imports only from itself and those below. */
const LAYERS = [
  ["components", "contexts", "hooks"],
  ["practice"],
  ["analysis", "voice", "content", "data", "statistics"],
  ["device"],
];

const RELEASE_PATTERNS = [
  { regex: "^(@|\\.\\.(/\\.\\.)*)/(dev|test|scripts)/", message: "The release ships only src/." },
  { regex: "^(node:|react-dom|react-native-web)", message: "src/ runs on a phone." },
  { regex: "^@/src/app/", message: "Nothing imports a route." },
];

const ADAPTER_PATTERN = {
  regex: "/device/(expo-|create-device-services)",
  message: "Only an entry point constructs adapters. Import the interface.",
};

function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: {
      "no-restricted-imports": ["error", { patterns: [...RELEASE_PATTERNS, ...patterns] }],
      "no-restricted-globals": ["error", "window", "document", "navigator", "Buffer"],
    },
  };
}

function restrictLayerImports(directories, layerIndex) {
  const higherDirectories = LAYERS.slice(0, layerIndex).flat();
  const patterns = directories.includes("device") ? [] : [ADAPTER_PATTERN];
  if (higherDirectories.length > 0) {
    patterns.push({
      regex: `^(@/src/lib|\\.\\.(/\\.\\.)*)/(${higherDirectories.join("|")})/`,
      message: "Imports point to lower layers only.",
    });
  }
  return restrictImports(
    directories.map((directory) => `src/lib/${directory}/**`),
    patterns,
  );
}

export default defineConfig([
  globalIgnores([
    "**/.cache/",
    "**/.expo/",
    "{,dev/}{android,ios,dist}/",
    "functions/lib/",
    "modules/synth/nitrogen/",
  ]),
  js.configs.recommended,
  {
    files: ["**/*.js"],
    languageOptions: { sourceType: "commonjs", globals: { __dirname: "readonly" } },
  },
  {
    files: ["**/*.{ts,tsx}"],
    extends: [tseslint.configs.recommendedTypeChecked, reactHooks.configs.flat.recommended],
    languageOptions: {
      parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname },
    },
    rules: {
      eqeqeq: "error",
      "max-lines": ["error", { max: 300, skipBlankLines: true, skipComments: true }],
      "react-hooks/exhaustive-deps": "error",
      "@typescript-eslint/consistent-type-imports": "error",
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
      "@typescript-eslint/no-require-imports": ["error", { allow: ["\\.(png|ttf|wav)$"] }],
      // An adapter implements an asynchronous interface even where its library is synchronous.
      "@typescript-eslint/require-await": "off",
      // Services are closures and do not use `this`.
      "@typescript-eslint/unbound-method": "off",
    },
  },
  {
    files: TEST_FILES,
    rules: {
      ...tseslint.configs.disableTypeChecked.rules,
      "@typescript-eslint/explicit-function-return-type": "off",
      "@typescript-eslint/no-floating-promises": "error",
    },
  },
  restrictImports(["src/**"], [ADAPTER_PATTERN]),
  restrictImports(["src/create-device-services.ts"], []),
  ...LAYERS.map(restrictLayerImports),
]);
