import { addNetworkStateListener, type NetworkStateType } from "expo-network";
import { createExpoNetwork } from "./expo-network";

jest.mock("expo-network", () => ({
  addNetworkStateListener: jest.fn(),
  NetworkStateType: { CELLULAR: "CELLULAR" },
}));

test("reports each change of connection type once", () => {
  const listener = jest.fn();
  createExpoNetwork().subscribe(listener);
  const [emitState] = jest.mocked(addNetworkStateListener).mock.calls[0];

  for (const type of ["WIFI", "ETHERNET", "NONE", "CELLULAR", "CELLULAR"]) {
    emitState({ type: type as NetworkStateType, isConnected: type !== "NONE" });
  }

  expect(listener.mock.calls.flat()).toEqual(["wifi", "none", "cellular"]);
});
