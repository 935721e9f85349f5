import {
  addNetworkStateListener,
  getNetworkStateAsync,
  NetworkStateType,
  type NetworkState,
} from "expo-network";
import type { ConnectionType, Network } from "./network";

export function createExpoNetwork(): Network {
  return {
    getConnectionType: async () => classifyConnection(await getNetworkStateAsync()),
    subscribe(listener) {
      let previousType: ConnectionType | undefined;
      // Android also emits for each change of a network's capabilities.
      const subscription = addNetworkStateListener((state) => {
        const connectionType = classifyConnection(state);
        if (connectionType !== previousType) listener(connectionType);
        previousType = connectionType;
      });
      return () => subscription.remove();
    },
  };
}

function classifyConnection(state: NetworkState): ConnectionType {
  if (state.isConnected === false) return "none";
  return state.type === NetworkStateType.CELLULAR ? "cellular" : "wifi";
}
