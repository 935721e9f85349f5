import { act, screen } from "expo-router/testing-library";
import { fillSampleHistory } from "@/dev/sample-history";
import { BUNDLED_PACK } from "@/src/lib/content/bundled-pack";
import { createCatalog, formatPair } from "@/src/lib/content/catalog";
import { createFakeClock } from "@/test/fakes/fake-clock";
import { advanceTime, answerAllTrials, pressControl, renderApp } from "@/test/render-app";
import { createTestDevice, startTestServices } from "@/test/test-device";
import { saveTestSession } from "@/test/test-storage";

const DONE_URL = "/practice/2027-01-08/done";
const catalog = createCatalog(BUNDLED_PACK);

async function renderCompletedDay(url: string, device = createTestDevice()) {
  const services = await startTestServices(device);
  await saveTestSession(services.storage);
  return renderApp({ url, device, services });
}

describe("Today", () => {
  test("moves to the next pair at midnight after a completed day", async () => {
    const clock = createFakeClock("2027-01-08T23:59:59+09:00");
    await renderCompletedDay("/", { ...createTestDevice(), clock });
    await screen.findByText("You're done for today!");

    clock.advanceHours(1 / 3600);
    await advanceTime(1000);
    expect(await screen.findByText("Day 2")).toBeVisible();
  });

  test("repeats an unfinished pair on return after missed days", async () => {
    const { device } = await renderApp();
    device.clock.advanceDays(3);
    await act(() => device.appLifecycle.setState("background"));
    await act(() => device.appLifecycle.setState("active"));
    await screen.findByText("Monday, January 11");
    expect(screen.getByText("Day 1")).toBeVisible();
  });

  test("continues at the sentence once the trials are answered", async () => {
    const { getPathname } = await renderApp();
    await pressControl("Start");
    await answerAllTrials(catalog.getPairForDay(1).wordA);
    await pressControl("Leave practice");
    await pressControl("Continue");
    expect(getPathname()).toBe("/practice/2027-01-08/sentence");
  });

  test("plans no new day while a practice runs past midnight", async () => {
    const { device, services } = await renderApp();
    await pressControl("Start");
    device.clock.advanceDays(1);
    await advanceTime(60_000);
    await answerAllTrials(catalog.getPairForDay(1).wordA);
    expect(await services.storage.dayPlans.getPlan("2027-01-09")).toBeNull();
  });
});

describe("Done", () => {
  test("previews tomorrow's pair", async () => {
    await renderCompletedDay(DONE_URL);
    await screen.findByText("Day 1 done!");
    expect(screen.getByText(formatPair(catalog.getPairForDay(2)))).toBeVisible();
  });

  test("leads back to the sentence when no reading was measured", async () => {
    const { getPathname } = await renderApp({ url: DONE_URL });
    await pressControl("Read the sentence");
    expect(getPathname()).toBe("/practice/2027-01-08/sentence");
  });

  test("the last day leads to then-and-now playback", async () => {
    const device = createTestDevice();
    await fillSampleHistory({ ...device, catalog }, catalog.pairs.length - 1, new Uint8Array(44));
    await renderCompletedDay(DONE_URL, device);
    await pressControl("Course summary");
    await screen.findByText(`You finished ${catalog.pairs.length} days!`);
    expect(screen.getAllByRole("button", { name: /Then and now/ })).toHaveLength(2);
  });
});
