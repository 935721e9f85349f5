import { createStore } from "zustand/vanilla";
import type { AppLifecycle, LifecycleState } from "@/src/lib/device/app-lifecycle";

export interface FakeAppLifecycle extends AppLifecycle {
  setState(state: LifecycleState): void;
}

export function createFakeAppLifecycle(): FakeAppLifecycle {
  return createStore<LifecycleState>(() => "active");
}
