import { Redirect } from "expo-router";
import { Tabs } from "expo-router/js-tabs";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Icon } from "@/src/lib/components/icon";
import { useTheme } from "@/src/lib/contexts/theme-context";
import { useSettings } from "@/src/lib/hooks/settings/use-settings";
import { TYPOGRAPHY } from "@/src/lib/theme";

const TAB_BAR_HEIGHT = 60;

const TABS = [
  { name: "index", labelKey: "today", icon: "microphone" },
  { name: "history", labelKey: "history", icon: "calendar-check" },
  { name: "sounds", labelKey: "sounds", icon: "book-open-variant" },
] as const;

export default function TabLayout(): ReactNode {
  const { t } = useTranslation();
  const { colors, styles } = useTheme();
  const insets = useSafeAreaInsets();
  const { isSetupCompleted } = useSettings();
  if (!isSetupCompleted) return <Redirect href="/setup" />;

  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        sceneStyle: styles.page,
        tabBarActiveTintColor: colors.accent,
        tabBarInactiveTintColor: colors.textMuted,
        // The bar has a fixed height, as the systems' own have.
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: TYPOGRAPHY.caption,
        tabBarStyle: {
          height: TAB_BAR_HEIGHT + insets.bottom,
          backgroundColor: colors.surface,
          borderTopWidth: 0,
        },
      }}
    >
      {TABS.map(({ name, labelKey, icon }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{
            title: t(`common.tabs.${labelKey}`),
            tabBarAccessibilityLabel: t(`common.tabs.${labelKey}`),
            tabBarIcon: ({ focused }) => (
              <Icon name={icon} size={28} color={focused ? "accent" : "textMuted"} />
            ),
          }}
        />
      ))}
    </Tabs>
  );
}
