import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { useServices } from "@/src/lib/contexts/services-context";
import { normalizeDisplayName } from "@/src/lib/data/settings";
import { useSettings } from "./use-settings";

type WelcomeForm = {
  name: string;
  setName: (name: string) => void;
  hasConsent: boolean;
  setHasConsent: (hasConsent: boolean) => void;
  hasSaveFailed: boolean;
  /** Stores the answers, which completes the first launch, and then calls `onSaved`. */
  submitForm: (onSaved: () => void) => void;
};

export function useWelcomeForm(): WelcomeForm {
  const { storage, statistics } = useServices();
  const [name, setName] = useState("");
  const [hasConsent, setHasConsent] = useState(useSettings().statsConsent);
  const { mutate, isError } = useMutation({
    async mutationFn(onSaved: () => void) {
      await statistics.setConsent(hasConsent);
      await storage.settings.updateSettings({
        displayName: normalizeDisplayName(name),
        isSetupCompleted: true,
      });
      onSaved();
    },
  });
  return { name, setName, hasConsent, setHasConsent, hasSaveFailed: isError, submitForm: mutate };
}
