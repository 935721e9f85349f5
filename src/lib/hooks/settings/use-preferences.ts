import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";
import type { Language } from "@/src/lib/i18n";

type Preferences = {
  theme: "system" | "light" | "dark";
  language: "system" | Language;
};

export const usePreferences = create<Preferences>()(
  persist((): Preferences => ({ theme: "system", language: "system" }), {
    name: "preferences",
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
    // Start-up awaits the stored values, so that the first frame has the right theme.
    skipHydration: true,
  }),
);
