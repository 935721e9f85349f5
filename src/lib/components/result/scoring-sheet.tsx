import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText } from "@/src/lib/components/app-text";
import { Button } from "@/src/lib/components/button";
import { Notice } from "@/src/lib/components/notice";
import { Sheet } from "@/src/lib/components/sheet";
import { SCORE_NAMES } from "@/src/lib/data/records";

export function ScoringSheet(props: { isOpen: boolean; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet title={t("result.scoring.title")} {...props}>
      {SCORE_NAMES.map((name) => (
        <View key={name} accessible>
          <AppText variant="heading" color="accent">
            {t(`common.scores.${name}`)}
          </AppText>
          <AppText>{t(`result.scoring.${name}`)}</AppText>
        </View>
      ))}
      <Notice tone="neutral" message={t("result.scoring.limits")} />
      <Button variant="secondary" label={t("common.close")} onPress={props.onClose} />
    </Sheet>
  );
}
