import type { Browser, BrowserContextOptions, Locator, Page } from "playwright-core";
import en from "@/locales/en.json";
import ko from "@/locales/ko.json";
import { DAILY_TRIAL_COUNT } from "@/src/lib/practice/listening/listening-trials";
import { STARTUP_TIMEOUT_MS } from "./development-app";

/** Covers generating a sentence on a busy machine. */
const ACTION_TIMEOUT_MS = 120_000;

type Role = "button" | "tab" | "radio";
type Options = BrowserContextOptions & { locale: "en-US" | "ko-KR" };

/** Drives the app in Chromium as a learner does, for browser tests and store screenshots. */
export type AppPage = {
  page: Page;
  text: typeof en;
  /** Uncaught errors, and the failures that the app logged. */
  errors: string[];
  findControl(name: string | RegExp, role?: Role): Locator;
  pressControl(name: string | RegExp, role?: Role): Promise<void>;
  completeSetup(): Promise<void>;
  answerTrials(word: string): Promise<void>;
  /** Records the microphone's WAV file, until the silence after it stops the recording. */
  recordSpeech(): Promise<void>;
  recordWords(): Promise<void>;
};

export async function openAppPage(
  browser: Browser,
  url: string,
  options: Options,
): Promise<AppPage> {
  const page = await browser.newPage(options);
  const text = options.locale === "ko-KR" ? ko : en;
  const errors: string[] = [];
  page.setDefaultTimeout(ACTION_TIMEOUT_MS);
  page.on("pageerror", (error) => errors.push(error.message));
  page.on("console", (message) => {
    if (message.type() === "error" || message.text().includes(" failed"))
      errors.push(message.text());
  });
  await page.goto(url, { timeout: STARTUP_TIMEOUT_MS });

  // An inactive tab stays in the page, inside an inert element.
  const findControl: AppPage["findControl"] = (name, role = "button") =>
    page
      .getByRole(role, { name, exact: true, disabled: false })
      .and(page.locator(":not([inert] *)"))
      .first();
  const pressControl: AppPage["pressControl"] = (name, role) => findControl(name, role).click();

  async function recordSpeech(): Promise<void> {
    await pressControl(text.recording.record);
    await findControl(text.recording.stop).waitFor();
    await findControl(text.recording.stop).waitFor({ state: "hidden" });
  }

  return {
    page,
    text,
    errors,
    findControl,
    pressControl,
    async completeSetup() {
      await pressControl(text.model.download);
      await pressControl(text.setup.continue);
    },
    async answerTrials(word) {
      for (let trialIndex = 0; trialIndex < DAILY_TRIAL_COUNT; trialIndex++) {
        await pressControl(word);
        await pressControl(text.listening.next);
      }
    },
    recordSpeech,
    async recordWords() {
      for (const nextLabel of [text.words.next, text.words.finish]) {
        await recordSpeech();
        await pressControl(nextLabel);
      }
    },
  };
}
