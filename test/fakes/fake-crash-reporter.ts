import type { CrashReporter } from "@/src/lib/device/crash-reporter";

interface FakeCrashReporter extends CrashReporter {
  isEnabled: boolean;
  readonly reportedErrors: unknown[];
}

export function createFakeCrashReporter(): FakeCrashReporter {
  const reporter: FakeCrashReporter = {
    isEnabled: false,
    reportedErrors: [],
    setEnabled(isEnabled) {
      reporter.isEnabled = isEnabled;
    },
    reportError(error) {
      if (reporter.isEnabled) reporter.reportedErrors.push(error);
    },
  };
  return reporter;
}
