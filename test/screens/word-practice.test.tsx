import { router } from "expo-router";
import { act, screen } from "expo-router/testing-library";
import type { PairSide } from "@/src/lib/content/types";
import { createRoomNoise, FIRST_PAIR, joinAudio, loadReading } from "@/test/microphone-input";
import { getPlayingPath, recordSpeech } from "@/test/record-speech";
import { advanceTime, pressControl, renderApp, type TestApp } from "@/test/render-app";

const WORDS_URL = "/practice/2027-01-08/words";

function getUtterance(side: PairSide) {
  return { kind: "word", pair: FIRST_PAIR, side, voiceIndex: 0 } as const;
}

async function recordWord(app: TestApp, side: PairSide) {
  await recordSpeech(app, joinAudio(createRoomNoise(0.3), await loadReading(getUtterance(side))));
}

test("stores each word without scores, and leads to Done", async () => {
  const app = await renderApp({ url: WORDS_URL });
  await recordWord(app, "A");
  await pressControl("Next word");
  await recordWord(app, "B");
  await pressControl("Finish");

  expect(app.getPathname()).toMatch(/done$/);
  expect(await app.services.storage.sessions.listSessions("2027-01-08")).toMatchObject([
    { targetWord: FIRST_PAIR.wordA, status: "measured", intonation: null },
    { targetWord: FIRST_PAIR.wordB, status: "measured", intonation: null },
  ]);
});

test("plays the recording back, and then the native word on request", async () => {
  const app = await renderApp({ url: WORDS_URL });
  await recordWord(app, "A");
  expect(screen.getByText("Recording stopped")).toBeVisible();
  expect(getPlayingPath(app)).toMatch(/^recordings\//);
  await pressControl("Native");
  expect(getPlayingPath(app)).toBe(app.services.audioLibrary.peekClip(getUtterance("A"))?.path);
});

test("shows the same no-sound card as Sentence Practice, and does not restart", async () => {
  const app = await renderApp({ url: WORDS_URL });
  await recordSpeech(app, createRoomNoise(1));
  await advanceTime(30_000);
  expect(screen.getByText("No sound was picked up")).toBeVisible();
  expect(app.device.microphone.startCount).toBe(1);
});

test("says why noise was not measured", async () => {
  const app = await renderApp({ url: WORDS_URL });
  await recordSpeech(app, createRoomNoise(2, -30));
  expect(screen.getByText("Too noisy to measure")).toBeVisible();
});

test("a later visit shows nothing of an earlier one's attempts", async () => {
  const app = await renderApp({ url: WORDS_URL });
  await recordSpeech(app, createRoomNoise(2, -30));
  await pressControl("Leave practice");

  await act(() => router.navigate(WORDS_URL));

  expect(await screen.findByRole("button", { name: "My recording" })).toBeDisabled();
  expect(screen.queryByText("Too noisy to measure")).toBeNull();
});
