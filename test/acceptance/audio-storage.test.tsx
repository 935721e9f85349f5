import { router } from "expo-router";
import { act, screen } from "expo-router/testing-library";
import { hasRecording } from "@/src/lib/data/records";
import { recordSpeech, SENTENCE_URL } from "@/test/record-speech";
import { advanceTime, pressControl, renderApp, waitForPathname } from "@/test/render-app";
import { renderWithHistory } from "@/test/render-history";
import { expectConsistentStorage } from "@/test/storage-invariants";
import { allocateMegabytes, saveTestSession } from "@/test/test-storage";

test("check 8: at a full 50 MB quota, a new session evicts the oldest that is neither first nor last", async () => {
  const app = await renderApp({ url: SENTENCE_URL });
  const { storage, catalog } = app.services;
  const { wordA, wordB } = catalog.getPairForDay(1);
  await act(() => storage.recordings.setQuota(50));
  const targetWords = [wordA, wordB, null, wordA, wordB, null, wordA, wordB, null, null];
  for (const targetWord of targetWords) {
    await act(() =>
      saveTestSession(storage, {
        targetWord,
        status: "not_measured",
        wavBytes: allocateMegabytes(5),
      }),
    );
  }
  expect(await storage.recordings.getUsage()).toEqual({ usedBytes: 50e6, quotaBytes: 50e6 });

  await recordSpeech(app);
  await waitForPathname(app, /result$/);
  await advanceTime();

  const sessions = await storage.sessions.listSessions("2027-01-08");
  expect(sessions).toHaveLength(targetWords.length + 1);
  expect(sessions.filter((session) => !hasRecording(session))).toEqual([sessions[3]]);
  await expectConsistentStorage(storage, app.device);
});

test("check 9: after Delete all, usage is 0 MB and History has no playable recording", async () => {
  const { device } = await renderWithHistory("/history", 2);
  await pressControl(/Day 2/);
  expect(screen.getByRole("button", { name: "Play Sentence, First" })).toBeVisible();
  await act(() => router.navigate("/settings/audio"));
  expect(await screen.findByText("10 MB of 100 MB used")).toBeVisible();

  await pressControl("Delete all recordings");
  await pressControl("Delete");

  expect(await screen.findByText("0 MB of 100 MB used")).toBeVisible();
  expect(await device.files.listFiles("recordings")).toEqual([]);
  await pressControl("Back");
  expect(await screen.findByText(/There are no recordings to play/)).toBeVisible();
  expect(screen.queryByRole("button", { name: /^Play .*, / })).toBeNull();
  expect(screen.getByText("Best scores")).toBeVisible();
});
