import type { ReactNode } from "react";
import { View } from "react-native";
import Svg, { Circle, Ellipse, G, Path } from "react-native-svg";
import { useTheme } from "@/src/lib/contexts/theme-context";

export type MascotMood = "singing" | "cheering" | "puzzled" | "sleeping";

const VIEW_BOX = { width: 200, height: 124 };
const FACE_LINE_COLOR = "#2a1744";
const BEAK_COLOR = "#ffb020";
const VIOLET_BIRD_COLORS = { body: "#a855f7", wing: "#7e22ce", belly: "#e4c9ff", edge: "#7e22ce" };
const WHITE_BIRD_COLORS = { body: "#ffffff", wing: "#d9c7f2", belly: "#f6efff", edge: "#b9a2dc" };

const CLOSED_EYE_PATHS = {
  smiling: "M-9 -7q5 -8 10 0M17 -7q5 -8 10 0",
  sleeping: "M-9 -9q5 6 10 0M17 -9q5 6 10 0",
};

/** What floats above the birds: a note, sparks, a question mark or two letters z. */
const SYMBOL_PATHS: Record<MascotMood, string> = {
  singing: "M96 27V9l14 -4v18M96 27a3 3 0 1 1 0 -.1M110 23a3 3 0 1 1 0 -.1",
  cheering: "M100 22V7M86 27l-9 -11M114 27l9 -11",
  puzzled: "M93 12a7 7 0 1 1 10 6q-3 2 -3 5M100 31v.1",
  sleeping: "M88 21h9l-9 10h9M104 6h12l-12 14h12",
};

/** A pair of birds, one for each word of the day. Decorative. */
export function Mascot({ mood, width = 160 }: { mood: MascotMood; width?: number }): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg
        width={width}
        height={(width * VIEW_BOX.height) / VIEW_BOX.width}
        viewBox={`0 0 ${VIEW_BOX.width} ${VIEW_BOX.height}`}
      >
        <G fill="none" strokeLinecap="round" strokeLinejoin="round">
          <G transform="translate(57 76)">
            <Bird colors={VIOLET_BIRD_COLORS} mood={mood} isSinging={mood === "singing"} />
          </G>
          <G transform="translate(143 80) scale(-0.9 0.9)">
            <Bird colors={WHITE_BIRD_COLORS} mood={mood} isSinging={false} />
          </G>
          <Path d={SYMBOL_PATHS[mood]} stroke={colors.accent} strokeWidth={3.5} />
        </G>
      </Svg>
    </View>
  );
}

type BirdProps = { colors: typeof VIOLET_BIRD_COLORS; mood: MascotMood; isSinging: boolean };

function Bird({ colors, mood, isSinging }: BirdProps): ReactNode {
  const isBeakOpen = isSinging || mood === "cheering";
  const wingPath =
    mood === "cheering" ? "M-22 6q-26 -2 -26 -32q24 4 26 32z" : "M-16 4q2 20 -19 18q-3 -20 19 -18z";
  return (
    <>
      <Path d="M-8 34v10h5M10 34v10h5" stroke={BEAK_COLOR} strokeWidth={3.5} />
      <Path d="M-30 22l-24 -2l6 -6l-4 -8l18 2z" fill={colors.wing} />
      <Path d="M0 -35q-2 -7 -8 -8M3 -35q0 -7 4 -10" stroke={colors.edge} strokeWidth={3} />
      <Ellipse rx={38} ry={36} fill={colors.body} stroke={colors.edge} strokeWidth={2} />
      <Ellipse cx={7} cy={21} rx={19} ry={12} fill={colors.belly} />
      <Path d={wingPath} fill={colors.wing} />
      <Ellipse cx={-10} cy={1} rx={5} ry={3} fill="#ffa8c5" />
      <Ellipse cx={28} cy={1} rx={4.5} ry={3} fill="#ffa8c5" />
      {isBeakOpen || mood === "sleeping" ? (
        <Path
          d={CLOSED_EYE_PATHS[isBeakOpen ? "smiling" : "sleeping"]}
          stroke={FACE_LINE_COLOR}
          strokeWidth={3}
        />
      ) : (
        <>
          <Circle cx={-4} cy={-9} r={3.8} fill={FACE_LINE_COLOR} />
          <Circle cx={22} cy={-9} r={3.8} fill={FACE_LINE_COLOR} />
        </>
      )}
      <Path d={isBeakOpen ? "M3 -2l7 -5l7 5l-7 10z" : "M4 -3l6 -3l6 3l-6 6z"} fill={BEAK_COLOR} />
      {isBeakOpen && <Path d="M6 -1h8l-4 5z" fill={FACE_LINE_COLOR} />}
    </>
  );
}
