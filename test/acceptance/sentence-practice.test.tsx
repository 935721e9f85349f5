import { screen, waitFor } from "expo-router/testing-library";
import { Path } from "react-native-svg";
import { createRoomNoise, FIRST_SENTENCE, joinAudio, loadReading } from "@/test/microphone-input";
import {
  feedMicrophone,
  getPlayingPath,
  renderResult,
  SENTENCE_URL,
  startRecording,
} from "@/test/record-speech";
import { advanceTime, pressControl, renderApp } from "@/test/render-app";
import { createTestDevice } from "@/test/test-device";

const NATIVE_SENTENCE = { kind: "sentence", sentence: FIRST_SENTENCE } as const;

// Path keeps its animated props from its host element, so no query can read them.
const renderPath: jest.SpyInstance = jest.spyOn(Path.prototype, "render");

function getTallestBarHeight() {
  const waveform = renderPath.mock.contexts.findLast((path) => path.props.testID === "waveform");
  const path: string = waveform.props.jestAnimatedProps.value.d;
  return Math.max(...[...path.matchAll(/v(\d+)/g)].map(([, height]) => Number(height)));
}

test("check 4: a covered microphone gives a flat waveform, the no-sound card and no restart", async () => {
  const app = await renderApp({ url: SENTENCE_URL });
  await startRecording(app);
  await feedMicrophone(app, createRoomNoise(3));
  expect(getTallestBarHeight()).toBe(0);

  await feedMicrophone(app, createRoomNoise(2));
  expect(screen.getByText("No sound was picked up")).toBeVisible();
  expect(screen.getByText("Recording stopped")).toBeVisible();

  await advanceTime(30_000);
  expect(app.device.microphone.startCount).toBe(1);
  expect(app.device.microphone.getOpenStreamCount()).toBe(0);
});

test("check 4: speech, by contrast, moves the waveform", async () => {
  const app = await renderApp({ url: SENTENCE_URL });
  await startRecording(app);
  await feedMicrophone(app, await loadReading());
  expect(getTallestBarHeight()).toBeGreaterThan(20);
});

test("check 5: a whispered clip of 0.5 s is not measured and shows no number", async () => {
  const whisper = createRoomNoise(0.5, -48);
  const app = await renderResult({ audio: joinAudio(createRoomNoise(0.3), whisper) });

  expect(screen.getAllByText("Not measured")).toHaveLength(3);
  expect(screen.queryAllByText(/\d/)).toEqual([]);
  expect(await app.services.storage.sessions.listSessions("2027-01-08")).toMatchObject([
    { status: "not_measured", intonation: null, rate: null, phrasing: null },
  ]);
});

test("check 6: a clear reading gets three scores and a match mark", async () => {
  const device = createTestDevice();
  device.recogniser.transcript = FIRST_SENTENCE.text;
  await renderResult({ device });

  for (const name of ["Intonation", "Rate", "Phrasing"]) {
    expect(screen.getByLabelText(new RegExp(`^${name}, (9\\d|100) out of 100$`))).toBeVisible();
  }
  expect(await screen.findByText("The words match")).toBeVisible();
});

test("check 6: the toggle plays the native audio, the recording and the own voice", async () => {
  const app = await renderResult();
  await screen.findByRole("button", { name: "In my voice", disabled: false });
  const [session] = await app.services.storage.sessions.listSessions("2027-01-08");
  const expectedPaths = {
    Native: app.services.audioLibrary.peekClip(NATIVE_SENTENCE)?.path,
    "My recording": session.recordingPath,
    "In my voice": session.echoPath,
  };
  expect(new Set(Object.values(expectedPaths).filter(Boolean)).size).toBe(3);

  for (const [name, expectedPath] of Object.entries(expectedPaths)) {
    await pressControl(name);
    expect(getPlayingPath(app)).toBe(expectedPath);
  }
});

test("check 10: a completed sentence plays without generation after a relaunch", async () => {
  const { device, services } = await renderResult();
  expect((await services.storage.dayPlans.getOrCreateTodayPlan()).completed).toBe(true);
  const expectedPath = services.audioLibrary.peekClip(NATIVE_SENTENCE)?.path;
  await screen.unmount();

  // Generation never ends from here on, so a spinner would stay on the screen.
  device.synth.synthesizeUtterance = () => new Promise(() => {});
  const app = await renderApp({ url: SENTENCE_URL, device });

  await waitFor(() => expect(getPlayingPath(app)).toBe(expectedPath));
  expect(screen.queryByLabelText("Loading")).toBeNull();
});
