import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/src/lib/components/app-text";
import { AUDIO_SOURCE_STYLES } from "@/src/lib/components/audio-sources";
import { Card } from "@/src/lib/components/card";
import { IconButton } from "@/src/lib/components/icon-button";
import { PlaybackFailureNotice } from "@/src/lib/components/recording/playback-failure-notice";
import type { RecordingPair } from "@/src/lib/data/course-summary";
import { getScores, type RecordedSession } from "@/src/lib/data/records";
import { useLanguage } from "@/src/lib/hooks/use-language";
import { usePlayback, type PlaybackControls } from "@/src/lib/hooks/use-playback";
import { SPACING } from "@/src/lib/theme";
import { ScoreBars } from "./score-bars";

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
  const tiles =
    first.id === last.id
      ? [{ session: first, label: t("common.sources.recording") }]
      : [
          { session: first, label: t("history.comparison.first") },
          { session: last, label: t("history.comparison.last") },
        ];
  return (
    <>
      <View style={styles.tiles}>
        {tiles.map((tile) => (
          <RecordingTile key={tile.session.id} {...tile} subject={subject} playback={playback} />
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
};

function RecordingTile({ session, label, subject, playback }: TileProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { color } = AUDIO_SOURCE_STYLES.recording;
  const action = playback.playingPath === session.recordingPath ? "stop" : "play";
  const scores = getScores(session);
  return (
    <Card style={styles.tile}>
      <View>
        <AppText variant="heading" isCentered>
          {label}
        </AppText>
        <AppText variant="caption" color="textMuted" isCentered>
          {new Date(session.startedAt).toLocaleString(language, TIME_FORMAT)}
        </AppText>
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
      {session.status === "not_measured" && (
        <AppText variant="label" color="textMuted" isCentered>
          {t("history.comparison.notMeasured")}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  // Tiles wrap onto separate lines when large text makes them too wide.
  tiles: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
  tile: {
    flexGrow: 1,
    minWidth: "48%",
    maxWidth: "100%",
    alignItems: "center",
    padding: SPACING.md,
  },
});
