import { fireEvent, screen } from "expo-router/testing-library";
import { formatPair } from "@/src/lib/content/catalog";
import { createServices } from "@/src/lib/services";
import { getPlayingPath, recordSpeech } from "@/test/record-speech";
import {
  advanceTime,
  answerAllTrials,
  pressControl,
  renderApp,
  waitForPathname,
} from "@/test/render-app";
import { renderWithHistory } from "@/test/render-history";
import { createTestDevice, startTestServices } from "@/test/test-device";
import { saveTestSession } from "@/test/test-storage";

test("an empty History leads to Today", async () => {
  const app = await renderApp({ url: "/history" });
  await pressControl("Go to Today");
  expect(app.getPathname()).toBe("/");
});

test("a day's row has its pair, session count and best values", async () => {
  const { services } = await renderWithHistory("/history", 2);
  const { intonation, rate, phrasing } = (await services.storage.progress.getDaySummary(
    "2027-01-07",
  ))!.bestScores!;
  const pair = formatPair(services.catalog.getPairForDay(2));
  const name = `${pair}, Day 2, Jan 7, 5 attempts, Intonation ${intonation}, Rate ${rate}, Phrasing ${phrasing}`;
  expect(await screen.findByRole("button", { name })).toBeVisible();
});

test("the end of the list loads the days before it", async () => {
  const { progress } = (await renderWithHistory("/history", 35)).services.storage;
  const listSpy = jest.spyOn(progress, "listActiveDays");
  await fireEvent(await screen.findByRole("button", { name: /Day 35/ }), "endReached");
  await advanceTime();
  const secondPage = await listSpy.mock.results[0].value;
  expect(secondPage).toEqual((await progress.listActiveDays(null, 100)).slice(30));
});

test("the calendar goes back to the first month with practice, and opens a day", async () => {
  const app = await renderWithHistory("/history", 10);
  await pressControl("Calendar", "radio");
  await pressControl("Previous month");
  expect(screen.getByText("December 2026")).toBeVisible();
  expect(screen.getByRole("button", { name: "Previous month" })).toBeDisabled();
  await pressControl("Sunday, December 27, Completed");
  expect(app.getPathname()).toBe("/day/2026-12-27");
});

test("the trends state their change and each contrast's accuracy as text", async () => {
  const { catalog } = (await renderWithHistory("/history", 2)).services;
  await pressControl("Trends", "radio");
  expect(screen.getAllByText(/^(Up \d+|Down \d+|No change)$/)).toHaveLength(3);
  expect(
    screen.getByText(catalog.getContrast(catalog.getPairForDay(1).contrastId).label),
  ).toBeVisible();
});

test("the day review switches between the first and last recording", async () => {
  const app = await renderWithHistory("/day/2027-01-07", 1);
  const sessions = await app.services.storage.sessions.listSessions("2027-01-07");
  await pressControl("Play Sentence, First");
  expect(getPlayingPath(app)).toBe(sessions[0].recordingPath);
  await pressControl("Play Sentence, Last");
  expect(getPlayingPath(app)).toBe(sessions[2].recordingPath);
  await pressControl("Stop Sentence, Last");
  expect(getPlayingPath(app)).toBeNull();
});

test("the day review prefers a whole reading to a false start", async () => {
  const device = createTestDevice();
  const services = await startTestServices(device);
  await saveTestSession(services.storage, { status: "not_measured" });
  const reading = await saveTestSession(services.storage);
  const app = await renderApp({ url: "/day/2027-01-08", device, services });
  await pressControl("Play Sentence, My recording");
  expect(getPlayingPath(app)).toBe(reading.recordingPath);
});

test("the day review generates native audio only when asked", async () => {
  const app = await renderWithHistory("/day/2027-01-07", 1);
  const { audioLibrary, catalog } = app.services;
  const utterance = {
    kind: "sentence",
    sentence: catalog.getSentence(catalog.getPairForDay(1).id),
  } as const;
  expect(audioLibrary.peekClip(utterance)).toBeNull();
  await pressControl("Play native audio");
  expect(getPlayingPath(app)).toBe(audioLibrary.peekClip(utterance)!.path);
});

test("practising a day again adds to that day and leaves today open", async () => {
  const app = await renderWithHistory("/day/2027-01-07", 1);
  const { storage, catalog } = app.services;
  await pressControl("Practice again");
  await answerAllTrials(catalog.getPairForDay(1).wordA);
  await recordSpeech(app);
  await waitForPathname(app, "/practice/2027-01-07/result");
  await advanceTime();
  expect(await storage.progress.getDaySummary("2027-01-07")).toMatchObject({ sessionCount: 6 });
  expect(await storage.progress.getDaySummary("2027-01-08")).toMatchObject({ completed: false });
});

test("on a restored phone the day review keeps its scores and waits for the model", async () => {
  const device = createTestDevice();
  await saveTestSession((await startTestServices(device)).storage);
  device.files.contents.clear();
  await renderApp({ url: "/day/2027-01-08", device, services: await createServices(device) });
  expect(await screen.findByText("Best scores")).toBeVisible();
  expect(screen.queryByRole("button", { name: /^Play/ })).toBeNull();
  expect(screen.getByRole("button", { name: "Practice again" })).toBeDisabled();
});

test("a link to an unknown day leads to History", async () => {
  const app = await renderApp({ url: "/day/not-a-date" });
  await pressControl("Open History");
  expect(app.getPathname()).toBe("/history");
});
