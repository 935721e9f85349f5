import { useEffect, type ReactNode } from "react";
import { View } from "react-native";
import { Easing, useAnimatedProps, useSharedValue, withTiming } from "react-native-reanimated";
import Svg from "react-native-svg";
import { clamp } from "@/src/lib/analysis/math";
import { AnimatedPath } from "@/src/lib/components/animated-path";
import { useTheme } from "@/src/lib/contexts/theme-context";
import type { Recorder } from "@/src/lib/practice/recording/recorder";
import type { ColorName } from "@/src/lib/theme";

/** One bar covers five levels of 10 ms. */
const LEVELS_PER_BAR = 5;
const BAR_COUNT = 46;
const BAR_SPACING = 6;
const BAR_WIDTH = 3;
const WIDTH = BAR_COUNT * BAR_SPACING;
const HEIGHT = 40;

/** A bar is flat at the no-sound threshold, and at full height for loud speech. */
const FLAT_LEVEL_DBFS = -60;
const FULL_LEVEL_DBFS = -15;

/** The usual interval between buffers, so that the bars scroll without a jump. */
const SCROLL_TIMING = { duration: 100, easing: Easing.linear };

/** Follows the input level on the UI thread, without rendering again. */
export function Waveform({ recorder, color }: { recorder: Recorder; color: ColorName }): ReactNode {
  const { colors } = useTheme();
  const barHeights = useSharedValue<number[]>([]);
  const scrolledBarCount = useSharedValue(0);

  useEffect(
    () =>
      recorder.inputStore.subscribe(({ levelsDbfs }) => {
        const heights = computeBarHeights(levelsDbfs);
        barHeights.set(heights);
        scrolledBarCount.set(heights.length === 0 ? 0 : withTiming(heights.length, SCROLL_TIMING));
      }),
    [recorder, barHeights, scrolledBarCount],
  );

  const animatedProps = useAnimatedProps(() => {
    const heights = barHeights.get();
    const endPosition = scrolledBarCount.get();
    let path = "";
    for (let index = Math.ceil(endPosition) - BAR_COUNT; index < endPosition; index++) {
      const height = heights[index] ?? 0;
      path += `M${WIDTH - (endPosition - index - 0.5) * BAR_SPACING} ${(HEIGHT - height) / 2}v${height}`;
    }
    return { d: path };
  });

  return (
    <View aria-hidden>
      <Svg width={WIDTH} height={HEIGHT}>
        <AnimatedPath
          testID="waveform"
          animatedProps={animatedProps}
          stroke={colors[color]}
          strokeWidth={BAR_WIDTH}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
}

function computeBarHeights(levelsDbfs: number[]): number[] {
  return Array.from({ length: Math.floor(levelsDbfs.length / LEVELS_PER_BAR) }, (_, index) => {
    const levels = levelsDbfs.slice(index * LEVELS_PER_BAR, (index + 1) * LEVELS_PER_BAR);
    const fraction = (Math.max(...levels) - FLAT_LEVEL_DBFS) / (FULL_LEVEL_DBFS - FLAT_LEVEL_DBFS);
    // Squaring keeps room noise low and sets syllables apart.
    return Math.round(clamp(fraction, 0, 1) ** 2 * (HEIGHT - BAR_WIDTH));
  });
}
