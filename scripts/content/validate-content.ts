import { throwIfFaults } from "./content-error";
import { findCourseFaults } from "./course-rules";
import { draftPack, type PackDraft } from "./draft-pack";
import { readPack } from "./pack-file";
import { findPackFaults } from "./pack-rules";
import { readSources } from "./sources";

/** Returns the draft of the sources in `directory`, or rejects with a ContentError. */
export async function validateSources(directory: string): Promise<PackDraft> {
  const draft = await draftPack(await readSources(directory));
  throwIfFaults(findCourseFaults(draft));
  return draft;
}

/** Checks the sources and the pack in `directory` without the model. Rejects with a ContentError. */
export async function validateContent(directory: string): Promise<void> {
  const draft = await validateSources(directory);
  throwIfFaults(findPackFaults(await readPack(directory), draft));
}
