// Usage: npm run -s process:speech -- JOBS.json
import { runCommand } from "./lib/command";
import { readJsonFile } from "./lib/text-file";
import { runJob } from "./speech-jobs/run-job";

runCommand(async () => {
  const jobsPath = process.argv[2];
  if (jobsPath === undefined) throw new Error("Usage: npm run -s process:speech -- JOBS.json");
  // npm starts a script in the project's root, but paths are relative to where the user typed them.
  process.chdir(process.env.INIT_CWD ?? ".");

  const jobs = await readJsonFile(jobsPath);
  if (!Array.isArray(jobs)) throw new Error(`${jobsPath} does not hold an array of jobs`);
  for (const job of jobs) console.log(JSON.stringify(await runJob(job)));
});
