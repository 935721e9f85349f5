import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import Svg, { G, Path } from "react-native-svg";
import { Icon } from "@/src/lib/components/icon";
import { Legend } from "@/src/lib/components/legend";
import { useTheme } from "@/src/lib/contexts/theme-context";
import { PAUSE_MARK_WIDTH, type PauseMark } from "./chart-layout";

const PAUSE_MARK_STYLES = {
  matched: { name: "slash-forward", color: "textMuted" },
  missed: { name: "slash-forward-box", color: "warning" },
  extra: { name: "pause-circle", color: "danger" },
} as const;

const CONTOUR_SOURCES = ["native", "recording"] as const;

/** The native contour is a dotted band and the learner's a solid line: shape tells them apart. */
export function ContourLine(props: {
  source: (typeof CONTOUR_SOURCES)[number];
  path: string;
}): ReactNode {
  const { colors } = useTheme();
  return (
    <G fill="none" stroke={colors[props.source]} strokeLinecap="round" strokeLinejoin="round">
      {props.source === "native" ? (
        <>
          <Path d={props.path} strokeWidth={10} strokeOpacity={0.2} />
          <Path d={props.path} strokeWidth={2} strokeDasharray={[1, 5]} />
        </>
      ) : (
        <Path d={props.path} strokeWidth={2.5} />
      )}
    </G>
  );
}

export function PauseIcon({ mark }: { mark: PauseMark }): ReactNode {
  return <Icon {...PAUSE_MARK_STYLES[mark]} size={PAUSE_MARK_WIDTH} />;
}

/** Lists the two contours, and those of `pauseMarks` that are faults. */
export function ChartLegend({ pauseMarks }: { pauseMarks: (PauseMark | null)[] }): ReactNode {
  const { t } = useTranslation();
  const contourEntries = CONTOUR_SOURCES.map((source) => ({
    label: t(`common.sources.${source}`),
    symbol: (
      <Svg width={24} height={10}>
        <ContourLine source={source} path="M5 5h14" />
      </Svg>
    ),
  }));
  const pauseEntries = (["missed", "extra"] as const)
    .filter((mark) => pauseMarks.includes(mark))
    .map((mark) => ({
      label: t(`result.chart.pauses.${mark}`),
      symbol: <PauseIcon mark={mark} />,
    }));
  return <Legend entries={[...contourEntries, ...pauseEntries]} />;
}
