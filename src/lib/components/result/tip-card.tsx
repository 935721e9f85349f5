import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Notice } from "@/src/lib/components/notice";
import type { Sentence } from "@/src/lib/content/types";
import type { WordedTip } from "@/src/lib/practice/recording/feedback";
import { stripPunctuation } from "@/src/lib/practice/sentence-words";

export function TipCard({ tip, sentence }: { tip: WordedTip; sentence: Sentence }): ReactNode {
  const { t } = useTranslation();
  const { code, variant, wordIndex } = tip;
  if (code === "partial_sentence" || code === "different_sentence") {
    return (
      <Notice tone="warning" title={t(`tips.${code}`)} message={t(`tips.read_again.${variant}`)} />
    );
  }
  const key = code === "wrong_final_tone" ? (`final_${sentence.finalTone}` as const) : code;
  const word = wordIndex === null ? "" : stripPunctuation(sentence.words[wordIndex]);
  const isPraise = code === "good_attempt";
  return (
    <Notice
      tone={isPraise ? "success" : "accent"}
      icon={isPraise ? "party-popper" : "lightbulb-on-outline"}
      title={t(`tips.${key}.title`, { word })}
      message={t(`tips.${key}.${variant}`, { word })}
    />
  );
}
