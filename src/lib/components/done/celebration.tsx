import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { BounceIn } from "react-native-reanimated";
import { AppText } from "@/src/lib/components/app-text";
import { Mascot, type MascotMood } from "@/src/lib/components/mascot";
import { SPACING } from "@/src/lib/theme";

type Props = { mood: MascotMood; title: string; message: string };

export function Celebration({ mood, title, message }: Props): ReactNode {
  return (
    <View style={styles.container}>
      <Animated.View entering={BounceIn}>
        <Mascot mood={mood} />
      </Animated.View>
      <AppText role="heading" variant="title" isCentered>
        {title}
      </AppText>
      <AppText color="textMuted" isCentered>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.xs,
    paddingVertical: SPACING.md,
  },
});
