import type { ScreenReader } from "@/src/lib/device/screen-reader";

type FakeScreenReader = ScreenReader & { messages: string[] };

export function createFakeScreenReader(): FakeScreenReader {
  const messages: string[] = [];
  return { messages, announceMessage: async (message) => void messages.push(message) };
}
