import { act, screen } from "expo-router/testing-library";
import { createCatalog } from "@/src/lib/content/catalog";
import { i18n } from "@/src/lib/i18n";
import { createServices } from "@/src/lib/services";
import type { Utterance } from "@/src/lib/voice/synth";
import {
  advanceTime,
  pressControl,
  pressControlTwice,
  renderApp,
  type TestApp,
} from "@/test/render-app";
import { createTestDevice, startTestServices } from "@/test/test-device";

const SOUND_ROW_NAME = /^\/.+\/ as in /;

async function renderWithoutModel(url: string) {
  const device = createTestDevice();
  const services = await createServices(device);
  await services.storage.settings.updateSettings({ isSetupCompleted: true, consentAsked: true });
  return renderApp({ url, device, services });
}

function getClipUri({ device, services }: TestApp, utterance: Utterance) {
  return device.files.getUri(services.audioLibrary.peekClip(utterance)!.path);
}

function getExampleUri(app: TestApp, soundId: string) {
  return getClipUri(app, { kind: "example", sound: app.services.catalog.getSound(soundId) });
}

function getPlayedUris({ device }: TestApp) {
  return device.audioOutput.playedSounds.map(({ uri }) => uri);
}

describe("the list", () => {
  test("shows 40 sounds with symbol, example and tip, without the model", async () => {
    const { services } = await renderWithoutModel("/sounds");
    expect(screen.getAllByLabelText(SOUND_ROW_NAME)).toHaveLength(40);
    const { ipa, exampleWord, tip } = services.catalog.getSound("th");
    for (const text of [ipa, exampleWord, tip]) expect(screen.getByText(text)).toBeOnTheScreen();
  });

  test("shows Korean tips in Korean", async () => {
    const { services } = await renderApp({ url: "/sounds" });
    await act(() => i18n.changeLanguage("ko"));
    expect(screen.getByText(services.catalog.getSound("th").tipKo)).toBeOnTheScreen();
  });

  test("filters to the sounds that Korean lacks", async () => {
    await renderApp({ url: "/sounds" });
    await pressControl("Not in Korean", "radio");
    expect(screen.getByText("fish")).toBeOnTheScreen();
    expect(screen.queryByText("moon")).toBeNull();
  });

  test("leads through a sound to a pair that trains it", async () => {
    await renderApp({ url: "/sounds" });
    await pressControl(/as in fish/);
    await pressControl(/^fork \/ pork/);
    expect(screen.getByText("/fɔrk/")).toBeOnTheScreen();
  });

  test("a double tap opens a sound once", async () => {
    const app = await renderApp({ url: "/sounds" });

    await pressControlTwice(/as in fish/);
    await pressControl("Back");

    expect(app.getPathname()).toBe("/sounds");
  });

  test.each(["/sound/unknown", "/compare/999"])("replaces the unknown link %s", async (url) => {
    const app = await renderApp({ url });
    expect(app.getPathname()).toBe("/sounds");
  });
});

describe("an example", () => {
  test("plays on a tap", async () => {
    const app = await renderApp({ url: "/sound/th" });
    await pressControl("Hear “three”");
    expect(getPlayedUris(app)).toEqual([getExampleUri(app, "th")]);
  });

  test("does not play if another was tapped during its generation", async () => {
    const app = await renderApp({ url: "/compare/2" });
    const { synth } = app.device;
    const { synthesizeUtterance } = synth;
    jest.spyOn(synth, "synthesizeUtterance").mockImplementationOnce(async (utterance) => {
      await new Promise((resolve) => setTimeout(resolve, 3000));
      return synthesizeUtterance(utterance);
    });
    await pressControl("Hear “fish”");
    expect(screen.getByLabelText("Hear “fish”")).toBeBusy();
    await pressControl("Hear “pen”");
    await advanceTime(3000);
    expect(getPlayedUris(app)).toEqual([getExampleUri(app, "p")]);
  });

  test("leads to the download when the model is missing", async () => {
    const app = await renderWithoutModel("/sound/th");
    await pressControl("Hear “three”");
    await pressControl("Go to download");
    expect(app.getPathname()).toBe("/setup");
  });

  test("can be retried after its generation fails", async () => {
    jest.spyOn(console, "warn").mockImplementation();
    const app = await renderApp({ url: "/compare/2" });
    jest
      .spyOn(app.device.synth, "synthesizeUtterance")
      .mockRejectedValueOnce(new Error("No memory"));
    await pressControl("Hear “fish”");
    expect(screen.getByRole("alert")).toHaveTextContent(/Couldn't make the audio/);
    await pressControl("Hear “fish”");
    expect(screen.queryByRole("alert")).toBeNull();
    expect(getPlayedUris(app)).toEqual([getExampleUri(app, "f")]);
  });

  test("reports a playback failure", async () => {
    jest.spyOn(console, "warn").mockImplementation();
    const { device } = await renderApp({ url: "/sound/th" });
    device.audioOutput.isFailing = true;
    await pressControl("Hear “three”");
    expect(screen.getByRole("alert")).toHaveTextContent(/Couldn't play the audio/);
  });
});

describe("the comparison", () => {
  test("draws both sounds of the pair", async () => {
    await renderApp({ url: "/compare/1" });
    expect(screen.getByLabelText("Side view of the mouth for /r/")).toBeOnTheScreen();
    expect(screen.getByLabelText("Side view of the mouth for /l/")).toBeOnTheScreen();
  });

  test("plays the second word after the first ends, in the same voice", async () => {
    const app = await renderApp({ url: "/compare/1" });
    const pair = app.services.catalog.getPair(1);
    await pressControl("Hear both");
    expect(getPlayedUris(app)).toHaveLength(1);
    app.device.audioOutput.finishPlayback();
    await advanceTime(1000);
    expect(getPlayedUris(app)).toEqual([
      getClipUri(app, { kind: "word", pair, side: "A", voiceIndex: 0 }),
      getClipUri(app, { kind: "word", pair, side: "B", voiceIndex: 0 }),
    ]);
  });

  test.each([
    ["year", "jɪr", "ear", "ɪr", "y", "“year” has one more sound than “ear”: /j/."],
    ["fish", "fɪʃ", "fishy", "ˈfɪʃi", "iy", "“fishy” has one more sound than “fish”: /i/."],
  ])(
    "explains the extra sound in the pair of %s",
    async (wordA, ipaA, wordB, ipaB, soundId, expectedNote) => {
      const device = createTestDevice();
      const services = await startTestServices(device);
      const basePair = services.catalog.getPair(1);
      const words = {
        A: { ...basePair.words.A, ipa: ipaA },
        B: { ...basePair.words.B, ipa: ipaB },
      };
      const pairs = [{ ...basePair, wordA, wordB, words, soundIds: [soundId] }];
      const catalog = createCatalog({ ...services.catalog, pairs });
      await renderApp({ url: "/compare/1", device, services: { ...services, catalog } });
      expect(screen.getByText(expectedNote)).toBeOnTheScreen();
    },
  );
});
