import { AppState } from "react-native";

/** "inactive" is iOS only: a call, the app switcher or a system dialog covers the app. */
export type LifecycleState = "active" | "inactive" | "background";

export interface AppLifecycle {
  /** Returns the function that removes the listener. */
  subscribe(listener: (state: LifecycleState) => void): () => void;
}

export function createAppLifecycle(): AppLifecycle {
  return {
    subscribe(listener) {
      const subscription = AppState.addEventListener("change", (state) => {
        if (state === "active" || state === "inactive" || state === "background") listener(state);
      });
      return () => subscription.remove();
    },
  };
}
