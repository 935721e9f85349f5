const WORD_JOINER = "\u2060";

/** Forbids line breaks inside Korean words, for which React Native has no setting on Android. */
export function joinHangulWords(text: string): string {
  return text.replace(/(\S)(?=[가-힣])/g, `$1${WORD_JOINER}`);
}
