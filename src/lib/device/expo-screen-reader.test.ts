import { AccessibilityInfo } from "react-native";
import { createExpoScreenReader } from "./expo-screen-reader";

jest.mock("react-native", () => ({
  AccessibilityInfo: {
    isScreenReaderEnabled: jest.fn(),
    addEventListener: jest.fn(() => ({ remove: jest.fn() })),
    announceForAccessibilityWithOptions: jest.fn(),
  },
}));

async function startAnnouncement({ isEnabled = true } = {}) {
  jest.mocked(AccessibilityInfo.isScreenReaderEnabled).mockResolvedValue(isEnabled);
  const onResolved = jest.fn();
  void createExpoScreenReader().announceMessage("Speak now").then(onResolved);
  await jest.advanceTimersByTimeAsync(0);
  return onResolved;
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});

test("resolves at once when no screen reader is on", async () => {
  expect(await startAnnouncement({ isEnabled: false })).toHaveBeenCalled();
});

test("resolves when iOS has spoken the message", async () => {
  const onResolved = await startAnnouncement();
  expect(onResolved).not.toHaveBeenCalled();
  const [, listener] = (AccessibilityInfo.addEventListener as jest.Mock).mock.calls[0];
  listener({ announcement: "Speak now", success: true });
  await jest.advanceTimersByTimeAsync(0);
  expect(onResolved).toHaveBeenCalled();
});

test("resolves after a timeout on Android, which reports no end", async () => {
  const onResolved = await startAnnouncement();
  await jest.runAllTimersAsync();
  expect(onResolved).toHaveBeenCalled();
});
