import * as Sentry from "@sentry/react-native";
import { Platform } from "react-native";
import type { CrashReporter } from "./crash-reporter";

type SentryConfig = { sentryDsn: string | null; appVersion: string };

export function createExpoCrashReporter({ sentryDsn, appVersion }: SentryConfig): CrashReporter {
  return {
    setEnabled(isEnabled) {
      const client = Sentry.getClient();
      // The client reads this option before each request. Sentry.close() would flush instead.
      if (client) client.getOptions().enabled = isEnabled;
      else if (isEnabled && sentryDsn !== null) initializeSentry(sentryDsn, appVersion);
    },
    reportError(error) {
      Sentry.captureException(error);
    },
  };
}

function initializeSentry(dsn: string, appVersion: string): void {
  Sentry.init({
    dsn,
    release: `sorijjak@${appVersion}`,
    // The native SDKs skip beforeSend, cache reports on disk and add an installation id.
    enableNative: false,
    enableNativeNagger: false,
    enableAutoSessionTracking: false,
    sendClientReports: false,
    // The defaults record console output, requests and device details.
    defaultIntegrations: false,
    integrations: [
      Sentry.reactNativeErrorHandlersIntegration(),
      Sentry.dedupeIntegration(),
      Sentry.createReactNativeRewriteFrames(),
    ],
    beforeSend: selectReportedFields,
  });
}

/** An allowlist. It omits the error message, which can quote a transcript, a name or an id. */
function selectReportedFields(event: Sentry.ErrorEvent): Sentry.ErrorEvent {
  const exceptions = event.exception?.values?.map(({ type, stacktrace, mechanism }) => ({
    type,
    // The stack parser also takes a line of the message for a frame if it begins with "at".
    stacktrace: { frames: stacktrace?.frames?.filter((frame) => frame.colno !== undefined) },
    mechanism,
  }));
  return {
    type: event.type,
    event_id: event.event_id,
    timestamp: event.timestamp,
    level: event.level,
    release: event.release,
    environment: event.environment,
    platform: "javascript",
    contexts: { os: { name: Platform.OS, version: String(Platform.Version) } },
    exception: { values: exceptions },
  };
}
