import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, fireEvent, screen } from "expo-router/testing-library";
import { usePreferences } from "@/src/lib/hooks/settings/use-preferences";
import { DARK_THEME } from "@/src/lib/theme";
import { advanceTime, pressControl, renderApp } from "@/test/render-app";
import { createTestDevice } from "@/test/test-device";
import { saveTestSession } from "@/test/test-storage";

beforeEach(() => usePreferences.setState(usePreferences.getInitialState()));

test("a changed name appears in Today's greeting", async () => {
  await renderApp({ url: "/settings" });
  await fireEvent.changeText(screen.getByLabelText("Name (optional)"), " Minji ");
  await pressControl("Back");
  expect(await screen.findByText("Ready for today's pair, Minji?")).toBeVisible();
});

describe("appearance", () => {
  test("the language changes at once", async () => {
    await renderApp({ url: "/settings" });
    await pressControl("한국어", "radio");
    expect(screen.getByRole("heading", { name: "설정" })).toBeVisible();
  });

  test("the theme changes at once", async () => {
    await renderApp({ url: "/settings" });
    await pressControl("Dark", "radio");
    expect(screen.getByText("Theme")).toHaveStyle({ color: DARK_THEME.colors.text });
  });

  test("the choice is stored", async () => {
    await renderApp({ url: "/settings" });
    await pressControl("Dark", "radio");
    expect(JSON.parse((await AsyncStorage.getItem("preferences"))!).state.theme).toBe("dark");
  });
});

describe("daily reminder", () => {
  async function switchReminderOn(device = createTestDevice()) {
    // Reminders are in the local time of the process, whatever its time zone.
    device.clock.getNow = () => new Date(2027, 0, 8, 9);
    const app = await renderApp({ url: "/settings", device });
    await pressControl("Daily reminder", "switch");
    return app;
  }

  test("starts this evening", async () => {
    const { device } = await switchReminderOn();
    expect(device.notifications.schedule[0].date).toEqual(new Date(2027, 0, 8, 20));
  });

  test("skips today once the day is done", async () => {
    const { device, services } = await switchReminderOn();
    await act(() => saveTestSession(services.storage));
    await advanceTime();
    expect(device.notifications.schedule[0].date).toEqual(new Date(2027, 0, 9, 20));
  });

  test("a chosen time that has passed starts tomorrow", async () => {
    const { device } = await switchReminderOn();
    const chosenDate = new Date(2027, 0, 8, 7, 30);
    await fireEvent(screen.getByLabelText("Reminder time"), "valueChange", {}, chosenDate);
    await advanceTime();
    expect(device.notifications.schedule[0].date).toEqual(new Date(2027, 0, 9, 7, 30));
  });

  test("switching it off cancels every notification", async () => {
    const { device } = await switchReminderOn();
    await pressControl("Daily reminder", "switch");
    expect(device.notifications.schedule).toEqual([]);
  });

  test("stays off and links to the system settings when notifications are denied", async () => {
    const device = createTestDevice();
    device.notifications.isPermissionGranted = false;
    await switchReminderOn(device);
    expect(screen.getByRole("switch", { name: "Daily reminder" })).not.toBeChecked();
    expect(screen.getByRole("button", { name: "Open Settings" })).toBeVisible();
  });
});
