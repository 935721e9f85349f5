import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { G, Path } from "react-native-svg";
import { useTheme } from "@/src/lib/contexts/theme-context";
import { RADIUS } from "@/src/lib/theme";
import { getAirflowRoute } from "./airflow";
import {
  CONTOURS,
  getLowerJawOutline,
  getTongueOutline,
  getUpperJawOutline,
  HEAD_OUTLINE,
  moveWithJaw,
  PLACE_POSITIONS,
} from "./anatomy";
import type { Articulation, Posture } from "./articulations";
import { createOutlinePath, type Point } from "./curves";
import { LipsFrontView } from "./lips-front-view";
import { Arrow, ConstrictionMark, GlideMark, VoicingMark } from "./mouth-marks";
import { TONGUE_SHAPES } from "./tongue-shapes";

/** A square from the nose to the larynx. The outlines of the head and neck close outside it. */
const VIEW_BOX = "-4 42 262 262";

// The front views of the lips fill the empty corner under the chin.
const LIPS_CENTER: Point = [26, 281];
const END_LIPS_CENTER: Point = [102, 281];
// prettier-ignore
const LIPS_ARROW_ROUTE: Point[] = [[56, 281], [72, 281]];

type Props = { articulation: Articulation; accessibilityLabel: string };

/** A side view of the mouth while it makes a sound. It fills the width of its parent. */
export function MouthDiagram({ articulation, accessibilityLabel }: Props): ReactNode {
  const { manner, posture, endPosture, place, isVoiced } = articulation;
  return (
    <View accessible role="img" accessibilityLabel={accessibilityLabel} style={styles.frame}>
      <Svg width="100%" height="100%" viewBox={VIEW_BOX}>
        {/* Drawn first, so that it never hides a contact. */}
        {!endPosture && (
          <Arrow route={getAirflowRoute(articulation)} isDashed={manner === "lateral"} />
        )}
        <VocalTract posture={posture} isVelumLowered={manner === "nasal"} />
        {place && <ConstrictionMark center={PLACE_POSITIONS[place]} />}
        {endPosture && <Glide start={posture} end={endPosture} />}
        {isVoiced && <VoicingMark center={PLACE_POSITIONS.glottal} />}
        <LipsFrontView posture={posture} center={LIPS_CENTER} />
      </Svg>
    </View>
  );
}

type VocalTractProps = { posture: Posture; isVelumLowered: boolean };

function VocalTract({ posture, isVelumLowered }: VocalTractProps): ReactNode {
  const { colors } = useTheme();
  // The tongue comes first, so that the palate flattens it where they touch.
  return (
    <G stroke={colors.skinOutline} strokeWidth={1.5}>
      <Path
        d={createOutlinePath(getTongueOutline(posture))}
        fill={colors.tongue}
        stroke={colors.tongueOutline}
      />
      <G fill={colors.skin}>
        <Path d={createOutlinePath(getLowerJawOutline(posture))} />
        <Path d={createOutlinePath(getUpperJawOutline(posture, isVelumLowered))} />
        <Path d={createOutlinePath(HEAD_OUTLINE)} />
      </G>
      <G fill={colors.skinOutline} fillOpacity={0.25} stroke="none">
        <Path d={createOutlinePath(CONTOURS.palateBone)} />
        <Path d={createOutlinePath(moveWithJaw(CONTOURS.jawBone, posture))} />
      </G>
      <G fill={colors.teeth}>
        <Path d={createOutlinePath(moveWithJaw(CONTOURS.lowerIncisor, posture))} />
        <Path d={createOutlinePath(CONTOURS.upperIncisor)} />
      </G>
    </G>
  );
}

function Glide({ start, end }: { start: Posture; end: Posture }): ReactNode {
  const [, , , , startCenter] = TONGUE_SHAPES[start.tongue];
  const [, , , , endCenter] = TONGUE_SHAPES[end.tongue];
  const [, ...endSurface] = TONGUE_SHAPES[end.tongue];
  return (
    <G>
      <GlideMark points={endSurface} />
      <Arrow route={[startCenter, endCenter]} color="tongueOutline" />
      <Arrow route={LIPS_ARROW_ROUTE} color="tongueOutline" />
      <LipsFrontView posture={end} center={END_LIPS_CENTER} />
    </G>
  );
}

const styles = StyleSheet.create({
  frame: { width: "100%", aspectRatio: 1, borderRadius: RADIUS.card, overflow: "hidden" },
});
