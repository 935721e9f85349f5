import { useEffect, type ReactNode } from "react";
import { Easing, useAnimatedProps, useSharedValue, withTiming } from "react-native-reanimated";
import Svg, { G, Path } from "react-native-svg";
import { useTheme } from "@/src/lib/contexts/theme-context";
import type { ColorName } from "@/src/lib/theme";
import { AnimatedPath } from "./animated-path";

const FILL_TIMING = { duration: 500, easing: Easing.out(Easing.cubic) };

type Props = { fraction: number; diameter: number; strokeWidth: number; color: ColorName };

/** Fills clockwise from the top, on the UI thread. */
export function ProgressRing({ fraction, diameter, strokeWidth, color }: Props): ReactNode {
  const { colors } = useTheme();
  const radius = (diameter - strokeWidth) / 2;
  const circumference = 2 * Math.PI * radius;
  const halfCircle = `a${radius} ${radius} 0 0 1 0`;
  const circle = `M${diameter / 2} ${strokeWidth / 2}${halfCircle} ${2 * radius}${halfCircle} ${-2 * radius}`;
  const filledFraction = useSharedValue(0);
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - filledFraction.get()),
  }));

  useEffect(
    () => filledFraction.set(withTiming(fraction, FILL_TIMING)),
    [filledFraction, fraction],
  );

  return (
    <Svg width={diameter} height={diameter}>
      <G fill="none" strokeWidth={strokeWidth}>
        <Path d={circle} stroke={colors.surfaceMuted} />
        <AnimatedPath
          d={circle}
          stroke={colors[color]}
          strokeLinecap={fraction > 0 ? "round" : "butt"}
          strokeDasharray={[circumference, circumference]}
          animatedProps={animatedProps}
        />
      </G>
    </Svg>
  );
}
