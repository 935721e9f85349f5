import path from "node:path";
import type { Browser } from "playwright-core";
import { openAppPage, type AppPage } from "@/scripts/lib/app-page";
import {
  launchChromium,
  startDevelopmentApp,
  STARTUP_TIMEOUT_MS,
  type DevelopmentApp,
} from "@/scripts/lib/development-app";
import { visitEveryScreen } from "@/scripts/lib/screen-tour";
import { FIRST_PAIR } from "../microphone-input";
import { listAccessibilityFaults } from "./accessibility-faults";

const MICROPHONE_PATH = path.join(__dirname, "../../dev/fake-synth/audio/sentence-1.wav");

let server: DevelopmentApp;
let browser: Browser;

beforeAll(async () => {
  server = await startDevelopmentApp();
  browser = await launchChromium(MICROPHONE_PATH);
}, STARTUP_TIMEOUT_MS);

afterAll(async () => {
  server.stopServer();
  await browser.close();
});

/** Returns the distinct files that the browser really started to play. */
async function playEverySource({ page, text, pressControl }: AppPage) {
  const playedUrls = new Set<string>();
  await page.exposeFunction("reportPlayback", (url: string) => void playedUrls.add(url));
  await page.evaluate(`{
      const { play } = HTMLMediaElement.prototype;
      HTMLMediaElement.prototype.play = function () {
        return play.call(this).then(() => reportPlayback(this.src));
      };
    }`);
  for (const source of Object.values(text.common.sources)) {
    await pressControl(source);
    await page.waitForTimeout(2_000);
  }

  return [...playedUrls];
}

describe("a first day on the real model, with a WAV file as the microphone", () => {
  let app: AppPage;
  let scoreLabels: string[];
  let playedUrls: string[];

  beforeAll(async () => {
    app = await openAppPage(browser, server.url, { locale: "en-US" });
    const { page, pressControl } = app;
    await app.completeSetup();
    await pressControl("Start");
    await app.answerTrials(FIRST_PAIR.wordA);
    await app.recordSpeech();
    const scores = page.getByLabel(/out of 100/);
    await scores.first().waitFor();
    scoreLabels = await scores.evaluateAll((elements) =>
      elements.map(({ ariaLabel }) => ariaLabel!),
    );

    playedUrls = await playEverySource(app);
    await pressControl("Next: words");
    await app.recordWords();
    await pressControl("Back to Today");
  }, STARTUP_TIMEOUT_MS);

  afterAll(() => app.page.close());

  test("the native reading gets three scores of at least 85", () => {
    const scores = scoreLabels.map((label) => Number(/(\d+) out of 100/.exec(label)![1]));
    expect(scores).toHaveLength(3);
    expect(Math.min(...scores)).toBeGreaterThanOrEqual(85);
  });

  test("the Result plays the native audio, the recording and the own voice", () => {
    expect(playedUrls).toHaveLength(3);
  });

  test("nothing fails along the way", () => {
    expect(app.errors).toEqual([]);
  });

  test("the day is still complete after a reload", async () => {
    await app.page.reload();
    await app.page.getByText("Day 1", { exact: true }).waitFor();
    expect(await app.page.getByText("You're done for today!").isVisible()).toBe(true);
  });
});

test.each([
  { locale: "ko-KR", colorScheme: "dark" },
  { locale: "en-US", colorScheme: "light" },
] as const)(
  "every screen is accessible at 320 points in $locale, $colorScheme",
  async (options) => {
    const viewport = { width: 320, height: 568 };
    const app = await openAppPage(browser, server.url, {
      ...options,
      viewport,
      reducedMotion: "reduce",
    });
    const faults: string[] = [];
    await visitEveryScreen(app, FIRST_PAIR, async (name) => {
      faults.push(...(await listAccessibilityFaults(app.page)).map((fault) => `${name}: ${fault}`));
    });
    await app.page.close();
    expect(faults).toEqual([]);
  },
  STARTUP_TIMEOUT_MS,
);
