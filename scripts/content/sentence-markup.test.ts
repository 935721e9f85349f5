import { parseSentenceMarkup } from "./sentence-markup";

test("reads stress, breaks, IPA and the final tone", () => {
  expect(parseSentenceMarkup("Do *live{lɪv}*, | OK? ↗")).toEqual({
    words: [
      { text: "Do", isStressed: false, hasBreakAfter: false },
      { text: "live,", ipa: "lɪv", isStressed: true, hasBreakAfter: true },
      { text: "OK?", isStressed: false, hasBreakAfter: false },
    ],
    finalTone: "rise",
  });
});

test.each([
  ["curly quotes", "It’s *thin*, | Joan. ↘"],
  ["no-break spaces", "It's\u00a0*thin*,  |\u00a0Joan. ↘ "],
  ["an emoji arrow", "It's *thin*, | Joan. ↘\ufe0f"],
  ["marks without spaces", "It's *thin*,|Joan.↘"],
  ["punctuation inside the stars", "It's *thin,* | Joan. ↘"],
])("gives the same result with %s", (_, markup) => {
  expect(parseSentenceMarkup(markup)).toEqual(parseSentenceMarkup("It's *thin*, | Joan. ↘"));
});

test.each([
  ["It is *thin*.", "does not end with ↘ or ↗"],
  ["It is *thin. ↘", '"*thin." does not have the form'],
  ["It is live{lɪv. ↘", '"live{lɪv." does not have the form'],
  ["It ↗ is thin. ↘", '"↗" does not have the form'],
  ["It is | | thin. ↘", "phrase 2 of the sentence has no word"],
])("rejects %s", (markup, message) => {
  expect(() => parseSentenceMarkup(markup)).toThrow(message);
});
