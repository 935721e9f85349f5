import { BottomSheetModalProvider } from "@gorhom/bottom-sheet";
import { Stack } from "expo-router";
import type { ReactNode } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { AppearanceProvider, useTheme } from "@/src/lib/contexts/theme-context";
import { useReminderSchedule } from "@/src/lib/hooks/settings/use-reminder-schedule";
import { useScreenTracking } from "@/src/lib/hooks/use-screen-tracking";
import { useStackOptions } from "@/src/lib/hooks/use-stack-options";

export { RouteErrorBoundary as ErrorBoundary } from "@/src/lib/components/failure/route-error-boundary";

export default function RootLayout(): ReactNode {
  useScreenTracking();
  useReminderSchedule();
  return (
    <AppearanceProvider>
      <RootStack />
    </AppearanceProvider>
  );
}

function RootStack(): ReactNode {
  const theme = useTheme();
  const screenOptions = useStackOptions();
  return (
    <GestureHandlerRootView style={theme.styles.page}>
      <BottomSheetModalProvider>
        <Stack screenOptions={screenOptions} />
      </BottomSheetModalProvider>
    </GestureHandlerRootView>
  );
}
