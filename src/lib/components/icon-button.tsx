import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { useTheme } from "@/src/lib/contexts/theme-context";
import { RADIUS, type ColorName } from "@/src/lib/theme";
import { Icon, type IconName } from "./icon";
import { Touchable } from "./touchable";

type Props = {
  icon: IconName;
  accessibilityLabel: string;
  onPress: () => void;
  color?: ColorName;
  /** Fills the circle. A screen's round primary button has "accent" and a diameter of 76. */
  background?: ColorName;
  diameter?: number;
  disabled?: boolean;
};

export function IconButton({
  icon,
  accessibilityLabel,
  onPress,
  color = "text",
  background,
  diameter = 48,
  disabled,
}: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      disabled={disabled}
      onPress={() => onPress()}
      style={[
        styles.circle,
        { width: diameter, height: diameter },
        background && { backgroundColor: colors[background] },
      ]}
    >
      <Icon name={icon} size={Math.round(diameter * 0.52)} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: "center", justifyContent: "center", borderRadius: RADIUS.round },
});
