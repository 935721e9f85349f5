import { startEmulators } from "./lib/emulators";

void startEmulators().then((exitCode) => process.exit(exitCode));
