import { createRecorder, type Recorder } from "@/src/lib/practice/recording/recorder";
import { createServices, type Services } from "@/src/lib/services";
import { createFakeAppLifecycle } from "../fakes/fake-app-lifecycle";
import { createFakeAudioOutput } from "../fakes/fake-audio-output";
import { createFakeMicrophone } from "../fakes/fake-microphone";
import { createFaultInjector, type FaultInjector } from "../fakes/fault-injector";
import type { TestDevice } from "../test-device";
import type { ExpectedState } from "./expected-state";

/** Model and recognizer calls take this long, so that the learner acts while they are under way. */
const JOB_DURATION_MS = 400;

/** Recordings are padded to the size of 6 s, so that the quota fills early in the course. */
const PADDED_RECORDING_BYTES = 192_000;

/** One launch of the app. Only the database, the files and the clock outlive it. */
export type AppProcess = Pick<TestDevice, "appLifecycle" | "audioOutput" | "microphone"> & {
  services: Services;
  recorder: Recorder;
  faults: FaultInjector;
};

export async function launchApp(phone: TestDevice, expected: ExpectedState): Promise<AppProcess> {
  const faults = createFaultInjector(phone.database, phone.files);
  const resources = {
    appLifecycle: createFakeAppLifecycle(),
    audioOutput: createFakeAudioOutput(),
    microphone: createFakeMicrophone(),
  };
  const services = await createServices({
    ...phone,
    ...resources,
    files: faults.files,
    openDatabase: async () => faults.database,
    recogniser: { ...phone.recogniser, transcribe: addLatency(phone.recogniser.transcribe) },
    synth: {
      ...phone.synth,
      synthesizeUtterance: addLatency(phone.synth.synthesizeUtterance),
      convertSentence: addLatency(phone.synth.convertSentence),
    },
  });
  const { saveSession } = services.storage.sessions;
  services.storage.sessions.saveSession = async (newSession) => {
    const wavBytes = new Uint8Array(PADDED_RECORDING_BYTES);
    wavBytes.set(newSession.wavBytes ?? []);
    const session = await saveSession({ ...newSession, wavBytes });
    expected.addSession(session);
    return session;
  };
  const recorder = createRecorder({ ...services, ...resources, announceStart: async () => {} });
  return { ...resources, services, recorder, faults };
}

function addLatency<Arguments extends unknown[], Result>(
  runJob: (...jobArguments: Arguments) => Promise<Result>,
): typeof runJob {
  return async (...jobArguments) => {
    await new Promise((resolve) => setTimeout(resolve, JOB_DURATION_MS));
    return runJob(...jobArguments);
  };
}
