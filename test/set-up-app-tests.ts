import "react-native-gesture-handler/jestSetup";
import { configureReanimatedLogger, ReanimatedLogLevel, setUpTests } from "react-native-reanimated";

jest.mock("@react-native-async-storage/async-storage", (): unknown =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);

// expo-router's test library installs this mock, with which the bottom sheet does not render.
jest.mock("react-native-reanimated/mock", (): unknown =>
  jest.requireActual("react-native-reanimated"),
);

setUpTests();

// The bottom sheet passes dependency lists that Reanimated warns about on every render.
configureReanimatedLogger({ level: ReanimatedLogLevel.error });
