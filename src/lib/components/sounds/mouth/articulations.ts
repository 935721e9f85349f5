import type { TongueShape } from "./tongue-shapes";

export type LipShape = "neutral" | "spread" | "flared" | "rounded" | "closed" | "labiodental";

/** `jawOpening` runs from 0, with the teeth together, to 1, as wide as speech gets. */
export type Posture = { tongue: TongueShape; lips: LipShape; jawOpening: number };

export type Place =
  "bilabial" | "labiodental" | "dental" | "alveolar" | "postalveolar" | "velar" | "glottal";

type Manner = "vowel" | "approximant" | "lateral" | "fricative" | "affricate" | "stop" | "nasal";

export type Articulation = {
  manner: Manner;
  isVoiced: boolean;
  posture: Posture;
  /** Where a diphthong ends. */
  endPosture?: Posture;
  /** The place of articulation, for a sound with contact or friction. */
  place?: Place;
};

const VOWEL_POSTURES = {
  i: { tongue: "closeFront", lips: "spread", jawOpening: 0.22 },
  ɪ: { tongue: "nearCloseFront", lips: "neutral", jawOpening: 0.38 },
  e: { tongue: "closeMidFront", lips: "spread", jawOpening: 0.48 },
  ɛ: { tongue: "openMidFront", lips: "neutral", jawOpening: 0.62 },
  æ: { tongue: "nearOpenFront", lips: "spread", jawOpening: 0.9 },
  a: { tongue: "openCentral", lips: "neutral", jawOpening: 0.95 },
  ɑ: { tongue: "openBack", lips: "neutral", jawOpening: 1 },
  ɔ: { tongue: "openMidBack", lips: "flared", jawOpening: 0.82 },
  o: { tongue: "closeMidBack", lips: "rounded", jawOpening: 0.56 },
  ʊ: { tongue: "nearCloseBack", lips: "flared", jawOpening: 0.42 },
  u: { tongue: "closeBack", lips: "rounded", jawOpening: 0.32 },
  ʌ: { tongue: "openMidCentral", lips: "neutral", jawOpening: 0.65 },
  ə: { tongue: "neutral", lips: "neutral", jawOpening: 0.42 },
  ɝ: { tongue: "bunched", lips: "flared", jawOpening: 0.36 },
} as const satisfies Record<string, Posture>;

type VowelQuality = keyof typeof VOWEL_POSTURES;
type Constriction = Pick<Articulation, "place" | "posture">;

// prettier-ignore
const CONSTRICTIONS = {
  bilabial:            { place: "bilabial",     posture: { tongue: "neutral",             lips: "closed",      jawOpening: 0.2 } },
  labiodental:         { place: "labiodental",  posture: { tongue: "neutral",             lips: "labiodental", jawOpening: 0.3 } },
  dental:              { place: "dental",       posture: { tongue: "interdental",         lips: "neutral",     jawOpening: 0.76 } },
  alveolarClosure:     { place: "alveolar",     posture: { tongue: "alveolarClosure",     lips: "neutral",     jawOpening: 0.3 } },
  alveolarGroove:      { place: "alveolar",     posture: { tongue: "alveolarGroove",      lips: "spread",      jawOpening: 0.18 } },
  alveolarLateral:     { place: "alveolar",     posture: { tongue: "alveolarLateral",     lips: "neutral",     jawOpening: 0.48 } },
  postalveolarClosure: { place: "postalveolar", posture: { tongue: "postalveolarClosure", lips: "flared",      jawOpening: 0.26 } },
  postalveolarGroove:  { place: "postalveolar", posture: { tongue: "postalveolarGroove",  lips: "flared",      jawOpening: 0.26 } },
  velarClosure:        { place: "velar",        posture: { tongue: "velarClosure",        lips: "neutral",     jawOpening: 0.42 } },
  glottal:             { place: "glottal",      posture: { tongue: "neutral",             lips: "neutral",     jawOpening: 0.5 } },
  retroflex:           {                        posture: { tongue: "retroflex",           lips: "flared",      jawOpening: 0.36 } },
  palatal:             {                        posture: { tongue: "palatal",             lips: "spread",      jawOpening: 0.2 } },
  labiovelar:          {                        posture: { tongue: "velarApproximant",    lips: "rounded",     jawOpening: 0.26 } },
} as const satisfies Record<string, Constriction>;

function defineVowel(quality: VowelQuality, endQuality?: VowelQuality): Articulation {
  return {
    manner: "vowel",
    isVoiced: true,
    posture: VOWEL_POSTURES[quality],
    endPosture: endQuality && VOWEL_POSTURES[endQuality],
  };
}

function defineConsonant(
  voicing: "voiced" | "voiceless",
  constriction: keyof typeof CONSTRICTIONS,
  manner: Manner,
): Articulation {
  return { manner, isVoiced: voicing === "voiced", ...CONSTRICTIONS[constriction] };
}

/** Keyed by the ids in content/sounds.yaml. */
const ARTICULATIONS: Record<string, Articulation | undefined> = {
  iy: defineVowel("i"),
  ih: defineVowel("ɪ"),
  ey: defineVowel("e", "i"),
  eh: defineVowel("ɛ"),
  ae: defineVowel("æ"),
  aa: defineVowel("ɑ"),
  ao: defineVowel("ɔ"),
  ow: defineVowel("o", "u"),
  uh: defineVowel("ʊ"),
  uw: defineVowel("u"),
  ah: defineVowel("ʌ"),
  ax: defineVowel("ə"),
  er: defineVowel("ɝ"),
  ay: defineVowel("a", "ɪ"),
  aw: defineVowel("a", "ʊ"),
  oy: defineVowel("ɔ", "ɪ"),
  p: defineConsonant("voiceless", "bilabial", "stop"),
  b: defineConsonant("voiced", "bilabial", "stop"),
  t: defineConsonant("voiceless", "alveolarClosure", "stop"),
  d: defineConsonant("voiced", "alveolarClosure", "stop"),
  k: defineConsonant("voiceless", "velarClosure", "stop"),
  g: defineConsonant("voiced", "velarClosure", "stop"),
  f: defineConsonant("voiceless", "labiodental", "fricative"),
  v: defineConsonant("voiced", "labiodental", "fricative"),
  th: defineConsonant("voiceless", "dental", "fricative"),
  dh: defineConsonant("voiced", "dental", "fricative"),
  s: defineConsonant("voiceless", "alveolarGroove", "fricative"),
  z: defineConsonant("voiced", "alveolarGroove", "fricative"),
  sh: defineConsonant("voiceless", "postalveolarGroove", "fricative"),
  zh: defineConsonant("voiced", "postalveolarGroove", "fricative"),
  hh: defineConsonant("voiceless", "glottal", "fricative"),
  ch: defineConsonant("voiceless", "postalveolarClosure", "affricate"),
  jh: defineConsonant("voiced", "postalveolarClosure", "affricate"),
  m: defineConsonant("voiced", "bilabial", "nasal"),
  n: defineConsonant("voiced", "alveolarClosure", "nasal"),
  ng: defineConsonant("voiced", "velarClosure", "nasal"),
  l: defineConsonant("voiced", "alveolarLateral", "lateral"),
  r: defineConsonant("voiced", "retroflex", "approximant"),
  w: defineConsonant("voiced", "labiovelar", "approximant"),
  y: defineConsonant("voiced", "palatal", "approximant"),
};

export function getArticulation(soundId: string): Articulation {
  const articulation = ARTICULATIONS[soundId];
  if (articulation === undefined) throw new Error(`No articulation for soundId=${soundId}`);
  return articulation;
}
