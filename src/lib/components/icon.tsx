import { MaterialDesignIcons } from "@react-native-vector-icons/material-design-icons/static";
import type { ComponentProps, ReactNode } from "react";
import { useTheme } from "@/src/lib/contexts/theme-context";
import type { ColorName } from "@/src/lib/theme";

export type IconName = ComponentProps<typeof MaterialDesignIcons>["name"];

type Props = { name: IconName; size?: number; color?: ColorName };

/** Decorative: the control or text beside it carries the meaning for screen readers. */
export function Icon({ name, size = 24, color = "text" }: Props): ReactNode {
  const { colors } = useTheme();
  return <MaterialDesignIcons name={name} size={size} color={colors[color]} aria-hidden />;
}
