import { readFileSync } from "node:fs";
import privacyPolicy from "@/content/privacy-policy.json";
import { RETENTION_DAYS } from "@/src/lib/statistics/limits";
import { renderPolicyFiles } from "./privacy-policy";

test("the published policy equals the output of `npm run build:privacy`", () => {
  for (const { filePath, markdown } of renderPolicyFiles()) {
    expect(readFileSync(filePath, "utf8").replaceAll("\r\n", "\n")).toBe(markdown);
  }
});

test("both languages have the same sections and paragraphs", () => {
  const [englishCounts, koreanCounts] = [privacyPolicy.en, privacyPolicy.ko].map(({ sections }) =>
    sections.map(({ paragraphs }) => paragraphs.length),
  );
  expect(koreanCounts).toEqual(englishCounts);
});

test("both languages state the collector's retention period", () => {
  expect(JSON.stringify(privacyPolicy.en)).toContain(`${RETENTION_DAYS} days`);
  expect(JSON.stringify(privacyPolicy.ko)).toContain(`${RETENTION_DAYS}일`);
});
