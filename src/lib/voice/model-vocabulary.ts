/** Kokoro's voices, in the order of the encoder's voice table. "af" is American female. */
// prettier-ignore
export const VOICE_NAMES = [
  "af_alloy", "af_aoede", "af_bella", "af_heart", "af_jessica", "af_kore",
  "af_nicole", "af_nova", "af_river", "af_sarah", "af_sky", "am_adam",
  "am_echo", "am_eric", "am_fenrir", "am_liam", "am_michael", "am_onyx",
  "am_puck", "am_santa", "bf_alice", "bf_emma", "bf_isabella", "bf_lily",
  "bm_daniel", "bm_fable", "bm_george", "bm_lewis", "ef_dora", "em_alex",
  "em_santa", "ff_siwis", "hf_alpha", "hf_beta", "hm_omega", "hm_psi",
  "if_sara", "im_nicola", "jf_alpha", "jf_gongitsune", "jf_nezumi", "jf_tebukuro",
  "jm_kumo", "pf_dora", "pm_alex", "pm_santa", "zf_xiaobei", "zf_xiaoni",
  "zf_xiaoxiao", "zf_xiaoyi", "zm_yunjian", "zm_yunxi", "zm_yunxia", "zm_yunyang",
] as const;

export type VoiceName = (typeof VOICE_NAMES)[number];

/** The encoder has 512 positions, two of which hold the boundary tokens. */
export const MAX_PHONEME_COUNT = 510;

const BOUNDARY_TOKEN_ID = 0;
const UNUSED_TOKEN_SYMBOL = "_";

/** Kokoro's vocabulary. The index of a symbol is its token id. */
const TOKEN_SYMBOLS = [
  '_;:,.!?__—…"()“” \u0303ʣʥʦʨᵝꭧAI____',
  "_O_Q_ST__W_Yᵊabcdef_hijklmnopq",
  "rstuvwxyzɑɐɒæ__βɔɕç_ɖðʤə_ɚɛɜ__",
  "ɟ_ɡ______ɥ_ɨɪʝ______ɯɰŋɳɲɴø_ɸθ",
  "œ__ɹ_ɾɻ_ʁɽʂʃʈʧ_ʊʋ_ʌɣɤ_χʎ___ʒʔ_",
  "______ˈˌː___ʰ_ʲ____↓_→↗↘___ᵻ",
].join("");

/** Returns one token id for each character of `phonemes`, between two boundary tokens. */
export function tokenizePhonemes(phonemes: string): number[] {
  if (phonemes.length === 0 || phonemes.length > MAX_PHONEME_COUNT) {
    throw new RangeError(
      `phonemes has ${phonemes.length} symbols; expected 1 to ${MAX_PHONEME_COUNT}`,
    );
  }
  return [BOUNDARY_TOKEN_ID, ...Array.from(phonemes, getTokenId), BOUNDARY_TOKEN_ID];
}

function getTokenId(symbol: string): number {
  const tokenId = TOKEN_SYMBOLS.indexOf(symbol);
  if (tokenId === -1 || symbol === UNUSED_TOKEN_SYMBOL) {
    throw new RangeError(`The symbol "${symbol}" is not in the model's vocabulary`);
  }
  return tokenId;
}
