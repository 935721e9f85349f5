import { MAX_PHONEME_COUNT, tokenizePhonemes } from "./model-vocabulary";

test("gives the ids of Kokoro's tokenizer, between boundary tokens", () => {
  expect(tokenizePhonemes("θˈɪn, ᵻ A.")).toEqual([0, 119, 156, 102, 56, 3, 16, 177, 16, 24, 4, 0]);
});

test.each(["g", "_", "한", "😀"])("names the unknown symbol %s", (symbol) => {
  expect(() => tokenizePhonemes(`ə${symbol}`)).toThrow(`"${symbol}"`);
});

test.each([0, MAX_PHONEME_COUNT + 1])("refuses %i phonemes", (length) => {
  expect(() => tokenizePhonemes("ə".repeat(length))).toThrow(`has ${length} symbols`);
});
