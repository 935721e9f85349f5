import { parseText } from "./plain-text";

function formatBreaks(text: string) {
  return parseText(text)
    .words.map((word) => word.text + (word.hasBreakAfter ? " |" : ""))
    .join(" ");
}

test.each([
  ["Wait, it is thin; look.", "Wait, | it is thin; | look."],
  ["Ask Dr. Kim at 9 a.m. today.", "Ask Dr. Kim at 9 a.m. today."],
  ["It is thin—very thin.", "It is thin— | very thin."],
  ["It is thin , I think .", "It is thin, | I think."],
  ["Well, it is *thin*, | I think.", "Well, it is thin, | I think."],
])("places the breaks of %s", (text, expected) => {
  expect(formatBreaks(text)).toBe(expected);
});

test.each([
  ["It is thin.", "fall"],
  ["Is it thin?", "rise"],
  ["You saw it?", "rise"],
  ["Why is it thin?", "fall"],
  ["Where is Dr. Kim?", "fall"],
  ["When it rains, do you walk?", "rise"],
  ["What a day! Is it over?", "rise"],
  ["CAN YOU SEE IT", "rise"],
  ["WHY ARE YOU HERE", "fall"],
  ["Is it thin? ↘", "fall"],
])("ends %s with a %s", (text, expected) => {
  expect(parseText(text).finalTone).toBe(expected);
});

test("rejects text without a word", () => {
  expect(() => parseText(" ... ")).toThrow("has no word");
});

test("rejects text that cannot fit the model", () => {
  expect(() => parseText("word ".repeat(200))).toThrow("1000 characters; the limit is 600");
});
