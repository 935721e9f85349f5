import licenses from "@/content/licenses.generated.json";
import {
  exportReleaseBundles,
  listBundledPackages,
  type BundleSources,
} from "@/scripts/lib/release-bundles";

let sources: BundleSources;

beforeAll(() => {
  sources = exportReleaseBundles();
}, 1_200_000);

describe.each(["android", "ios"] as const)("the %s bundle", (platform) => {
  test("holds the routes and the phone's adapters", () => {
    expect(sources[platform]).toEqual(
      expect.arrayContaining(["/src/app/setup.tsx", "/src/lib/device/expo-microphone.ts"]),
    );
  });

  test("holds nothing from dev/, test/ or scripts/", () => {
    const ownSources = sources[platform].filter((source) => !source.includes("node_modules"));
    expect(ownSources.filter((source) => /^\/(dev|test|scripts)\/|\.test\./.test(source))).toEqual(
      [],
    );
  });
});

test("the About screen lists the licence of every bundled package", () => {
  const listedNames = licenses.entries.map(({ name }) => name);
  expect(listBundledPackages(sources).filter(({ name }) => !listedNames.includes(name))).toEqual(
    [],
  );
});
