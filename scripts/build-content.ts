// Usage: npm run build:content
import { buildPack } from "./content/build-pack";
import { throwIfFaults } from "./content/content-error";
import { writePack } from "./content/pack-file";
import { findPackFaults } from "./content/pack-rules";
import { CONTENT_DIRECTORY } from "./content/sources";
import { validateSources } from "./content/validate-content";
import { writeFakeAudio } from "./content/write-fake-audio";
import { runCommand } from "./lib/command";

runCommand(async () => {
  const draft = await validateSources(CONTENT_DIRECTORY);
  const pack = await buildPack(draft);
  throwIfFaults(findPackFaults(pack, draft));
  await writePack(CONTENT_DIRECTORY, pack);
  await writeFakeAudio(pack);
  console.log(`Built content/pack.json (${pack.pairs.length} pairs) and dev/fake-synth/audio.`);
});
