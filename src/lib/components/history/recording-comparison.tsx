import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/src/lib/components/app-text";
import { Card } from "@/src/lib/components/card";
import { IconButton } from "@/src/lib/components/icon-button";
import { AUDIO_SOURCE_STYLES } from "@/src/lib/components/playback/audio-sources";
import { PlaybackFailureNotice } from "@/src/lib/components/playback/playback-failure-notice";
import { ScoreBars } from "@/src/lib/components/score-bars";
import type { RecordingPair } from "@/src/lib/data/progress/course-summary";
import { getScores, type RecordedSession } from "@/src/lib/data/records";
import { usePlayback, type PlaybackControls } from "@/src/lib/hooks/audio/use-playback";
import { useLanguage } from "@/src/lib/hooks/use-language";
import { useScreenSize } from "@/src/lib/hooks/use-screen-size";
import { SPACING } from "@/src/lib/theme";

const TIME_FORMAT = { month: "short", day: "numeric", hour: "numeric", minute: "2-digit" } as const;

type Props = {
  recordings: RecordingPair;
  /** What was recorded, for screen readers. */
  subject: string;
};

/** The first and last recording side by side, or one tile when they are the same. */
export function RecordingComparison({ recordings: { first, last }, subject }: Props): ReactNode {
  const { t } = useTranslation();
  const playback = usePlayback([first.recordingPath, last.recordingPath]);
  const isSideBySide = useScreenSize().isWideScreen;
  const isSingle = first.id === last.id;
  const tiles = isSingle
    ? [{ session: first, label: t("common.sources.recording") }]
    : [
        { session: first, label: t("history.comparison.first") },
        { session: last, label: t("history.comparison.last") },
      ];
  return (
    <>
      <View style={isSideBySide ? styles.row : styles.column}>
        {tiles.map((tile) => (
          <View key={tile.session.id} style={isSideBySide && styles.fill}>
            <RecordingTile
              {...tile}
              subject={subject}
              playback={playback}
              isCompact={isSingle && getScores(first) === null}
            />
          </View>
        ))}
      </View>
      {playback.failedPath !== null && <PlaybackFailureNotice />}
    </>
  );
}

type TileProps = {
  session: RecordedSession;
  label: string;
  subject: string;
  playback: PlaybackControls;
  isCompact: boolean;
};

function RecordingTile({ session, label, subject, playback, isCompact }: TileProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { color } = AUDIO_SOURCE_STYLES.recording;
  const action = playback.playingPath === session.recordingPath ? "stop" : "play";
  const scores = getScores(session);
  return (
    <Card style={[styles.tile, isCompact && styles.compactTile]}>
      <View style={isCompact && styles.fill}>
        <AppText variant="heading" isCentered={!isCompact}>
          {label}
        </AppText>
        <AppText variant="caption" color="textMuted" isCentered={!isCompact}>
          {new Date(session.startedAt).toLocaleString(language, TIME_FORMAT)}
        </AppText>
        {session.status === "not_measured" && (
          <AppText variant="label" color="textMuted" isCentered={!isCompact}>
            {t("result.notMeasured")}
          </AppText>
        )}
      </View>
      <IconButton
        icon={action}
        accessibilityLabel={t(`history.comparison.${action}`, { subject, label })}
        onPress={() => playback.togglePlayback(session.recordingPath)}
        color="onAccent"
        background={color}
        diameter={56}
      />
      {scores && <ScoreBars scores={scores} color={color} isStacked />}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: SPACING.sm },
  column: { gap: SPACING.sm },
  fill: { flex: 1 },
  tile: { flexGrow: 1, alignItems: "center", padding: SPACING.md },
  compactTile: { flexDirection: "row", paddingLeft: SPACING.lg },
});
