import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SPACING } from "@/src/lib/theme";
import { AppText } from "./app-text";
import { Button } from "./button";
import { Mascot, type MascotMood } from "./mascot";

type Props = {
  mood: MascotMood;
  title: string;
  message: string;
  action?: { label: string; onPress: () => void };
};

/** Fills a screen that has nothing to list, and says what to do next. */
export function EmptyState({ mood, title, message, action }: Props): ReactNode {
  return (
    <View style={styles.container}>
      <Mascot mood={mood} />
      <AppText role="heading" variant="title" isCentered>
        {title}
      </AppText>
      <AppText color="textMuted" isCentered>
        {message}
      </AppText>
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.sm,
    padding: SPACING.lg,
  },
  action: { marginTop: SPACING.md, paddingHorizontal: SPACING.xxl },
});
