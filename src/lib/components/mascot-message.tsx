import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import Animated, { BounceIn } from "react-native-reanimated";
import { useScreenSize } from "@/src/lib/hooks/use-screen-size";
import { SPACING } from "@/src/lib/theme";
import { AppText } from "./app-text";
import { Button } from "./button";
import { Mascot, type MascotMood } from "./mascot";

/** Gives 160 points on a typical phone, and leaves room for the text on a short one. */
const MASCOT_WIDTH_PER_SCREEN_HEIGHT = 0.19;

type Props = {
  /** Null leaves the mascot out. */
  mood: MascotMood | null;
  title: string;
  message?: string;
  action?: { label: string; onPress: () => void };
};

/** States where the learner stands and what to do next, in the free space of a screen. */
export function MascotMessage({ mood, title, message, action }: Props): ReactNode {
  const { height } = useWindowDimensions();
  const { isWideScreen } = useScreenSize();

  return (
    <View style={styles.container}>
      {mood && isWideScreen && (
        <Animated.View entering={mood === "cheering" ? BounceIn : undefined} style={styles.mascot}>
          <Mascot mood={mood} width={MASCOT_WIDTH_PER_SCREEN_HEIGHT * height} />
        </Animated.View>
      )}
      <AppText role="heading" variant="title" isCentered>
        {title}
      </AppText>
      {message !== undefined && (
        <AppText color="textMuted" isCentered>
          {message}
        </AppText>
      )}
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.xs,
    padding: SPACING.sm,
  },
  mascot: { marginBottom: SPACING.xs },
  action: { marginTop: SPACING.lg, paddingHorizontal: SPACING.xxl },
});
