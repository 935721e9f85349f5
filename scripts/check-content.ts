// Usage: npm run check:content
import { CONTENT_DIRECTORY } from "./content/sources";
import { validateContent } from "./content/validate-content";
import { runCommand } from "./lib/command";

runCommand(async () => {
  await validateContent(CONTENT_DIRECTORY);
  console.log("The content is valid, and content/pack.json is up to date.");
});
