import { fillSampleHistory } from "@/dev/sample-history";
import { BUNDLED_PACK } from "@/src/lib/content/bundled-pack";
import { createCatalog } from "@/src/lib/content/catalog";
import { renderApp, type TestApp } from "./render-app";
import { createTestDevice } from "./test-device";
import { allocateMegabytes } from "./test-storage";

/** Renders `url` after `dayCount` completed days, each with five recordings of 1 MB. */
export async function renderWithHistory(url: string, dayCount: number): Promise<TestApp> {
  const device = createTestDevice();
  const catalog = createCatalog(BUNDLED_PACK);
  await fillSampleHistory({ ...device, catalog }, dayCount, allocateMegabytes(1));
  return renderApp({ url, device });
}
