import type { ReactNode } from "react";
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from "react-native";
import { useTheme } from "@/src/lib/contexts/theme-context";
import { MIN_TARGET_SIZE } from "@/src/lib/theme";

type Props = Omit<PressableProps, "style"> & {
  accessibilityLabel: string;
  style?: StyleProp<ViewStyle>;
};

/** The base of every control: a label, a role, a thumb-sized target and press feedback. */
export function Touchable({ style, role = "button", ...pressableProps }: Props): ReactNode {
  const theme = useTheme();
  return (
    <Pressable
      role={role}
      style={({ pressed }) => [
        styles.target,
        pressableProps.disabled && theme.styles.disabled,
        style,
        pressed && theme.styles.pressed,
      ]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: MIN_TARGET_SIZE, minHeight: MIN_TARGET_SIZE },
});
