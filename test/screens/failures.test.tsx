import { render, screen } from "@testing-library/react-native";
import { Share, Text } from "react-native";
import { AppStartup } from "@/src/lib/components/app-startup";
import { createServiceStarter } from "@/src/lib/start-services";
import { pressControl, renderApp } from "@/test/render-app";
import { createTestDevice, startTestServices } from "@/test/test-device";

jest.mock("react-native-safe-area-context", () => ({
  ...jest.requireActual("react-native-safe-area-context/jest/mock").default,
}));

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(console, "warn").mockImplementation(() => {});
  jest.spyOn(console, "error").mockImplementation(() => {});
});

describe("a crashed route", () => {
  async function renderCrash() {
    const device = createTestDevice();
    const services = await startTestServices(device);
    const lookup = jest.spyOn(services.catalog, "getContrast").mockImplementation(() => {
      throw new Error("Simulated render failure");
    });
    await renderApp({ device, services });
    await screen.findByText("Something went wrong");
    return lookup;
  }

  test("shares a log that names the error", async () => {
    const share = jest
      .spyOn(Share, "share")
      .mockResolvedValue({ action: "sharedAction", activityType: undefined });
    await renderCrash();
    await pressControl("Share the log");
    expect(share).toHaveBeenCalledWith({
      message: expect.stringContaining("Simulated render failure"),
    });
  });

  test("renders again on Retry", async () => {
    (await renderCrash()).mockRestore();
    await pressControl("Retry");
    expect(await screen.findByText("Day 1")).toBeVisible();
  });
});

describe("start-up", () => {
  const renderStartup = (device = createTestDevice()) =>
    render(
      <AppStartup startServices={createServiceStarter(device)}>
        <Text>Started</Text>
      </AppStartup>,
    );

  test("Retry recovers from a database that did not open", async () => {
    const device = createTestDevice();
    jest.spyOn(device, "openDatabase").mockRejectedValueOnce(new Error("Disk full"));
    await renderStartup(device);
    await pressControl("Retry");
    expect(await screen.findByText("Started")).toBeVisible();
  });

  test("a database from a newer release asks for an update", async () => {
    const device = createTestDevice();
    await device.database.runScript("PRAGMA user_version = 999");
    await renderStartup(device);
    expect(await screen.findByText(/Update the app/)).toBeVisible();
  });
});
