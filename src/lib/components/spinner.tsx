import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, type ViewProps } from "react-native";
import { useTheme } from "@/src/lib/contexts/theme-context";

export function Spinner({ style }: Pick<ViewProps, "style">): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <ActivityIndicator
      accessibilityLabel={t("common.loading")}
      color={colors.accent}
      style={style}
    />
  );
}
