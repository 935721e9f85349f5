import type { KeepAwake } from "@/src/lib/device/keep-awake";

export interface FakeKeepAwake extends KeepAwake {
  isEnabled: boolean;
}

export function createFakeKeepAwake(): FakeKeepAwake {
  const keepAwake: FakeKeepAwake = {
    isEnabled: false,
    async setEnabled(isEnabled) {
      keepAwake.isEnabled = isEnabled;
    },
  };
  return keepAwake;
}
