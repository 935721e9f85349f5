// Prints the closing line of .ci/run. Arguments: a directory of Jest reports, the failed step count.
import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import { sumBy } from "es-toolkit/math";

type JestReport = { numPassedTests: number; numFailedTests: number };

const [directory, failedStepCount] = process.argv.slice(2);
const reports = readdirSync(directory).map(
  (name) => JSON.parse(readFileSync(path.join(directory, name), "utf8")) as JestReport,
);
const passedCount = sumBy(reports, (report) => report.numPassedTests);
// A step can fail without a failed test: a linter, or a test file that does not load.
const failedCount = Math.max(
  sumBy(reports, (report) => report.numFailedTests),
  Number(failedStepCount),
);

console.log(`\n${passedCount} passed, ${failedCount} failed`);
