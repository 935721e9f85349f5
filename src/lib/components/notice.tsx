import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useTheme } from "@/src/lib/contexts/theme-context";
import { useAnnouncement } from "@/src/lib/hooks/use-announcement";
import { useScreenSize } from "@/src/lib/hooks/use-screen-size";
import { SPACING, TONE_COLORS, type Tone } from "@/src/lib/theme";
import { AppText } from "./app-text";
import { Card } from "./card";
import { Icon, type IconName } from "./icon";

type Props = {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  /** Buttons that resolve the notice. */
  children?: ReactNode;
};

/** An inline message: advice, a warning, a success or a failure. */
export function Notice({
  message,
  title,
  tone = "accent",
  icon = tone === "danger" ? "alert-circle-outline" : "information-outline",
  children,
}: Props): ReactNode {
  const { colors } = useTheme();
  const { isWideScreen } = useScreenSize();
  const { foreground, background } = TONE_COLORS[tone];
  useAnnouncement(tone === "danger" ? message : null);
  return (
    <Card style={{ backgroundColor: colors[background] }}>
      <View accessible role={tone === "danger" ? "alert" : undefined} style={styles.row}>
        {isWideScreen && <Icon name={icon} color={foreground} />}
        <View style={styles.text}>
          {title !== undefined && <AppText variant="heading">{title}</AppText>}
          <AppText>{message}</AppText>
        </View>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: SPACING.md },
  text: { flex: 1, gap: SPACING.xs },
});
