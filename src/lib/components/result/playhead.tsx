import { useEffect, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import type { TimeSpan } from "@/src/lib/analysis/pcm";
import { useServices } from "@/src/lib/contexts/services-context";
import { useTheme } from "@/src/lib/contexts/theme-context";
import { POSITION_INTERVAL_MS } from "@/src/lib/practice/playback/playback";
import type { ColorName } from "@/src/lib/theme";
import { convertTimeToX, type ChartCell } from "./chart-layout";

const MOVE_TIMING = { duration: POSITION_INTERVAL_MS, easing: Easing.linear };

/** `span` is the time of the cell's word in the audio that is playing. */
type Props = { cell: ChartCell; span: TimeSpan; color: ColorName };

export function Playhead({ cell, span, color }: Props): ReactNode {
  const { colors } = useTheme();
  const { playback } = useServices();
  const x = useSharedValue(cell.x);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ translateX: x.get() }] }));

  useEffect(
    () =>
      playback.store.subscribe(({ positionSeconds }) =>
        x.set(withTiming(convertTimeToX(cell, span, positionSeconds), MOVE_TIMING)),
      ),
    [playback, cell, span, x],
  );

  return (
    <Animated.View style={[styles.playhead, { backgroundColor: colors[color] }, animatedStyle]} />
  );
}

const styles = StyleSheet.create({
  playhead: { position: "absolute", top: 0, bottom: 0, left: -1, width: 2 },
});
