import { screen } from "expo-router/testing-library";
import { getWordText } from "@/src/lib/content/catalog";
import { getPlayedSide } from "@/test/played-word";
import { answerAllTrials, pressControl, pressControlTwice, renderApp } from "@/test/render-app";
import { createTestDevice, startTestServices } from "@/test/test-device";
import { saveTestTrial } from "@/test/test-storage";

const LISTEN_URL = "/practice/2027-01-08/listen";

describe("Listen & Choose", () => {
  test("five stored trials lead to Sentence Practice", async () => {
    const { services, getPathname } = await renderApp({ url: LISTEN_URL });
    await answerAllTrials(services.catalog.getPairForDay(1).wordA);
    expect(await services.storage.listening.listTrials("2027-01-08")).toHaveLength(5);
    expect(getPathname()).toBe("/practice/2027-01-08/sentence");
  });

  test("Replay plays the same clip again", async () => {
    const { device } = await renderApp({ url: LISTEN_URL });
    await screen.findByText("Which word did you hear?");
    await pressControl("Replay");
    const [first, second] = device.audioOutput.playedSounds;
    expect(second.uri).toBe(first.uri);
  });

  test("a double tap stores one trial", async () => {
    const { services } = await renderApp({ url: LISTEN_URL });
    await pressControlTwice(services.catalog.getPairForDay(1).wordA);
    expect(await services.storage.listening.listTrials("2027-01-08")).toHaveLength(1);
  });

  test("an answer whose save failed is saved on request", async () => {
    jest.spyOn(console, "warn").mockImplementation();
    const { device, services } = await renderApp({ url: LISTEN_URL });
    await screen.findByText("Which word did you hear?");
    jest.spyOn(device.database, "runStatement").mockRejectedValueOnce(new Error("Disk full"));

    await pressControl(services.catalog.getPairForDay(1).wordA);
    await pressControl("Save again");

    expect(await services.storage.listening.listTrials("2027-01-08")).toHaveLength(1);
  });

  test("Retry recovers from a failed generation", async () => {
    jest.spyOn(console, "warn").mockImplementation(() => {});
    const device = createTestDevice();
    const synthesis = jest.spyOn(device.synth, "synthesizeUtterance");
    synthesis.mockRejectedValue(new Error("Out of memory"));
    await renderApp({ url: LISTEN_URL, device });
    await screen.findByText("Couldn't make the audio");
    synthesis.mockRestore();
    await pressControl("Retry");
    expect(await screen.findByText("Which word did you hear?")).toBeVisible();
  });

  test("a date without a plan leads back to Today", async () => {
    const { getPathname } = await renderApp({ url: "/practice/1999-01-01/listen" });
    await screen.findByText("Day 1");
    expect(getPathname()).toBe("/");
  });
});

describe("listening review", () => {
  async function renderDayAfterMiss() {
    const device = createTestDevice();
    const services = await startTestServices(device);
    await saveTestTrial(services.storage, false);
    device.clock.advanceDays(1);
    return renderApp({ device, services });
  }

  test("a missed pair is due on the next day", async () => {
    await renderDayAfterMiss();
    expect(await screen.findByText("1 missed pair is due.")).toBeVisible();
  });

  test("finishing it keeps the streak without the microphone", async () => {
    const app = await renderDayAfterMiss();
    const pair = app.services.catalog.getPairForDay(1);
    await pressControl(/^Listening review/);
    for (let trialIndex = 0; trialIndex < 5; trialIndex++) {
      await pressControl(getWordText(pair, await getPlayedSide(app, pair)));
      await pressControl("Next");
    }
    await screen.findByText("5 of 5 correct");
    await pressControl("Back to Today");
    expect(await screen.findByText("1-day streak")).toBeVisible();
    expect(app.device.microphone.startCount).toBe(0);
  });

  test("a double tap on the last Next finishes it once", async () => {
    const { services } = await renderDayAfterMiss();
    const saveFinishedReview = jest.spyOn(services.storage.listening, "saveFinishedReview");
    await pressControl(/^Listening review/);

    for (let trialIndex = 0; trialIndex < 5; trialIndex++) {
      await pressControl(services.catalog.getPairForDay(1).wordA);
      await pressControlTwice("Next");
    }

    expect(saveFinishedReview).toHaveBeenCalledTimes(1);
  });

  test("it explains itself before the first trial", async () => {
    await renderApp({ url: "/review" });
    expect(await screen.findByText("Nothing to review yet")).toBeVisible();
  });
});
