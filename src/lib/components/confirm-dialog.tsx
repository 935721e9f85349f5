import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Modal, ScrollView, StyleSheet, View } from "react-native";
import { useTheme } from "@/src/lib/contexts/theme-context";
import { SPACING } from "@/src/lib/theme";
import { AppText } from "./app-text";
import { Button } from "./button";
import { ButtonRow } from "./button-row";

type Props = {
  isOpen: boolean;
  title: string;
  message: string;
  /** Names the action, such as "Delete". */
  confirmLabel: string;
  isDestructive?: boolean;
  isBusy?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
};

export function ConfirmDialog(props: Props): ReactNode {
  const { t } = useTranslation();
  const theme = useTheme();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      visible={props.isOpen}
      onRequestClose={props.onCancel}
    >
      <View style={[styles.scrim, { backgroundColor: theme.colors.scrim }]}>
        <View onAccessibilityEscape={props.onCancel} style={[theme.styles.card, styles.dialog]}>
          <ScrollView contentContainerStyle={styles.content}>
            <AppText role="heading" variant="title">
              {props.title}
            </AppText>
            <AppText color="textMuted">{props.message}</AppText>
          </ScrollView>
          <ButtonRow>
            <Button
              variant="text"
              label={t("common.cancel")}
              disabled={props.isBusy}
              onPress={props.onCancel}
            />
            <Button
              variant={props.isDestructive ? "danger" : "primary"}
              label={props.confirmLabel}
              isBusy={props.isBusy}
              onPress={props.onConfirm}
            />
          </ButtonRow>
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: SPACING.lg,
    paddingVertical: 2 * SPACING.xxl,
  },
  dialog: { width: "100%", maxWidth: 400, maxHeight: "100%", gap: SPACING.lg, padding: SPACING.xl },
  content: { gap: SPACING.md },
});
