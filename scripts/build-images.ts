// Renders the icons in assets/ and the store images in fastlane/metadata from the running app.
import { runCommand } from "./lib/command";
import { launchChromium, startDevelopmentApp } from "./lib/development-app";
import { renderIcons } from "./store/render-icons";
import { takeScreenshots } from "./store/take-screenshots";

runCommand(async () => {
  const { url, stopServer } = await startDevelopmentApp();
  try {
    const browser = await launchChromium();
    await renderIcons(browser, url).finally(() => browser.close());
    await takeScreenshots(url);
  } finally {
    stopServer();
  }
});
