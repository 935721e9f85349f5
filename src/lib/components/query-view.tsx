import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { SPACING } from "@/src/lib/theme";
import { MascotMessage } from "./mascot-message";
import { Spinner } from "./spinner";

type Props<Data> = { query: UseQueryResult<Data>; children: (data: Data) => ReactNode };

/** Shows the loading and error states of stored data, then its content. */
export function QueryView<Data>({ query, children }: Props<Data>): ReactNode {
  const { t } = useTranslation();
  if (query.isSuccess) return children(query.data);
  if (query.isError) {
    return (
      <MascotMessage
        mood="puzzled"
        title={t("common.loadFailedTitle")}
        message={t("common.loadFailed")}
        action={{ label: t("common.retry"), onPress: () => void query.refetch() }}
      />
    );
  }
  return <Spinner style={styles.spinner} />;
}

const styles = StyleSheet.create({
  spinner: { flexGrow: 1, padding: SPACING.xl },
});
