import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet } from "react-native";
import { useTheme } from "@/src/lib/contexts/theme-context";
import { SPACING } from "@/src/lib/theme";
import { EmptyState } from "./empty-state";

type Props<Data> = { query: UseQueryResult<Data>; children: (data: Data) => ReactNode };

/** Shows the loading and error states of stored data, then its content. */
export function QueryView<Data>({ query, children }: Props<Data>): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  if (query.isSuccess) return children(query.data);
  if (query.isError) {
    return (
      <EmptyState
        mood="puzzled"
        title={t("common.loadFailedTitle")}
        message={t("common.loadFailed")}
        action={{ label: t("common.retry"), onPress: () => void query.refetch() }}
      />
    );
  }
  return (
    <ActivityIndicator
      accessibilityLabel={t("common.loading")}
      color={colors.accent}
      style={styles.spinner}
    />
  );
}

const styles = StyleSheet.create({
  spinner: { flexGrow: 1, padding: SPACING.xl },
});
