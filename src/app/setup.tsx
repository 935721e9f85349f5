import type { ReactNode } from "react";
import { DownloadStep } from "@/src/lib/components/setup/download-step";
import { WelcomeStep } from "@/src/lib/components/setup/welcome-step";
import { useSettings } from "@/src/lib/hooks/settings/use-settings";

export default function SetupRoute(): ReactNode {
  return useSettings().isSetupCompleted ? <DownloadStep /> : <WelcomeStep />;
}
