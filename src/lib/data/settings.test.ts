import { createFaultInjector } from "@/test/fakes/fault-injector";
import { createTestStorage } from "@/test/test-storage";
import { openStorage } from "./storage";

test("a fresh install has a 100 MB quota and no consent", async () => {
  const { storage } = await createTestStorage();
  expect(storage.settings.store.getState()).toMatchObject({
    quotaMB: 100,
    statsConsent: false,
    consentAsked: false,
    serverRecognitionConsent: "unasked",
  });
});

test.each(["민지", "true", "007", `"'\\ 😀`, null])(
  "settings with displayName=%j survive a relaunch",
  async (displayName) => {
    const device = await createTestStorage();
    const { settings } = device.storage;
    const changes = { displayName, statsConsent: true, reminderTime: { hour: 7, minute: 0 } };
    const expectedSettings = { ...settings.store.getState(), ...changes };
    await settings.updateSettings(changes);
    expect((await openStorage(device)).settings.store.getState()).toEqual(expectedSettings);
  },
);

test("a rotated install id is new and survives a relaunch", async () => {
  const device = await createTestStorage();
  const { store, rotateInstallId } = device.storage.settings;
  const previousId = store.getState().installId;
  await rotateInstallId({});
  expect(store.getState().installId).not.toBe(previousId);
  expect((await openStorage(device)).settings.store.getState()).toEqual(store.getState());
});

test("a failed write leaves the store unchanged", async () => {
  const device = await createTestStorage();
  const { database, scheduleFault } = createFaultInjector(device.database, device.files);
  const { settings } = await openStorage({ ...device, database });
  scheduleFault("disk_full");
  await expect(settings.updateSettings({ statsConsent: true })).rejects.toThrow("disk_full");
  expect(settings.store.getState().statsConsent).toBe(false);
});
