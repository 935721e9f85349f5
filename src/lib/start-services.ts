import { usePreferences } from "./hooks/settings/use-preferences";
import { createServices, type DeviceServices, type Services } from "./services";

/**
 * Returns a function that starts the services once, and again only after a failure. Android mounts
 * the root component anew in the same process when it recreates the activity.
 */
export function createServiceStarter(device: DeviceServices): () => Promise<Services> {
  let startup: Promise<Services> | null = null;

  async function startServices(): Promise<Services> {
    try {
      await usePreferences.persist.rehydrate();
      return await createServices(device);
    } catch (error) {
      startup = null;
      throw error;
    }
  }

  return () => (startup ??= startServices());
}
