import { router } from "expo-router";
import { act, screen } from "expo-router/testing-library";
import { recordSpeech, SENTENCE_URL } from "@/test/record-speech";
import { advanceTime, pressControl, renderApp } from "@/test/render-app";
import { createTestDevice } from "@/test/test-device";

const PROMPT_TITLE = "Turn on speech recognition?";

test("check 7: with recognition denied, the prompt appears once a day and attempts are unchecked", async () => {
  const device = createTestDevice();
  device.recogniser.support.permission = "denied";
  device.recogniser.transcript = "a transcript that must not be requested";
  const app = await renderApp({ device });

  await act(() => router.navigate(SENTENCE_URL));
  expect(await screen.findByText(PROMPT_TITLE)).toBeOnTheScreen();
  await pressControl("Not now");
  await act(() => router.back());
  expect(app.getPathname()).toBe("/");

  await act(() => router.navigate(SENTENCE_URL));
  await advanceTime(1000);
  expect(screen.queryByText(PROMPT_TITLE)).toBeNull();

  await recordSpeech(app);
  expect(await screen.findByText("Words unchecked")).toBeOnTheScreen();
  expect(await app.services.storage.sessions.listSessions("2027-01-08")).toMatchObject([
    { status: "measured", recognized: "unchecked" },
  ]);
});
