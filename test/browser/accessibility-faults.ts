import axe from "axe-core";
import type { Page } from "playwright-core";
import { MIN_TARGET_SIZE } from "@/src/lib/theme";

/** The rules that also apply on a phone. The others concern HTML documents and keyboards. */
const AXE_RULES = [
  "aria-command-name",
  "aria-progressbar-name",
  "aria-toggle-field-name",
  "button-name",
  "color-contrast",
  "label",
  "role-img-alt",
];

const CONTROL_SELECTOR = ["button", "link", "radio", "switch", "tab"]
  .map((role) => `[role=${role}]:not(input):visible`)
  .join(", ");

/** Missing labels, low contrast, small targets, and controls that leave the screen sideways. */
export async function listAccessibilityFaults(page: Page): Promise<string[]> {
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate<axe.AxeResults>(
    `axe.run({ runOnly: ${JSON.stringify(AXE_RULES)} })`,
  );
  const controls = await page.locator(CONTROL_SELECTOR).evaluateAll((elements) =>
    elements.map((element) => {
      const { width, height, right } = element.getBoundingClientRect();
      return { label: element.ariaLabel, size: Math.min(width, height), right };
    }),
  );
  return [
    ...violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`)),
    ...controls
      .filter(({ size }) => Math.round(size) < MIN_TARGET_SIZE)
      .map(({ label, size }) => `"${label}" measures ${size} points`),
    ...controls
      .filter(({ right }) => Math.round(right) > page.viewportSize()!.width)
      .map(({ label }) => `"${label}" leaves the screen`),
  ];
}
