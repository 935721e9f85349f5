import { parseText } from "./plain-text";
import { pronounceSentence } from "./pronounce-sentence";

async function getPhonemes(text: string) {
  const { words } = await pronounceSentence(parseText(text));
  return words.map((word) => word.phonemes).join(" ");
}

test("reduces a function word by the sound that follows it", async () => {
  expect(await getPhonemes("to the end of the day")).toBe("tə ði ˈɛnd ʌv ðə dˈA");
});

test("keeps the full form of a function word that is stressed or ends a phrase", async () => {
  expect(await getPhonemes("I *can*, | if I want to. ↘")).toBe("ˌI kˈæn ɪf ˌI wˈɑnt tˈu");
});

test("reads upper-case text like lower-case text", async () => {
  expect(await getPhonemes("IT'S A SIN")).toBe(await getPhonemes("It’s a sin."));
});

test("prefers an author's IPA to the dictionary", async () => {
  expect(await getPhonemes("live{laɪv} music")).toBe("lˈIv mjˈuzɪk");
});

test("takes the words of the pair from their IPA", async () => {
  const { words } = await pronounceSentence(parseText("Vase, please."), new Map([["vase", "vɑz"]]));
  expect(words).toMatchObject([{ phonemes: "vˈɑz", isPairWord: true }, { isPairWord: false }]);
});

test("counts the syllables of a number as it is spoken", async () => {
  const { words } = await pronounceSentence(parseText("27"));
  expect(words).toMatchObject([{ text: "27", syllableCount: 4 }]);
});

test("pronounces a word that the dictionary lacks", async () => {
  expect(await getPhonemes("blorping")).toBe("blˈɔɹpɪŋ");
});

test("rejects a word in another script", async () => {
  await expect(getPhonemes("Say 안녕.")).rejects.toThrow('"안녕." is not an English word');
});
