import { joinHangulWords } from "./join-hangul-words";

test("joins the syllables of each Korean word and leaves spaces breakable", () => {
  expect(joinHangulWords("오늘 연습")).toBe("오\u2060늘 연\u2060습");
});

test("keeps a particle on the line of its English word", () => {
  expect(joinHangulWords("say thin을")).toBe("say thin\u2060을");
});
