import { fireEvent, screen } from "expo-router/testing-library";
import { QUOTA_CHOICES_MB, type QuotaMB } from "@/src/lib/data/settings";
import { renderResult } from "@/test/record-speech";
import { advanceTime, pressControl } from "@/test/render-app";
import { renderWithHistory } from "@/test/render-history";
import { createTestDevice, startTestServices } from "@/test/test-device";
import { allocateMegabytes, saveTestSession } from "@/test/test-storage";

const URL = "/settings/audio";

async function pickQuota(quotaMB: QuotaMB) {
  const nativeEvent = { newValue: String(quotaMB), newIndex: QUOTA_CHOICES_MB.indexOf(quotaMB) };
  await fireEvent(await screen.findByLabelText("Storage limit"), "change", { nativeEvent });
  await advanceTime();
}

test("a quota that evicts nothing applies at once", async () => {
  await renderWithHistory(URL, 2);
  await pickQuota(50);
  expect(await screen.findByText("10 MB of 50 MB used")).toBeVisible();
});

test("a lower quota says what will go, and evicts it after confirmation", async () => {
  await renderWithHistory(URL, 12);
  await pickQuota(50);
  expect(
    screen.getByText(/10 older recordings \(10 MB\) will be deleted now, leaving 50 MB/),
  ).toBeVisible();
  await pressControl("Lower and delete");
  expect(await screen.findByText("50 MB of 50 MB used")).toBeVisible();
});

test("cancelling a lower quota restores the picker and deletes nothing", async () => {
  await renderWithHistory(URL, 12);
  await pickQuota(50);
  // The picker turns its wheel back with a native command, which the test renderer lacks.
  jest.spyOn(console, "error").mockImplementationOnce(() => {});
  await pressControl("Cancel");
  expect(screen.getByText("60 MB of 100 MB used")).toBeVisible();
  expect(screen.getByLabelText("Storage limit")).toHaveProp("selectedIndex", 1);
});

test("deleting a day removes only that day", async () => {
  await renderWithHistory(URL, 2);
  await pressControl("Delete recordings from Jan 6");
  expect(screen.getByText(/5 recordings \(5 MB\) will be deleted/)).toBeVisible();
  await pressControl("Delete");
  expect(await screen.findByText("5 MB of 100 MB used")).toBeVisible();
  expect(screen.getByRole("button", { name: /^Delete recordings from/ })).toHaveAccessibleName(
    /Jan 7/,
  );
});

test("a failed deletion says so and can be retried", async () => {
  const { device } = await renderWithHistory(URL, 1);
  await pressControl("Delete all recordings");
  jest.spyOn(console, "warn").mockImplementationOnce(() => {});
  const runScript = jest
    .spyOn(device.database, "runScript")
    .mockRejectedValue(new Error("I/O error"));
  await pressControl("Delete");
  expect(screen.getByText(/nothing was deleted/)).toBeVisible();
  runScript.mockRestore();
  await pressControl("Retry");
  expect(await screen.findByText("0 MB of 100 MB used")).toBeVisible();
});

test("when only protected recordings remain, recording works and the prompt shows once a day", async () => {
  const device = createTestDevice();
  const { storage } = await startTestServices(device);
  await saveTestSession(storage, { status: "not_measured", wavBytes: allocateMegabytes(100) });

  const wasPromptShown = [];
  for (const dayCount of [0, 0, 1]) {
    device.clock.advanceDays(dayCount);
    await renderResult({ device });
    await advanceTime();
    wasPromptShown.push(screen.queryByText("You're over your storage limit") !== null);
    await screen.unmount();
  }
  expect(wasPromptShown).toEqual([true, false, true]);
  expect(await storage.sessions.listSessions("2027-01-08")).toHaveLength(4);
});
