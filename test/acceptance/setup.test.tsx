import { screen } from "expo-router/testing-library";
import { createServices } from "@/src/lib/services";
import { pressControl, renderApp } from "@/test/render-app";
import { createTestDevice } from "@/test/test-device";

test("check 1: offline, Download shows an error with Retry, and Today shows the banner", async () => {
  jest.spyOn(console, "warn").mockImplementation();
  const device = createTestDevice();
  device.network.setConnectionType("none");
  const app = await renderApp({ device, services: await createServices(device) });

  await pressControl("Download");
  expect(screen.getByRole("alert")).toHaveTextContent(/no internet connection/);
  expect(screen.getByRole("button", { name: "Retry" })).toBeEnabled();

  await pressControl("Later");
  expect(app.getPathname()).toBe("/");
  expect(await screen.findByRole("button", { name: "Start" })).toBeDisabled();

  await pressControl(/Couldn't download the voice model/);
  expect(app.getPathname()).toBe("/setup");
});
