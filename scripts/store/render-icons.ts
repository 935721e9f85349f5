import type { Browser } from "playwright-core";
import { LIGHT_THEME } from "@/src/lib/theme";
import { STARTUP_TIMEOUT_MS } from "../lib/development-app";

const SILHOUETTE = "filter: brightness(0) invert(1)";
const FILLED = `background: ${LIGHT_THEME.colors.accentSoft}`;
const PLAY_IMAGES = "fastlane/metadata/android/en-US/images";

/** An adaptive icon keeps only the circle of its middle 61%. */
const IMAGES = [
  { path: "assets/icon.png", size: 1024, mascotPercent: 90, style: FILLED },
  { path: "assets/adaptive-icon.png", size: 1024, mascotPercent: 56, style: "" },
  { path: "assets/monochrome-icon.png", size: 1024, mascotPercent: 56, style: SILHOUETTE },
  { path: "assets/splash-icon.png", size: 1024, mascotPercent: 94, style: "" },
  { path: "assets/notification-icon.png", size: 96, mascotPercent: 100, style: SILHOUETTE },
  { path: `${PLAY_IMAGES}/icon.png`, size: 512, mascotPercent: 90, style: FILLED },
  {
    path: `${PLAY_IMAGES}/featureGraphic.png`,
    size: 1024,
    height: 500,
    mascotPercent: 56,
    style: FILLED,
  },
];

/** Takes the mascot from the running app, so that the drawing exists once. */
export async function renderIcons(browser: Browser, appUrl: string): Promise<void> {
  const appPage = await browser.newPage();
  await appPage.goto(`${appUrl}/settings/about`, { timeout: STARTUP_TIMEOUT_MS });
  const mascotSvg = await appPage
    .locator("svg:has(ellipse)")
    .evaluate((element) => element.outerHTML);
  await appPage.close();

  for (const { path, size, height = size, mascotPercent, style } of IMAGES) {
    const page = await browser.newPage({ viewport: { width: size, height } });
    await page.setContent(`<style>
      body { margin: 0 }
      div { display: grid; place-items: center; height: 94vh; padding-bottom: 6vh; ${style} }
      svg { width: ${mascotPercent}%; height: auto }
    </style><div>${mascotSvg}</div>`);
    await page.screenshot({ path, omitBackground: true });
    await page.close();
  }
}
