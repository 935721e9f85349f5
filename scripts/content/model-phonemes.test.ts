import { convertArpabet, convertIpa } from "./model-phonemes";

describe("convertIpa", () => {
  test.each([
    ["θɪn", "θˈɪn"],
    ["raɪt", "ɹˈIt"],
    ["kəˈrɛkt", "kəɹˈɛkt"],
    ["ˈtʃizi", "ʧˈizi"],
    ["wɝk", "wˈɜɹk"],
    ["ˈbɛtɚ", "bˈɛTəɹ"],
    ["faɪr", "fˈIəɹ"],
    ["ˌaʊtˈsaɪd", "ˌWtsˈId"],
  ])("converts %s to %s", (ipa, expected) => {
    expect(convertIpa(ipa)).toBe(expected);
  });

  test("names a symbol that English lacks", () => {
    expect(() => convertIpa("bɯd")).toThrow('has "ɯ"');
  });

  test("rejects a word without a vowel", () => {
    expect(() => convertIpa("pst")).toThrow("has no vowel");
  });
});

test.each([
  ["W AO1 T ER0", "wˈɔTəɹ"],
  ["B AH1 T AH0 N", "bˈʌtᵊn"],
  ["L IH1 T AH0 L", "lˈɪTᵊl"],
  ["AH0 T AE1 K", "ətˈæk"],
  ["P EH1 R IH0 S # place, FRENCH", "pˈɛɹɪs"],
])("convertArpabet converts %s to %s", (entry, expected) => {
  expect(convertArpabet(entry)).toBe(expected);
});
