const expoPreset = require("jest-expo/jest-preset");

const sharedOptions = {
  moduleNameMapper: {
    "^@/(.*)$": "<rootDir>/$1",
    "^onnxruntime-node$": "<rootDir>/test/host-onnxruntime.js",
  },
  // Global look-ups are slow in the sandbox, and signal processing calls Math for every sample.
  sandboxInjectedGlobals: ["Math"],
  modulePathIgnorePatterns: ["<rootDir>/.cache/", "<rootDir>/functions/lib/"],
};

const nodeOptions = {
  ...sharedOptions,
  testEnvironment: "<rootDir>/test/node-environment.js",
  transform: { "\\.[jt]s$": ["@swc/jest", { jsc: { target: "es2022" } }] },
  // This package is published only as an ES module.
  transformIgnorePatterns: ["/node_modules/(?!cmu-pronouncing-dictionary)"],
};

module.exports = {
  // A cold transform cache delays the first screen test by more than a minute.
  testTimeout: 300_000,
  projects: [
    {
      ...nodeOptions,
      displayName: "unit",
      testMatch: ["<rootDir>/**/*.test.ts"],
      testPathIgnorePatterns: [
        "/node_modules/",
        "<rootDir>/functions/",
        "<rootDir>/test/(browser|native)/",
        "\\.model\\.test\\.ts$",
      ],
    },
    {
      ...sharedOptions,
      displayName: "app",
      preset: "jest-expo",
      resolver: "react-native-reanimated/jest/resolver",
      // Sentry's dependencies are ES modules, and the bottom sheet has worklets.
      transformIgnorePatterns: expoPreset.transformIgnorePatterns.map((pattern) =>
        pattern.replace("@sentry/react-native", "@sentry|@gorhom"),
      ),
      setupFilesAfterEnv: ["<rootDir>/test/set-up-app-tests.ts"],
      testMatch: ["<rootDir>/**/*.test.tsx"],
    },
    { ...nodeOptions, displayName: "collector", testMatch: ["<rootDir>/functions/**/*.test.ts"] },
    { ...nodeOptions, displayName: "model", testMatch: ["<rootDir>/**/*.model.test.ts"] },
    { ...nodeOptions, displayName: "native", testMatch: ["<rootDir>/test/native/**/*.test.ts"] },
    { ...nodeOptions, displayName: "browser", testMatch: ["<rootDir>/test/browser/**/*.test.ts"] },
  ],
};
