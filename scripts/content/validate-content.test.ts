import { cp, mkdtemp, readFile, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { CONTENT_DIRECTORY } from "./sources";
import { validateContent } from "./validate-content";

const FIRST_SENTENCE = /sentence: ".*/;

let directory: string;

beforeEach(async () => {
  directory = await mkdtemp(path.join(tmpdir(), "content-"));
  await cp(CONTENT_DIRECTORY, directory, { recursive: true });
});

afterEach(() => rm(directory, { recursive: true }));

async function editFile(fileName: string, editText: (text: string) => string | Buffer) {
  const filePath = path.join(directory, fileName);
  await writeFile(filePath, editText(await readFile(filePath, "utf8")));
}

test("accepts the content that ships", async () => {
  await expect(validateContent(CONTENT_DIRECTORY)).resolves.toBeUndefined();
});

test("accepts sources saved with a BOM, CRLF, curly apostrophes and decomposed Hangul", async () => {
  await editFile("pairs.yaml", (text) =>
    `\ufeff${text}`.replaceAll("\n", "\r\n").replaceAll("'", "’").normalize("NFD"),
  );
  await expect(validateContent(directory)).resolves.toBeUndefined();
});

test("rejects a source in another encoding", async () => {
  await editFile("pairs.yaml", (text) => Buffer.from(`\ufeff${text}`, "utf16le"));
  await expect(validateContent(directory)).rejects.toThrow("pairs.yaml is not UTF-8 text");
});

test.each([
  ["Turn *right* at the next lights over there. ↘", 'the sentence lacks the word "light"'],
  ["Turn *right* at the light. ↘", "the sentence has 5 words; expected 7 to 16"],
  ["Turn right at the very next light. ↘", "the sentence has no *stressed* word"],
  ["Turn *right* at the very next light. ↗", "the sentence rises but is not a question"],
  ["Turn *right* at the very next light.", "the sentence does not end with ↘ or ↗"],
  ["I read it *right* under the light. ↘", '"read" has two pronunciations'],
])("names the pair and the fault of: %s", async (sentence, cause) => {
  await editFile("pairs.yaml", (text) => text.replace(FIRST_SENTENCE, `sentence: "${sentence}"`));
  await expect(validateContent(directory)).rejects.toThrow(`pair 1 (right/light): ${cause}`);
});

test.each<[string, string | RegExp, string, string | RegExp]>([
  ["pairs.yaml", "[raɪt, laɪt]", "[raɪt, raɪt]", "pair 1 (right/light): its words are homophones"],
  ["pairs.yaml", "[coffee, copy]", "[right, light]", "pair 2 (right/light): repeats pair 1"],
  ["pairs.yaml", "sounds: [r, l]", "sounds: [r, q]", 'sounds.yaml has no sound "q"'],
  [
    "pairs.yaml",
    "contrast: r-l-initial",
    "contrast: f-p",
    'follows another pair of contrast "f-p"',
  ],
  ["pairs.yaml", /kind: idiom/g, "kind: conversation", "idioms or proverbs; expected at least 60"],
  ["pairs.yaml", / \| /g, " ", "0 sentences have a break; expected at least 126"],
  ["pairs.yaml", /\? [↗↘]/g, ". ↘", "0 sentences are questions; expected at least 30"],
  ["pairs.yaml", /sentence: "/g, 'sentence: "Now I say ', '189 sentences begin "now i say"'],
  ["pairs.yaml", /^ {2}translation: .*/m, "", /pairs\.yaml:\d+: translation: /],
  ["pairs.yaml", "[raɪt, laɪt]", "[raɪt, laɪt", /pairs\.yaml:\d+: Flow sequence/],
  [
    "sounds.yaml",
    /^ {2}tip: .*/m,
    `  tip: ${"a".repeat(121)}`,
    /sounds\.yaml:\d+: tip: has more than 120/,
  ],
  ["sounds.yaml", "id: ih", "id: iy", "sound iy: the id is used twice"],
  ["voices.yaml", "right/light:", "other/pair:", 'has no verified voice for "right/light"'],
])("reports %s with %s replaced", async (fileName, original, replacement, message) => {
  await editFile(fileName, (text) => text.replace(original, replacement));
  await expect(validateContent(directory)).rejects.toThrow(message);
});

test.each<[string, string | RegExp, string, string]>([
  ["pairs.yaml", "Turn *right*", "*Turn* right", "entry 1 of sentences is stale in words"],
  ["voices.yaml", "af_sarah", "af_nova", "entry 1 of pairs is stale in voices"],
  ["pack.json", /"modelVersion": "\w+"/, '"modelVersion": "old"', "built with model old"],
  ["pack.json", /"pauses":\[.*?\]/, '"pauses":[]', 'the audio lacks the pause after "light,"'],
  ["pack.json", '"frameCounts":[', '"frameCounts":[1,', "frameCounts of word A"],
  ["pack.json", '"order":1,', "", "pack.json: pairs.0.order"],
])(
  "reports a stale or broken pack: %s with %s replaced",
  async (fileName, original, replacement, message) => {
    await editFile(fileName, (text) => text.replace(original, replacement));
    await expect(validateContent(directory)).rejects.toThrow(message);
  },
);
