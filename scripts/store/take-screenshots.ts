import { mkdir, writeFile } from "node:fs/promises";
import path from "node:path";
import { encodeWav } from "@/src/lib/analysis/wav";
import { BUNDLED_PACK } from "@/src/lib/content/bundled-pack";
import { createCatalog } from "@/src/lib/content/catalog";
import { synthesizeSentence } from "@/src/lib/voice/kokoro/sentence-audio";
import { openAppPage } from "../lib/app-page";
import { cachedRuntime } from "../lib/cached-runtime";
import { launchChromium } from "../lib/development-app";
import { visitEveryScreen } from "../lib/screen-tour";

const SCREEN_NAMES = ["today", "listen", "sentence", "result", "compare", "trends"];
const SAMPLE_DAY_COUNT = 17;
const MICROPHONE_PATH = path.resolve(".cache/screenshot-reading.wav");

/** Google Play takes 1080 x 2160, and the App Store 1290 x 2796. */
const ANDROID_SCREEN = { viewport: { width: 432, height: 864 }, deviceScaleFactor: 2.5 };
const IOS_SCREEN = { viewport: { width: 430, height: 932 }, deviceScaleFactor: 3 };

const LISTINGS = [
  { ...ANDROID_SCREEN, locale: "ko-KR", directory: "android/ko-KR/images/phoneScreenshots" },
  { ...ANDROID_SCREEN, locale: "en-US", directory: "android/en-US/images/phoneScreenshots" },
  { ...IOS_SCREEN, locale: "ko-KR", directory: "ios-screenshots/ko" },
  { ...IOS_SCREEN, locale: "en-US", directory: "ios-screenshots/en-US" },
] as const;

/** Captures the app on a sample history. Another of the model's voices plays the learner. */
export async function takeScreenshots(appUrl: string): Promise<void> {
  const catalog = createCatalog(BUNDLED_PACK);
  const pair = catalog.getPairForDay(SAMPLE_DAY_COUNT + 1);
  const reading = await synthesizeSentence(cachedRuntime, {
    ...catalog.getSentence(pair.id),
    voice: "am_michael",
  });
  await mkdir(path.dirname(MICROPHONE_PATH), { recursive: true });
  // A lower sample rate slows the reading, as a learner's is.
  await writeFile(MICROPHONE_PATH, encodeWav({ ...reading, sampleRate: 22_050 }));
  const browser = await launchChromium(MICROPHONE_PATH);

  for (const { directory, ...options } of LISTINGS) {
    const url = `${appUrl}/?sampleDays=${SAMPLE_DAY_COUNT}`;
    const app = await openAppPage(browser, url, options);
    await visitEveryScreen(app, pair, async (name) => {
      if (!SCREEN_NAMES.includes(name)) return;
      const fileName = `${SCREEN_NAMES.indexOf(name) + 1}-${name}.png`;
      await app.page.screenshot({ path: `fastlane/metadata/${directory}/${fileName}` });
    });
    await app.page.close();
  }
  await browser.close();
}
