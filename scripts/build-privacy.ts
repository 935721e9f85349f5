import { writeFileSync } from "node:fs";
import { renderPolicyFiles } from "./lib/privacy-policy";

for (const { filePath, markdown } of renderPolicyFiles()) {
  writeFileSync(filePath, markdown);
  console.log(`Wrote ${filePath}`);
}
