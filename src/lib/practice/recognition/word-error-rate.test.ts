import fc from "fast-check";
import { computeWordErrorRate, isTranscriptMatch } from "./word-error-rate";

test.each([
  ["Think twice, then speak!", "think twice then speak"],
  ["It’s the dog’s ball.", "it's the dogs ball"],
  ["Don't go; I can't stay.", "do not go I cannot stay"],
  ["I will not, and we are not.", "I won't and we aren't"],
  ["He's gone and she's late.", "he has gone and she is late"],
  ["I would if I had known.", "I'd if I'd known"],
  ["Let's say I'm going to go.", "let us say I am gonna go"],
  ["Twenty-one of the three", "21 of the 3"],
  ["The third of a thousand", "the 3rd of 1,000"],
  ["A hundred and five", "105"],
  ["At seven o'clock, not seven thirty or six oh five", "at 7:00 not 7:30 or 6:05"],
  ["Five dollars or a dollar, ten percent off", "$5.00 or $1 10% off"],
  ["Two point five in nineteen ninety-nine", "2.5 in 1999"],
  ["Salt and pepper every day", "salt & pepper everyday"],
  ["A well-known cafe\u0301—OK?", "a well known café okay"],
])("finds no error between %j and %j, in either order", (firstText, secondText) => {
  expect(computeWordErrorRate(firstText, secondText)).toBe(0);
  expect(computeWordErrorRate(secondText, firstText)).toBe(0);
});

test.each([
  ["a substitution", "the sheep is slow", 0.25],
  ["a deletion", "the ship slow", 0.25],
  ["an insertion", "the ship is not slow", 0.25],
  ["a negative contraction", "the ship isn't slow", 0.25],
  ["an empty transcript", "", 1],
  ["a Korean transcript", "배가 느려요", 1],
])("counts %s", (_, transcript, expectedRate) => {
  expect(computeWordErrorRate("The ship is slow.", transcript)).toBe(expectedRate);
});

test("matches up to three errors in ten words", () => {
  const sentence = "b c d e f g h i j k";
  expect(isTranscriptMatch(sentence, "b c d e f g h x x x")).toBe(true);
  expect(isTranscriptMatch(sentence, "b c d e f g x x x x")).toBe(false);
});

test("gives a finite rate for any transcript", () => {
  const transcripts = fc.oneof(fc.string({ unit: "binary" }), fc.bigInt().map(String));
  fc.assert(fc.property(transcripts, (text) => Number.isFinite(computeWordErrorRate("Hi.", text))));
});
