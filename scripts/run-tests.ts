import { runInEmulators } from "./lib/emulators";

/** The arguments after `npm test --` go to Jest. */
const jestArguments = process.argv.slice(2).map((argument) => JSON.stringify(argument));

void runInEmulators(`jest ${jestArguments.join(" ")} --selectProjects unit app collector`).then(
  (exitCode) => (process.exitCode = exitCode),
);
