import { formatPair } from "@/src/lib/content/catalog";
import type { Pair } from "@/src/lib/content/types";
import type { AppPage } from "./app-page";

/** Longer than the app's transitions and entering animations. */
const SETTLE_MS = 1_200;

/** Goes from the first launch through a whole day and every other screen, and reports each. */
export async function visitEveryScreen(
  app: AppPage,
  pair: Pair,
  onScreen: (name: string) => Promise<void>,
): Promise<void> {
  const { page, text, pressControl } = app;

  /** `controlName` names a button that appears once the screen is ready. */
  async function reportScreen(name: string, controlName: string = text.common.back): Promise<void> {
    await app.findControl(controlName).waitFor();
    await page.waitForTimeout(SETTLE_MS);
    await onScreen(name);
  }

  async function visitPage(name: string, controlName: string | RegExp): Promise<void> {
    await pressControl(controlName);
    await reportScreen(name);
    await pressControl(text.common.back);
  }

  await reportScreen("setup", text.model.download);
  await app.completeSetup();
  await reportScreen("today", text.today.actions.new);
  await pressControl(text.today.actions.new);
  await reportScreen("listen", pair.wordA);
  await app.answerTrials(pair.wordA);
  await reportScreen("sentence", text.playback.listen);
  await app.recordSpeech();
  await reportScreen("result", text.common.sources.ownVoice);
  await visitPage("compare", new RegExp(text.result.soundLink.replace("{{sounds}}", ".+")));
  await pressControl(text.result.next);
  await reportScreen("words", text.recording.record);
  await app.recordWords();
  await reportScreen("done", text.done.backToToday);
  await pressControl(text.done.backToToday);
  await visitPage("review", new RegExp(`^${text.listening.review.title}`));

  await pressControl(text.common.tabs.history, "tab");
  await visitPage("day", new RegExp(`^${formatPair(pair)}`));
  for (const view of ["days", "calendar", "trends"] as const) {
    await pressControl(text.history.views[view], "radio");
    await reportScreen(view, text.settings.title);
  }

  await pressControl(text.common.tabs.sounds, "tab");
  await reportScreen("sounds", text.settings.title);
  await visitPage("sound", /\/ɪ\//);

  await pressControl(text.settings.title);
  await reportScreen("settings");
  for (const [name, title] of Object.entries(text.settings.pages)) await visitPage(name, title);
}
