import { fillSampleHistory } from "@/dev/sample-history";
import { BUNDLED_PACK } from "@/src/lib/content/bundled-pack";
import { createCatalog } from "@/src/lib/content/catalog";
import { renderApp, type TestApp } from "./render-app";
import { createTestDevice, startTestServices } from "./test-device";
import { allocateMegabytes } from "./test-storage";

/** Renders `url` after `dayCount` completed days, each with five recordings of 1 MB. */
export async function renderWithHistory(url: string, dayCount: number): Promise<TestApp> {
  const device = createTestDevice();
  const catalog = createCatalog(BUNDLED_PACK);
  await fillSampleHistory({ ...device, catalog }, dayCount, allocateMegabytes(1));
  const services = await startTestServices(device);
  // The sample recordings hold no speech from which to build a profile.
  await services.storage.voiceProfile.resetProfile();
  return renderApp({ url, device, services });
}
