import "react-native-gesture-handler/jestSetup";
import { configureReanimatedLogger, ReanimatedLogLevel, setUpTests } from "react-native-reanimated";

jest.mock("@react-native-async-storage/async-storage", (): unknown =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);

// expo-router's test library installs this mock, with which the bottom sheet does not render.
jest.mock("react-native-reanimated/mock", (): unknown =>
  jest.requireActual("react-native-reanimated"),
);

// Metro bundles this entry. In the CommonJS build, each worklet captures all of react-native.
jest.mock("@gorhom/bottom-sheet", (): unknown => {
  const manifest = jest.requireActual<Record<string, string>>("@gorhom/bottom-sheet/package.json");
  return jest.requireActual(`@gorhom/bottom-sheet/${manifest["react-native"]}`);
});

// The test renderer has no native views, and the bottom sheet warns when it finds no handle.
Object.defineProperty(jest.requireActual("react-native"), "findNodeHandle", { value: () => 1 });

setUpTests();

// The bottom sheet passes dependency lists that Reanimated warns about on every render.
configureReanimatedLogger({ level: ReanimatedLogLevel.error });
