import { createStore } from "zustand/vanilla";
import type { ConnectionType, Network } from "@/src/lib/device/network";

export interface FakeNetwork extends Network {
  setConnectionType(connectionType: ConnectionType): void;
}

export function createFakeNetwork(): FakeNetwork {
  const store = createStore<ConnectionType>(() => "wifi");
  return {
    getConnectionType: async () => store.getState(),
    subscribe: store.subscribe,
    setConnectionType: store.setState,
  };
}
