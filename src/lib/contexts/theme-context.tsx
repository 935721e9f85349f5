import { useLocales } from "expo-localization";
import { StatusBar } from "expo-status-bar";
import { createContext, use, useLayoutEffect, type PropsWithChildren, type ReactNode } from "react";
import { useColorScheme } from "react-native";
import { usePreferences } from "@/src/lib/hooks/settings/use-preferences";
import { i18n } from "@/src/lib/i18n";
import { DARK_THEME, LIGHT_THEME, type Theme } from "@/src/lib/theme";

const ThemeContext = createContext(LIGHT_THEME);

/** Applies the preferred theme and language, each of which defaults to the phone's. */
export function AppearanceProvider({ children }: PropsWithChildren): ReactNode {
  const preferences = usePreferences();
  const systemScheme = useColorScheme();
  const systemLanguage = useLocales()[0].languageCode === "ko" ? "ko" : "en";
  const isDark = (preferences.theme === "system" ? systemScheme : preferences.theme) === "dark";
  const language = preferences.language === "system" ? systemLanguage : preferences.language;

  useLayoutEffect(() => {
    void i18n.changeLanguage(language);
  }, [language]);

  return (
    <ThemeContext value={isDark ? DARK_THEME : LIGHT_THEME}>
      <StatusBar style={isDark ? "light" : "dark"} />
      {children}
    </ThemeContext>
  );
}

export function useTheme(): Theme {
  return use(ThemeContext);
}
