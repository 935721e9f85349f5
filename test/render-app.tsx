import { act, fireEvent, renderRouter, screen, waitFor } from "expo-router/testing-library";
import { ServicesProvider } from "@/src/lib/contexts/services-context";
import { DAILY_TRIAL_COUNT } from "@/src/lib/practice/listening/listening-trials";
import type { Services } from "@/src/lib/services";
import { createTestDevice, startTestServices, type TestDevice } from "./test-device";

export type TestApp = { device: TestDevice; services: Services; getPathname: () => string };

type Options = {
  url?: string;
  device?: TestDevice;
  /** Defaults to services past Setup. Pass `await createServices(device)` for a first launch. */
  services?: Services;
};

/** Renders the real routes, and turns fake timers on. */
export async function renderApp(options: Options = {}): Promise<TestApp> {
  const device = options.device ?? createTestDevice();
  const services = options.services ?? (await startTestServices(device));
  await services.storage.dayPlans.getOrCreateTodayPlan();
  const { getPathname } = await renderRouter("./src/app", {
    initialUrl: options.url,
    wrapper: ({ children }) => <ServicesProvider services={services}>{children}</ServicesProvider>,
  });
  await advanceTime();
  return { device, services, getPathname };
}

/** Runs the timers and promises of the next `durationMs`. */
export async function advanceTime(durationMs = 50): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Waits until the control is enabled, then presses it. */
export async function pressControl(name: string | RegExp, role = "button"): Promise<void> {
  await fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
  await advanceTime();
}

/** A double tap: no timer runs between the two presses. */
export async function pressControlTwice(name: string | RegExp): Promise<void> {
  const control = await screen.findByRole("button", { name, disabled: false });
  await fireEvent.press(control);
  await fireEvent.press(control);
  await advanceTime();
}

export async function waitForPathname(
  app: TestApp,
  expectedPathname: string | RegExp,
): Promise<void> {
  await waitFor(() => expect(app.getPathname()).toMatch(expectedPathname));
}

/** Answers every trial of Listen & Choose with `word`. */
export async function answerAllTrials(word: string): Promise<void> {
  for (let trialIndex = 0; trialIndex < DAILY_TRIAL_COUNT; trialIndex++) {
    await pressControl(word);
    await pressControl("Next");
  }
}
