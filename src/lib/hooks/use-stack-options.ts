import type { NativeStackNavigationOptions } from "expo-router";
import { useReducedMotion } from "react-native-reanimated";
import { useTheme } from "@/src/lib/contexts/theme-context";

/** Screens draw their own headers, and fade instead of sliding under reduced motion. */
export function useStackOptions(): NativeStackNavigationOptions {
  return {
    headerShown: false,
    contentStyle: useTheme().styles.page,
    animation: useReducedMotion() ? "fade" : "default",
  };
}
