import { spellOutText } from "./spell-out";

test.each([
  ["IT’S", "it's"],
  ["“Cafe\u0301,”", "cafe"],
  ["well-known", "well known"],
  ["42", "forty two"],
  ["1,250", "one thousand two hundred fifty"],
  ["3.14", "three point one four"],
  ["21st", "twenty first"],
  ["1984", "nineteen eighty four"],
  ["2005", "two thousand five"],
  ["7:05", "seven oh five"],
  ["9:00", "nine o'clock"],
  ["$1", "one dollar"],
  ["$12.50", "twelve dollars fifty"],
  ["50%", "fifty percent"],
  ["007", "zero zero seven"],
  ["Dr.", "doctor"],
  ["a.m.", "a. m."],
])("reads %s as %s", (text, expected) => {
  expect(spellOutText(text).join(" ")).toBe(expected);
});
