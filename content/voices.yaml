# The voices that passed "npm run verify:audio", which writes this file. See docs/content.md.

words:
  right/light: [ { name: af_sarah }, { name: am_puck }, { name: af_kore } ]
  coffee/copy: [ { name: af_sarah, A: { blend: { phonemes: kˈɑpi, weight: -0.5 } }, B: { blend: { phonemes: kˈɔfi, weight: -0.5 } } }, { name: am_puck }, { name: am_fenrir } ]
  vote/boat: [ { name: af_sarah }, { name: am_puck }, { name: af_kore } ]
  leave/live: [ { name: af_sarah, A: { vowelFrameOffset: 2, blend: { phonemes: lˈɪv, weight: -0.5 } }, B: { vowelFrameOffset: -2, blend: { phonemes: lˈiv, weight: 0.3 } } }, { name: am_puck, A: { vowelFrameOffset: 1 }, B: { vowelFrameOffset: -2, blend: { phonemes: lˈiv, weight: 0.3 } } }, { name: am_eric, A: { vowelFrameOffset: 1 }, B: { vowelFrameOffset: -1 } } ]
  grass/glass: [ { name: af_sarah }, { name: am_puck }, { name: af_kore } ]
  back/bag: [ { name: af_sarah, B: { vowelFrameOffset: 3 } }, { name: am_puck, B: { vowelFrameOffset: 3 } }, { name: am_fenrir, B: { vowelFrameOffset: 3, blend: { phonemes: bˈæk, weight: -0.9 } } } ]
  fork/pork: [ { name: af_kore }, { name: am_puck }, { name: af_aoede } ]
  guess/gas: [ { name: af_sarah, A: { vowelFrameOffset: -1, blend: { phonemes: ɡˈæs, weight: -0.5 } }, B: { vowelFrameOffset: 1 } }, { name: am_puck, A: { vowelFrameOffset: -2, blend: { phonemes: ɡˈæs, weight: -0.9 } }, B: { vowelFrameOffset: 1 } }, { name: am_fenrir, A: { vowelFrameOffset: -1, blend: { phonemes: ɡˈæs, weight: -0.5 } }, B: { vowelFrameOffset: 1 } } ]
  wrong/long: [ { name: af_sarah }, { name: am_fenrir }, { name: af_kore } ]
  thick/sick: [ { name: af_sarah }, { name: am_michael }, { name: af_aoede } ]
  seat/sit: [ { name: af_sarah, A: { vowelFrameOffset: 1 }, B: { vowelFrameOffset: -2, blend: { phonemes: sˈit, weight: 0.3 } } }, { name: am_fenrir, A: { vowelFrameOffset: 1 }, B: { vowelFrameOffset: -2, blend: { phonemes: sˈit, weight: 0.3 } } }, { name: af_heart, A: { vowelFrameOffset: 1 }, B: { vowelFrameOffset: -2, blend: { phonemes: sˈit, weight: 0.45 } } } ]
  vest/best: [ { name: af_sarah, A: { blend: { phonemes: bˈɛst, weight: -0.5 } } }, { name: am_puck }, { name: am_fenrir } ]
  sign/shine: [ { name: af_sarah }, { name: am_puck }, { name: af_kore } ]
  color/collar: [ { name: af_sarah, A: { vowelFrameOffset: -2, blend: { phonemes: kˈɑləɹ, weight: -0.5 } }, B: { vowelFrameOffset: 2, blend: { phonemes: kˈʌləɹ, weight: -0.5 } } }, { name: am_puck, A: { vowelFrameOffset: -1 }, B: { vowelFrameOffset: 1 } }, { name: am_fenrir, A: { vowelFrameOffset: -1 }, B: { vowelFrameOffset: 1 } } ]
  sheep/ship: [ { name: af_sarah, A: { vowelFrameOffset: 1 }, B: { vowelFrameOffset: -1 } }, { name: am_puck, A: { vowelFrameOffset: 1 }, B: { vowelFrameOffset: -1 } }, { name: af_kore, A: { vowelFrameOffset: 1 }, B: { vowelFrameOffset: -1 } } ]
  bed/bad: [ { name: af_sarah, A: { vowelFrameOffset: -1, blend: { phonemes: bˈæd, weight: -0.5 } }, B: { vowelFrameOffset: 1 } }, { name: am_puck, A: { vowelFrameOffset: -1, blend: { phonemes: bˈæd, weight: -0.5 } }, B: { vowelFrameOffset: 1 } }, { name: am_fenrir, A: { vowelFrameOffset: -1, blend: { phonemes: bˈæd, weight: -0.5 } }, B: { vowelFrameOffset: 1 } } ]
  fan/pan: [ { name: af_sarah }, { name: am_puck }, { name: af_kore } ]
  road/load: [ { name: af_sarah }, { name: am_puck }, { name: am_fenrir } ]
  safe/save: [ { name: af_sarah, B: { vowelFrameOffset: 3 } }, { name: am_puck, B: { vowelFrameOffset: 3 } }, { name: af_kore, B: { vowelFrameOffset: 3 } } ]
  they/day: [ { name: af_sarah }, { name: am_puck }, { name: am_fenrir } ]
  cheese/cheesy: [ { name: af_sarah }, { name: am_puck }, { name: af_aoede } ]
  think/sink: [ { name: af_sarah }, { name: am_puck }, { name: am_fenrir } ]
  correct/collect: [ { name: af_sarah }, { name: am_puck }, { name: af_kore } ]
  work/walk: [ { name: af_sarah }, { name: am_fenrir }, { name: am_eric } ]
  pray/play: [ { name: af_sarah }, { name: am_puck }, { name: af_kore } ]
  cap/cab: [ { name: af_sarah, B: { vowelFrameOffset: 3 } }, { name: am_puck, B: { vowelFrameOffset: 3 } }, { name: am_fenrir, B: { vowelFrameOffset: 3 } } ]
  said/sad: [ { name: af_sarah, A: { vowelFrameOffset: -1, blend: { phonemes: sˈæd, weight: -0.5 } }, B: { vowelFrameOffset: 1 } }, { name: am_puck, A: { vowelFrameOffset: -1, blend: { phonemes: sˈæd, weight: -0.5 } }, B: { vowelFrameOffset: 1 } }, { name: af_kore, A: { vowelFrameOffset: -1, blend: { phonemes: sˈæd, weight: -0.5 } }, B: { vowelFrameOffset: 1 } } ]
  sleep/slip: [ { name: af_sarah, A: { vowelFrameOffset: 1 }, B: { vowelFrameOffset: -1 } }, { name: am_puck, A: { vowelFrameOffset: 1 }, B: { vowelFrameOffset: -1 } }, { name: am_fenrir, A: { vowelFrameOffset: 1 }, B: { vowelFrameOffset: -1 } } ]
  very/berry: [ { name: af_sarah, B: { blend: { phonemes: vˈɛɹi, weight: -0.5 } } }, { name: am_michael }, { name: af_heart } ]
  foot/put: [ { name: af_sarah }, { name: am_fenrir }, { name: am_michael } ]
  pool/pull: [ { name: af_kore, A: { vowelFrameOffset: 1 }, B: { vowelFrameOffset: -2, blend: { phonemes: pˈul, weight: -0.5 } } }, { name: am_eric, A: { vowelFrameOffset: 2, blend: { phonemes: pˈʊl, weight: -0.5 } }, B: { vowelFrameOffset: -2, blend: { phonemes: pˈul, weight: 0.3 } } } ]
  see/she: [ { name: af_sarah }, { name: am_puck }, { name: am_fenrir } ]
  price/prize: [ { name: af_kore, B: { vowelFrameOffset: 3 } }, { name: am_puck, B: { vowelFrameOffset: 3 } }, { name: af_heart, B: { vowelFrameOffset: 3 } } ]
  coat/caught: [ { name: af_sarah }, { name: am_puck }, { name: am_fenrir } ]
  rock/lock: [ { name: af_sarah }, { name: am_puck }, { name: af_kore } ]
  lend/land: [ { name: af_sarah, A: { vowelFrameOffset: -1, blend: { phonemes: lˈænd, weight: -0.5 } }, B: { vowelFrameOffset: 1 } }, { name: am_puck, A: { vowelFrameOffset: -1, blend: { phonemes: lˈænd, weight: -0.5 } }, B: { vowelFrameOffset: 1 } }, { name: am_fenrir, A: { vowelFrameOffset: -1, blend: { phonemes: lˈænd, weight: -0.5 } }, B: { vowelFrameOffset: 1 } } ]
  feet/fit: [ { name: af_sarah, A: { vowelFrameOffset: 1 }, B: { vowelFrameOffset: -1 } }, { name: am_puck, A: { vowelFrameOffset: 1 }, B: { vowelFrameOffset: -1 } }, { name: af_kore, A: { vowelFrameOffset: 1 }, B: { vowelFrameOffset: -1 } } ]
  year/ear: [ { name: af_sarah }, { name: am_michael } ]
  fast/past: [ { name: af_sarah }, { name: am_puck }, { name: af_kore } ]
  shut/shot: [ { name: af_sarah, A: { vowelFrameOffset: -2, blend: { phonemes: ʃˈɑt, weight: -0.5 } }, B: { vowelFrameOffset: 2, blend: { phonemes: ʃˈʌt, weight: -0.5 } } }, { name: am_puck, A: { vowelFrameOffset: -2, blend: { phonemes: ʃˈɑt, weight: -0.5 } }, B: { vowelFrameOffset: 1 } }, { name: am_fenrir, A: { vowelFrameOffset: -1 }, B: { vowelFrameOffset: 1 } } ]
  crowd/cloud: [ { name: af_sarah }, { name: am_puck }, { name: af_kore } ]
  zone/Joan: [ { name: am_eric }, { name: af_sarah } ]
  write/ride: [ { name: af_kore, B: { vowelFrameOffset: 3 } }, { name: am_puck, B: { vowelFrameOffset: 3 } }, { name: af_aoede, B: { vowelFrameOffset: 3 } } ]
  mouth/mouse: [ { name: af_sarah }, { name: am_puck }, { name: am_fenrir } ]
  men/man: [ { name: af_sarah, A: { vowelFrameOffset: -1, blend: { phonemes: mˈæn, weight: -0.5 } }, B: { vowelFrameOffset: 1 } }, { name: am_fenrir, A: { vowelFrameOffset: -1, blend: { phonemes: mˈæn, weight: -0.5 } }, B: { vowelFrameOffset: 1 } }, { name: af_kore, A: { vowelFrameOffset: -1, blend: { phonemes: mˈæn, weight: -0.5 } }, B: { vowelFrameOffset: 1 } } ]
  dear/deal: [ { name: af_sarah }, { name: am_puck }, { name: am_fenrir } ]
  eat/it: [ { name: af_sarah, A: { vowelFrameOffset: 1 }, B: { vowelFrameOffset: -1 } }, { name: am_puck, A: { vowelFrameOffset: 1 }, B: { vowelFrameOffset: -2, blend: { phonemes: ˈit, weight: 0.3 } } }, { name: af_kore, A: { vowelFrameOffset: 1 }, B: { vowelFrameOffset: -1 } } ]
  catch/catchy: [ { name: af_sarah }, { name: am_puck }, { name: am_fenrir } ]
  Luke/look: [ { name: af_sarah, A: { vowelFrameOffset: 1 }, B: { vowelFrameOffset: -1 } }, { name: am_fenrir, A: { vowelFrameOffset: 1 }, B: { vowelFrameOffset: -2, blend: { phonemes: lˈuk, weight: 0.45 } } }, { name: af_kore, A: { vowelFrameOffset: 1 }, B: { vowelFrameOffset: -2, blend: { phonemes: lˈuk, weight: 0.3 } } } ]
  wife/wipe: [ { name: af_sarah }, { name: am_puck }, { name: am_fenrir } ]
  vet/bet: [ { name: af_kore }, { name: af_sarah } ]
  quick/kick: [ { name: af_sarah }, { name: am_fenrir }, { name: am_michael } ]
  heart/hard: [ { name: af_sarah, B: { vowelFrameOffset: 3 } }, { name: am_puck, B: { vowelFrameOffset: 3 } }, { name: af_kore, B: { vowelFrameOffset: 3 } } ]
  read/lead: [ { name: af_sarah }, { name: am_puck }, { name: am_fenrir } ]
  head/had: [ { name: af_sarah, A: { vowelFrameOffset: -1, blend: { phonemes: hˈæd, weight: -0.5 } }, B: { vowelFrameOffset: 1 } }, { name: am_puck, A: { vowelFrameOffset: -1, blend: { phonemes: hˈæd, weight: -0.5 } }, B: { vowelFrameOffset: 1 } }, { name: af_kore, A: { vowelFrameOffset: -1, blend: { phonemes: hˈæd, weight: -0.5 } }, B: { vowelFrameOffset: 1 } } ]
  arrive/alive: [ { name: af_sarah }, { name: am_puck }, { name: am_fenrir } ]
  feel/fill: [ { name: af_sarah, A: { vowelFrameOffset: 1 }, B: { vowelFrameOffset: -2, blend: { phonemes: fˈil, weight: -0.5 } } }, { name: am_puck, A: { vowelFrameOffset: 1 }, B: { vowelFrameOffset: -2, blend: { phonemes: fˈil, weight: -0.5 } } }, { name: af_kore, A: { vowelFrameOffset: 1 }, B: { vowelFrameOffset: -1 } } ]
  those/doze: [ { name: af_sarah }, { name: am_puck }, { name: am_fenrir } ]
  low/law: [ { name: af_sarah }, { name: am_puck, A: { blend: { phonemes: lˈɔ, weight: -0.5 } } }, { name: af_kore } ]
  face/pace: [ { name: af_sarah }, { name: am_puck }, { name: am_fenrir } ]
  free/flea: [ { name: af_sarah }, { name: am_fenrir }, { name: af_kore } ]
  same/shame: [ { name: af_sarah }, { name: am_puck }, { name: am_fenrir } ]
  ice/eyes: [ { name: af_sarah, B: { vowelFrameOffset: 3, blend: { phonemes: ˈIs, weight: -0.9 } } }, { name: am_puck, B: { vowelFrameOffset: 3 } }, { name: af_kore, B: { vowelFrameOffset: 3, blend: { phonemes: ˈIs, weight: -0.5 } } } ]
  pen/pan: [ { name: af_sarah, A: { vowelFrameOffset: -2, blend: { phonemes: pˈæn, weight: -0.9 } }, B: { vowelFrameOffset: 2, blend: { phonemes: pˈɛn, weight: -0.5 } } }, { name: am_fenrir, A: { vowelFrameOffset: -1, blend: { phonemes: pˈæn, weight: -0.5 } }, B: { vowelFrameOffset: 1 } }, { name: am_michael, A: { vowelFrameOffset: -1, blend: { phonemes: pˈæn, weight: -0.5 } }, B: { vowelFrameOffset: 1 } } ]
  reach/rich: [ { name: af_sarah, A: { vowelFrameOffset: 1 }, B: { vowelFrameOffset: -2, blend: { phonemes: ɹˈiʧ, weight: 0.3 } } }, { name: am_puck, A: { vowelFrameOffset: 1 }, B: { vowelFrameOffset: -2, blend: { phonemes: ɹˈiʧ, weight: 0.45 } } }, { name: af_kore, A: { vowelFrameOffset: 1 }, B: { vowelFrameOffset: -2, blend: { phonemes: ɹˈiʧ, weight: 0.3 } } } ]
  fool/full: [ { name: af_sarah, A: { vowelFrameOffset: 1 }, B: { vowelFrameOffset: -1 } }, { name: am_eric, A: { vowelFrameOffset: 1 }, B: { vowelFrameOffset: -1 } }, { name: af_kore, A: { vowelFrameOffset: 1 }, B: { vowelFrameOffset: -1 } } ]
  thing/sing: [ { name: af_sarah }, { name: am_puck }, { name: af_kore } ]
  nut/not: [ { name: af_sarah, A: { vowelFrameOffset: -2, blend: { phonemes: nˈɑt, weight: -0.9 } }, B: { vowelFrameOffset: 1 } }, { name: am_puck, A: { vowelFrameOffset: -2, blend: { phonemes: nˈɑt, weight: -0.5 } }, B: { vowelFrameOffset: 2, blend: { phonemes: nˈʌt, weight: -0.5 } } }, { name: am_fenrir, A: { vowelFrameOffset: -2, blend: { phonemes: nˈɑt, weight: -0.9 } }, B: { vowelFrameOffset: 1 } } ]
  file/pile: [ { name: af_sarah }, { name: am_puck }, { name: af_kore } ]
  half/have: [ { name: af_sarah, B: { vowelFrameOffset: 3 } }, { name: am_puck, B: { vowelFrameOffset: 3 } }, { name: am_fenrir, B: { vowelFrameOffset: 3 } } ]
  van/ban: [ { name: af_aoede, B: { blend: { phonemes: vˈæn, weight: -0.9 } } }, { name: am_michael }, { name: am_eric } ]
  rain/lane: [ { name: af_sarah }, { name: am_puck }, { name: am_michael } ]
  dead/dad: [ { name: af_sarah, A: { vowelFrameOffset: -1, blend: { phonemes: dˈæd, weight: -0.5 } }, B: { vowelFrameOffset: 1 } }, { name: am_puck, A: { vowelFrameOffset: -1, blend: { phonemes: dˈæd, weight: -0.5 } }, B: { vowelFrameOffset: 1 } }, { name: af_kore, A: { vowelFrameOffset: -1, blend: { phonemes: dˈæd, weight: -0.5 } }, B: { vowelFrameOffset: 1 } } ]
  more/mall: [ { name: af_sarah }, { name: am_puck, B: { blend: { phonemes: mˈɔɹ, weight: -0.5 } } } ]
  worm/warm: [ { name: af_sarah, A: { blend: { phonemes: wˈɔɹm, weight: -0.5 } } }, { name: am_fenrir }, { name: af_kore } ]
  fish/fishy: [ { name: af_sarah }, { name: am_michael }, { name: am_eric } ]
  cheap/chip: [ { name: af_sarah, A: { vowelFrameOffset: 1 }, B: { vowelFrameOffset: -1 } }, { name: am_puck, A: { vowelFrameOffset: 1 }, B: { vowelFrameOffset: -2, blend: { phonemes: ʧˈip, weight: 0.3 } } }, { name: af_kore, A: { vowelFrameOffset: 1 }, B: { vowelFrameOffset: -1 } } ]
  fry/fly: [ { name: af_sarah }, { name: am_puck }, { name: am_fenrir } ]
  pick/pig: [ { name: af_sarah, B: { vowelFrameOffset: 3 } }, { name: am_michael, B: { vowelFrameOffset: 3 } }, { name: af_kore, B: { vowelFrameOffset: 3 } } ]
  fair/pair: [ { name: af_sarah }, { name: am_puck }, { name: am_fenrir } ]
  end/and: [ { name: af_sarah, A: { vowelFrameOffset: -1, blend: { phonemes: ˈænd, weight: -0.5 } }, B: { vowelFrameOffset: 1 } }, { name: am_eric, A: { vowelFrameOffset: -2, blend: { phonemes: ˈænd, weight: -0.9 } }, B: { vowelFrameOffset: 1 } }, { name: af_aoede, A: { vowelFrameOffset: -2, blend: { phonemes: ˈænd, weight: -0.9 } }, B: { vowelFrameOffset: 1 } } ]
  boat/bought: [ { name: af_heart }, { name: am_fenrir }, { name: am_eric } ]
  pirate/pilot: [ { name: af_sarah }, { name: am_puck }, { name: af_kore } ]
  pays/page: [ { name: af_sarah }, { name: am_puck }, { name: am_fenrir } ]
  suit/soot: [ { name: af_sarah, A: { vowelFrameOffset: 1 }, B: { vowelFrameOffset: -1 } }, { name: am_fenrir, A: { vowelFrameOffset: 1 }, B: { vowelFrameOffset: -1 } }, { name: af_kore, A: { vowelFrameOffset: 1 }, B: { vowelFrameOffset: -1 } } ]
  least/list: [ { name: af_sarah, A: { vowelFrameOffset: 1 }, B: { vowelFrameOffset: -1 } }, { name: am_puck, A: { vowelFrameOffset: 1 }, B: { vowelFrameOffset: -2, blend: { phonemes: lˈist, weight: 0.45 } } }, { name: am_michael, A: { vowelFrameOffset: 1 }, B: { vowelFrameOffset: -2, blend: { phonemes: lˈist, weight: 0.3 } } } ]
  neat/need: [ { name: af_sarah, B: { vowelFrameOffset: 3 } }, { name: am_puck, B: { vowelFrameOffset: 3, blend: { phonemes: nˈit, weight: -0.5 } } }, { name: af_kore, B: { vowelFrameOffset: 3 } } ]
  seats/sheets: [ { name: af_sarah }, { name: am_puck }, { name: am_fenrir } ]
  thin/sin: [ { name: af_sarah }, { name: am_eric }, { name: af_kore } ]
  rate/late: [ { name: af_sarah }, { name: am_fenrir }, { name: am_michael } ]
  beef/beep: [ { name: af_kore }, { name: am_puck }, { name: af_heart } ]
  left/laughed: [ { name: af_sarah, A: { vowelFrameOffset: -1, blend: { phonemes: lˈæft, weight: -0.5 } }, B: { vowelFrameOffset: 1 } }, { name: am_fenrir, A: { vowelFrameOffset: -1, blend: { phonemes: lˈæft, weight: -0.5 } }, B: { vowelFrameOffset: 1 } }, { name: am_michael, A: { vowelFrameOffset: -1, blend: { phonemes: lˈæft, weight: -0.5 } }, B: { vowelFrameOffset: 1 } } ]
  vase/base: [ { name: af_sarah }, { name: am_puck, A: { blend: { phonemes: bˈAs, weight: -0.5 } }, B: { blend: { phonemes: vˈAs, weight: -0.9 } } }, { name: af_kore } ]
  grow/glow: [ { name: af_sarah }, { name: am_fenrir }, { name: am_eric } ]
  stuck/stock: [ { name: af_sarah, A: { vowelFrameOffset: -1 }, B: { vowelFrameOffset: 1 } }, { name: am_fenrir, A: { vowelFrameOffset: -2, blend: { phonemes: stˈɑk, weight: -0.5 } }, B: { vowelFrameOffset: 1 } }, { name: af_kore, A: { vowelFrameOffset: -1 }, B: { vowelFrameOffset: 1 } } ]
  heel/hill: [ { name: af_sarah, A: { vowelFrameOffset: 1 }, B: { vowelFrameOffset: -1 } }, { name: am_puck, A: { vowelFrameOffset: 1 }, B: { vowelFrameOffset: -1 } }, { name: am_michael, A: { vowelFrameOffset: 1 }, B: { vowelFrameOffset: -1 } } ]
  there/dare: [ { name: af_sarah }, { name: am_puck }, { name: af_kore } ]
  bus/buzz: [ { name: af_sarah }, { name: am_fenrir }, { name: am_eric, A: { blend: { phonemes: bˈʌz, weight: -0.5 } } } ]
  hour/owl: [ { name: af_sarah }, { name: am_puck }, { name: af_kore } ]
  push/pushy: [ { name: af_sarah }, { name: am_puck }, { name: am_fenrir } ]
  fashion/passion: [ { name: af_sarah }, { name: am_puck }, { name: af_kore } ]
  pet/pat: [ { name: af_sarah, A: { vowelFrameOffset: -1, blend: { phonemes: pˈæt, weight: -0.5 } }, B: { vowelFrameOffset: 1 } }, { name: am_fenrir, A: { vowelFrameOffset: -1, blend: { phonemes: pˈæt, weight: -0.5 } }, B: { vowelFrameOffset: 1 } }, { name: am_eric, A: { vowelFrameOffset: -1, blend: { phonemes: pˈæt, weight: -0.5 } }, B: { vowelFrameOffset: 1 } } ]
  stewed/stood: [ { name: af_sarah, A: { vowelFrameOffset: 1 }, B: { vowelFrameOffset: -1 } }, { name: am_fenrir, A: { vowelFrameOffset: 1 }, B: { vowelFrameOffset: -1 } }, { name: af_kore, A: { vowelFrameOffset: 1 }, B: { vowelFrameOffset: -1 } } ]
  white/wide: [ { name: af_sarah, B: { vowelFrameOffset: 3, blend: { phonemes: wˈIt, weight: -0.5 } } }, { name: am_puck, B: { vowelFrameOffset: 3 } }, { name: am_fenrir, B: { vowelFrameOffset: 3 } } ]
  beat/bit: [ { name: af_sarah, A: { vowelFrameOffset: 1 }, B: { vowelFrameOffset: -1 } }, { name: am_puck, A: { vowelFrameOffset: 2, blend: { phonemes: bˈɪt, weight: -0.5 } }, B: { vowelFrameOffset: -2, blend: { phonemes: bˈit, weight: 0.3 } } }, { name: af_kore, A: { vowelFrameOffset: 1 }, B: { vowelFrameOffset: -2, blend: { phonemes: bˈit, weight: 0.3 } } } ]
  bowl/ball: [ { name: af_aoede, A: { blend: { phonemes: bˈɔl, weight: -0.5 } } }, { name: af_heart, A: { blend: { phonemes: bˈɔl, weight: -0.5 } }, B: { blend: { phonemes: bˈOl, weight: -0.9 } } } ]
  woke/oak: [ { name: af_sarah }, { name: am_fenrir }, { name: af_kore } ]
  rent/lent: [ { name: af_sarah }, { name: am_puck }, { name: am_fenrir } ]
  send/sand: [ { name: af_sarah, A: { vowelFrameOffset: -1, blend: { phonemes: sˈænd, weight: -0.5 } }, B: { vowelFrameOffset: 1 } }, { name: am_puck, A: { vowelFrameOffset: -1, blend: { phonemes: sˈænd, weight: -0.5 } }, B: { vowelFrameOffset: 1 } }, { name: af_kore, A: { vowelFrameOffset: -1, blend: { phonemes: sˈænd, weight: -0.5 } }, B: { vowelFrameOffset: 1 } } ]
  four/pour: [ { name: am_puck }, { name: am_michael } ]
  present/pleasant: [ { name: af_sarah }, { name: am_puck }, { name: af_kore } ]
  worth/worse: [ { name: af_sarah }, { name: am_puck }, { name: am_fenrir } ]
  curve/curb: [ { name: af_sarah }, { name: am_fenrir }, { name: af_kore } ]
  sight/side: [ { name: af_sarah }, { name: am_puck, B: { vowelFrameOffset: 3 } }, { name: am_fenrir, B: { vowelFrameOffset: 3 } } ]
  boring/bowling: [ { name: af_sarah }, { name: am_puck }, { name: af_aoede } ]
  steal/still: [ { name: af_sarah, A: { vowelFrameOffset: 1 }, B: { vowelFrameOffset: -1 } }, { name: am_puck, A: { vowelFrameOffset: 1 }, B: { vowelFrameOffset: -1 } }, { name: am_fenrir, A: { vowelFrameOffset: 1 }, B: { vowelFrameOffset: -1 } } ]
  so/show: [ { name: af_sarah }, { name: am_puck }, { name: af_kore } ]
  bet/bat: [ { name: af_sarah, A: { vowelFrameOffset: -2, blend: { phonemes: bˈæt, weight: -0.9 } }, B: { vowelFrameOffset: 1 } }, { name: am_fenrir, A: { vowelFrameOffset: -1, blend: { phonemes: bˈæt, weight: -0.5 } }, B: { vowelFrameOffset: 1 } }, { name: am_eric, A: { vowelFrameOffset: -1, blend: { phonemes: bˈæt, weight: -0.5 } }, B: { vowelFrameOffset: 1 } } ]
  shirts/shorts: [ { name: af_sarah }, { name: am_fenrir }, { name: af_kore } ]
  leaf/leap: [ { name: af_sarah }, { name: am_puck }, { name: am_fenrir } ]
  bucks/box: [ { name: af_sarah, A: { vowelFrameOffset: -2, blend: { phonemes: bˈɑks, weight: -0.5 } }, B: { vowelFrameOffset: 2, blend: { phonemes: bˈʌks, weight: -0.5 } } }, { name: af_kore, A: { vowelFrameOffset: -1 }, B: { vowelFrameOffset: 1 } }, { name: af_aoede, A: { vowelFrameOffset: -1 }, B: { vowelFrameOffset: 1 } } ]
  place/plays: [ { name: af_sarah, B: { vowelFrameOffset: 3 } }, { name: am_puck, B: { vowelFrameOffset: 3 } }, { name: am_fenrir, B: { vowelFrameOffset: 3 } } ]
  who'd/hood: [ { name: af_sarah, A: { vowelFrameOffset: 2, blend: { phonemes: hˈʊd, weight: -0.5 } }, B: { vowelFrameOffset: -1 } } ]
  fire/file: [ { name: af_sarah }, { name: am_puck }, { name: am_fenrir } ]
  heat/hit: [ { name: af_sarah, A: { vowelFrameOffset: 1 }, B: { vowelFrameOffset: -2, blend: { phonemes: hˈit, weight: 0.3 } } }, { name: am_puck, A: { vowelFrameOffset: 1 }, B: { vowelFrameOffset: -2, blend: { phonemes: hˈit, weight: 0.3 } } }, { name: af_kore, A: { vowelFrameOffset: 1 }, B: { vowelFrameOffset: -1 } } ]
  ease/easy: [ { name: af_kore }, { name: am_michael }, { name: af_aoede } ]
  race/lace: [ { name: af_sarah }, { name: am_puck }, { name: af_kore } ]
  stays/stage: [ { name: af_sarah }, { name: am_puck }, { name: am_fenrir } ]
  ten/tan: [ { name: af_sarah, A: { vowelFrameOffset: -1, blend: { phonemes: tˈæn, weight: -0.5 } }, B: { vowelFrameOffset: 1 } }, { name: am_puck, A: { vowelFrameOffset: -2, blend: { phonemes: tˈæn, weight: -0.9 } }, B: { vowelFrameOffset: 2, blend: { phonemes: tˈɛn, weight: -0.5 } } }, { name: af_kore, A: { vowelFrameOffset: -1, blend: { phonemes: tˈæn, weight: -0.5 } }, B: { vowelFrameOffset: 1 } } ]
  fright/flight: [ { name: af_sarah }, { name: am_puck }, { name: am_fenrir } ]
  coast/cost: [ { name: af_sarah }, { name: am_puck }, { name: af_kore } ]
  hurt/heard: [ { name: af_sarah, B: { vowelFrameOffset: 3 } }, { name: am_fenrir, B: { vowelFrameOffset: 3 } }, { name: am_michael, B: { vowelFrameOffset: 3 } } ]
  laugh/lap: [ { name: af_sarah }, { name: am_puck }, { name: af_kore } ]
  path/pass: [ { name: af_sarah }, { name: am_puck }, { name: am_fenrir } ]
  though/dough: [ { name: af_sarah }, { name: am_puck }, { name: af_kore } ]
  wheel/will: [ { name: af_sarah, A: { vowelFrameOffset: 1 }, B: { vowelFrameOffset: -1 } }, { name: am_puck, A: { vowelFrameOffset: 1 }, B: { vowelFrameOffset: -2, blend: { phonemes: wˈil, weight: 0.3 } } }, { name: am_fenrir, A: { vowelFrameOffset: 1 }, B: { vowelFrameOffset: -2, blend: { phonemes: wˈil, weight: 0.3 } } } ]
  vent/bent: [ { name: af_sarah }, { name: am_puck }, { name: af_kore } ]
  met/mat: [ { name: af_sarah, A: { vowelFrameOffset: -1, blend: { phonemes: mˈæt, weight: -0.5 } }, B: { vowelFrameOffset: 1 } }, { name: am_fenrir, A: { vowelFrameOffset: -1, blend: { phonemes: mˈæt, weight: -0.5 } }, B: { vowelFrameOffset: 1 } }, { name: am_michael, A: { vowelFrameOffset: -1, blend: { phonemes: mˈæt, weight: -0.5 } }, B: { vowelFrameOffset: 1 } } ]
  peace/peas: [ { name: af_sarah, A: { blend: { phonemes: pˈiz, weight: -0.5 } }, B: { vowelFrameOffset: 3, blend: { phonemes: pˈis, weight: -0.5 } } }, { name: am_puck, B: { vowelFrameOffset: 3 } }, { name: af_kore, B: { vowelFrameOffset: 3 } } ]
  fail/pale: [ { name: af_sarah }, { name: am_puck }, { name: am_fenrir } ]
  shooed/should: [ { name: af_sarah, A: { vowelFrameOffset: 1 }, B: { vowelFrameOffset: -1 } }, { name: am_michael, A: { vowelFrameOffset: 1 }, B: { vowelFrameOffset: -1 } }, { name: af_kore, A: { vowelFrameOffset: 1 }, B: { vowelFrameOffset: -1 } } ]
  red/led: [ { name: af_sarah }, { name: am_puck }, { name: am_fenrir } ]
  green/grin: [ { name: af_sarah, A: { vowelFrameOffset: 1 }, B: { vowelFrameOffset: -1 } }, { name: am_puck, A: { vowelFrameOffset: 1 }, B: { vowelFrameOffset: -1 } }, { name: af_kore, A: { vowelFrameOffset: 1 }, B: { vowelFrameOffset: -1 } } ]
  yeast/east: [ { name: af_sarah }, { name: am_fenrir }, { name: am_michael } ]
  hearing/healing: [ { name: af_sarah }, { name: am_puck }, { name: af_kore } ]
  bend/band: [ { name: af_sarah, A: { vowelFrameOffset: -2, blend: { phonemes: bˈænd, weight: -0.9 } }, B: { vowelFrameOffset: 2, blend: { phonemes: bˈɛnd, weight: -0.5 } } }, { name: am_fenrir, A: { vowelFrameOffset: -1, blend: { phonemes: bˈænd, weight: -0.5 } }, B: { vowelFrameOffset: 1 } }, { name: am_michael, A: { vowelFrameOffset: -1, blend: { phonemes: bˈænd, weight: -0.5 } }, B: { vowelFrameOffset: 1 } } ]
  brand/bland: [ { name: af_sarah }, { name: am_puck }, { name: af_kore } ]
  sort/short: [ { name: af_sarah }, { name: am_fenrir }, { name: am_michael } ]
  cart/card: [ { name: af_sarah, B: { vowelFrameOffset: 3 } }, { name: am_puck, B: { vowelFrameOffset: 3 } }, { name: af_kore, B: { vowelFrameOffset: 3 } } ]
  duck/dock: [ { name: af_sarah, A: { vowelFrameOffset: -1 }, B: { vowelFrameOffset: 1 } }, { name: am_puck, A: { vowelFrameOffset: -1 }, B: { vowelFrameOffset: 1 } }, { name: am_fenrir, A: { vowelFrameOffset: -1 }, B: { vowelFrameOffset: 1 } } ]
  tower/towel: [ { name: af_sarah }, { name: am_puck }, { name: af_kore } ]
  touch/touchy: [ { name: af_sarah }, { name: am_puck }, { name: am_fenrir } ]
  fried/pride: [ { name: af_sarah }, { name: am_puck }, { name: af_kore } ]
  cold/called: [ { name: af_sarah }, { name: am_puck, A: { blend: { phonemes: kˈɔld, weight: -0.5 } } }, { name: am_fenrir } ]
  deep/dip: [ { name: af_sarah, A: { vowelFrameOffset: 1 }, B: { vowelFrameOffset: -1 } }, { name: am_puck, A: { vowelFrameOffset: 1 }, B: { vowelFrameOffset: -2, blend: { phonemes: dˈip, weight: 0.3 } } }, { name: af_kore, A: { vowelFrameOffset: 1 }, B: { vowelFrameOffset: -1 } } ]
  better/batter: [ { name: af_sarah, A: { vowelFrameOffset: -1, blend: { phonemes: bˈæTəɹ, weight: -0.5 } }, B: { vowelFrameOffset: 1 } }, { name: am_puck, A: { vowelFrameOffset: -1, blend: { phonemes: bˈæTəɹ, weight: -0.5 } }, B: { vowelFrameOffset: 1 } }, { name: am_fenrir, A: { vowelFrameOffset: -1, blend: { phonemes: bˈæTəɹ, weight: -0.5 } }, B: { vowelFrameOffset: 1 } } ]
  thumb/sum: [ { name: af_sarah }, { name: am_puck }, { name: af_kore, A: { blend: { phonemes: sˈʌm, weight: -0.5 } }, B: { blend: { phonemes: θˈʌm, weight: -0.5 } } } ]
  vending/bending: [ { name: af_sarah }, { name: am_fenrir }, { name: am_michael } ]
  bright/bride: [ { name: af_sarah, B: { vowelFrameOffset: 3 } }, { name: am_puck, B: { vowelFrameOffset: 3 } }, { name: af_kore, B: { vowelFrameOffset: 3 } } ]
  pooled/pulled: [ { name: af_sarah, A: { vowelFrameOffset: 2, blend: { phonemes: pˈʊld, weight: -0.5 } }, B: { vowelFrameOffset: -2, blend: { phonemes: pˈuld, weight: -0.5 } } }, { name: am_michael, A: { vowelFrameOffset: 2, blend: { phonemes: pˈʊld, weight: -0.5 } }, B: { vowelFrameOffset: -2, blend: { phonemes: pˈuld, weight: -0.5 } } }, { name: af_kore, A: { vowelFrameOffset: 2, blend: { phonemes: pˈʊld, weight: -0.5 } }, B: { vowelFrameOffset: -1 } } ]
  royal/loyal: [ { name: af_sarah }, { name: am_michael }, { name: af_kore } ]
  faint/paint: [ { name: af_sarah }, { name: am_puck }, { name: am_fenrir } ]
  brush/blush: [ { name: af_sarah }, { name: am_puck }, { name: af_kore } ]
  peel/pill: [ { name: af_sarah, A: { vowelFrameOffset: 1 }, B: { vowelFrameOffset: -2, blend: { phonemes: pˈil, weight: 0.3 } } }, { name: am_puck, A: { vowelFrameOffset: 1 }, B: { vowelFrameOffset: -2, blend: { phonemes: pˈil, weight: 0.3 } } }, { name: am_fenrir, A: { vowelFrameOffset: 1 }, B: { vowelFrameOffset: -1 } } ]
  swoop/soup: [ { name: af_sarah }, { name: am_puck }, { name: af_kore } ]
  gem/jam: [ { name: af_sarah, A: { vowelFrameOffset: -1, blend: { phonemes: ʤˈæm, weight: -0.5 } }, B: { vowelFrameOffset: 1 } }, { name: am_fenrir, A: { vowelFrameOffset: -2, blend: { phonemes: ʤˈæm, weight: -0.9 } }, B: { vowelFrameOffset: 2, blend: { phonemes: ʤˈɛm, weight: -0.5 } } }, { name: am_michael, A: { vowelFrameOffset: -1, blend: { phonemes: ʤˈæm, weight: -0.5 } }, B: { vowelFrameOffset: 1 } } ]
  proof/prove: [ { name: af_sarah, B: { vowelFrameOffset: 3 } }, { name: am_fenrir, B: { vowelFrameOffset: 3 } }, { name: af_kore, B: { vowelFrameOffset: 3 } } ]
  turn/torn: [ { name: af_sarah }, { name: am_puck }, { name: am_fenrir } ]
  ways/wage: [ { name: af_sarah }, { name: am_puck }, { name: af_kore } ]
  breathe/breed: [ { name: af_sarah }, { name: am_puck }, { name: am_fenrir } ]
  fact/pact: [ { name: af_sarah }, { name: am_puck }, { name: af_kore } ]
  meal/mill: [ { name: af_sarah, A: { vowelFrameOffset: 1 }, B: { vowelFrameOffset: -1 } }, { name: af_aoede, A: { vowelFrameOffset: 1 }, B: { vowelFrameOffset: -1 } } ]
  pedal/paddle: [ { name: af_sarah, A: { vowelFrameOffset: -1, blend: { phonemes: pˈædᵊl, weight: -0.5 } }, B: { vowelFrameOffset: 1 } }, { name: am_puck, A: { vowelFrameOffset: -1, blend: { phonemes: pˈædᵊl, weight: -0.5 } }, B: { vowelFrameOffset: 1 } }, { name: af_kore, A: { vowelFrameOffset: -1, blend: { phonemes: pˈædᵊl, weight: -0.5 } }, B: { vowelFrameOffset: 1 } } ]
  batch/badge: [ { name: af_sarah, B: { vowelFrameOffset: 3 } }, { name: am_puck, B: { vowelFrameOffset: 3 } }, { name: am_fenrir, B: { vowelFrameOffset: 3 } } ]
  bury/belly: [ { name: am_eric }, { name: af_sarah } ]
  lease/leash: [ { name: af_heart }, { name: af_kore } ]
  wonder/wander: [ { name: af_sarah, A: { vowelFrameOffset: -1 }, B: { vowelFrameOffset: 1 } }, { name: am_puck, A: { vowelFrameOffset: -1 }, B: { vowelFrameOffset: 1 } }, { name: af_kore, A: { vowelFrameOffset: -1 }, B: { vowelFrameOffset: 2, blend: { phonemes: wˈʌndəɹ, weight: -0.5 } } } ]
  wire/while: [ { name: af_sarah }, { name: am_puck }, { name: am_fenrir } ]
  edge/edgy: [ { name: af_sarah }, { name: am_fenrir }, { name: af_kore } ]
  pose/pause: [ { name: af_sarah }, { name: am_puck, A: { blend: { phonemes: pˈɔz, weight: -0.5 } }, B: { blend: { phonemes: pˈOz, weight: -0.5 } } }, { name: am_fenrir } ]
  theme/seem: [ { name: af_sarah }, { name: am_puck }, { name: af_kore } ]
  vow/bow: [ { name: af_heart }, { name: am_michael }, { name: am_eric } ]
  cooed/could: [ { name: af_sarah, A: { vowelFrameOffset: 2, blend: { phonemes: kˈʊd, weight: -0.5 } }, B: { vowelFrameOffset: -1 } }, { name: am_michael, A: { vowelFrameOffset: 1 }, B: { vowelFrameOffset: -1 } }, { name: af_kore, A: { vowelFrameOffset: 1 }, B: { vowelFrameOffset: -1 } } ]
  rake/lake: [ { name: af_sarah }, { name: am_puck }, { name: am_fenrir } ]
  cuff/cup: [ { name: af_sarah }, { name: am_puck }, { name: af_kore } ]
  frame/flame: [ { name: af_sarah }, { name: am_puck }, { name: am_fenrir } ]
  reason/risen: [ { name: af_sarah, A: { vowelFrameOffset: 1 }, B: { vowelFrameOffset: -1 } }, { name: am_puck, A: { vowelFrameOffset: 1 }, B: { vowelFrameOffset: -1 } }, { name: af_kore, A: { vowelFrameOffset: 1 }, B: { vowelFrameOffset: -1 } } ]
  celery/salary: [ { name: af_sarah, A: { vowelFrameOffset: -1, blend: { phonemes: sˈæləɹi, weight: -0.5 } }, B: { vowelFrameOffset: 1 } }, { name: am_puck, A: { vowelFrameOffset: -1, blend: { phonemes: sˈæləɹi, weight: -0.5 } }, B: { vowelFrameOffset: 1 } }, { name: am_fenrir, A: { vowelFrameOffset: -1, blend: { phonemes: sˈæləɹi, weight: -0.5 } }, B: { vowelFrameOffset: 1 } } ]
  great/grade: [ { name: af_sarah, B: { vowelFrameOffset: 3 } }, { name: am_puck, B: { vowelFrameOffset: 3 } }, { name: af_kore, B: { vowelFrameOffset: 3 } } ]
sentences:
  right/light: { name: af_sarah }
  coffee/copy: { name: af_sarah }
  vote/boat: { name: af_sarah }
  leave/live: { name: af_sarah }
  grass/glass: { name: af_sarah }
  back/bag: { name: af_sarah }
  fork/pork: { name: af_sarah }
  guess/gas: { name: af_sarah }
  wrong/long: { name: af_sarah }
  thick/sick: { name: af_sarah }
  seat/sit: { name: af_sarah }
  vest/best: { name: af_sarah }
  sign/shine: { name: af_sarah }
  color/collar: { name: af_sarah, blend: { phonemes: [ kˈɑləɹ, kˈʌləɹ ], weight: -0.5 } }
  sheep/ship: { name: af_sarah }
  bed/bad: { name: af_sarah }
  fan/pan: { name: af_sarah }
  road/load: { name: af_sarah }
  safe/save: { name: af_sarah }
  they/day: { name: af_sarah }
  cheese/cheesy: { name: af_sarah }
  think/sink: { name: af_sarah }
  correct/collect: { name: af_sarah }
  work/walk: { name: af_sarah }
  pray/play: { name: af_sarah }
  cap/cab: { name: af_sarah }
  said/sad: { name: af_sarah }
  sleep/slip: { name: af_sarah }
  very/berry: { name: af_sarah, blend: { phonemes: [ bˈɛɹi, vˈɛɹi ], weight: -0.5 } }
  foot/put: { name: af_sarah }
  pool/pull: { name: af_sarah }
  see/she: { name: af_sarah }
  price/prize: { name: af_sarah }
  coat/caught: { name: af_sarah }
  rock/lock: { name: af_sarah }
  lend/land: { name: af_sarah }
  feet/fit: { name: af_sarah }
  year/ear: { name: af_sarah }
  fast/past: { name: af_sarah }
  shut/shot: { name: af_sarah }
  crowd/cloud: { name: af_sarah }
  zone/Joan: { name: af_sarah }
  write/ride: { name: af_sarah }
  mouth/mouse: { name: af_sarah }
  men/man: { name: af_sarah }
  dear/deal: { name: af_sarah }
  eat/it: { name: af_sarah }
  catch/catchy: { name: af_sarah }
  Luke/look: { name: af_sarah }
  wife/wipe: { name: af_sarah }
  vet/bet: { name: af_sarah }
  quick/kick: { name: af_sarah }
  heart/hard: { name: af_sarah }
  read/lead: { name: af_sarah }
  head/had: { name: af_sarah }
  arrive/alive: { name: af_sarah }
  feel/fill: { name: af_sarah }
  those/doze: { name: af_sarah }
  low/law: { name: af_sarah }
  face/pace: { name: af_sarah }
  free/flea: { name: af_sarah }
  same/shame: { name: af_sarah }
  ice/eyes: { name: af_sarah }
  pen/pan: { name: af_sarah }
  reach/rich: { name: af_sarah }
  fool/full: { name: af_sarah }
  thing/sing: { name: af_sarah }
  nut/not: { name: af_sarah }
  file/pile: { name: af_sarah }
  half/have: { name: af_kore }
  van/ban: { name: af_sarah }
  rain/lane: { name: af_sarah }
  dead/dad: { name: af_sarah }
  more/mall: { name: af_sarah }
  worm/warm: { name: af_sarah }
  fish/fishy: { name: af_sarah }
  cheap/chip: { name: af_sarah }
  fry/fly: { name: af_sarah }
  pick/pig: { name: af_sarah }
  fair/pair: { name: af_sarah }
  end/and: { name: af_sarah }
  boat/bought: { name: af_sarah }
  pirate/pilot: { name: af_sarah }
  pays/page: { name: af_sarah }
  suit/soot: { name: af_sarah }
  least/list: { name: af_sarah }
  neat/need: { name: af_sarah }
  seats/sheets: { name: af_sarah }
  thin/sin: { name: af_sarah }
  rate/late: { name: af_sarah }
  beef/beep: { name: af_sarah }
  left/laughed: { name: af_sarah }
  vase/base: { name: af_sarah }
  grow/glow: { name: af_sarah }
  stuck/stock: { name: af_sarah }
  heel/hill: { name: af_sarah }
  there/dare: { name: af_sarah }
  bus/buzz: { name: af_sarah }
  hour/owl: { name: af_sarah }
  push/pushy: { name: af_sarah }
  fashion/passion: { name: af_sarah }
  pet/pat: { name: af_sarah }
  stewed/stood: { name: af_sarah }
  white/wide: { name: af_sarah }
  beat/bit: { name: af_sarah }
  bowl/ball: { name: af_sarah }
  woke/oak: { name: af_sarah }
  rent/lent: { name: af_sarah }
  send/sand: { name: af_sarah }
  four/pour: { name: af_sarah }
  present/pleasant: { name: af_sarah }
  worth/worse: { name: af_sarah }
  curve/curb: { name: af_sarah }
  sight/side: { name: af_sarah }
  boring/bowling: { name: af_sarah }
  steal/still: { name: af_sarah }
  so/show: { name: af_sarah }
  bet/bat: { name: af_sarah }
  shirts/shorts: { name: af_sarah }
  leaf/leap: { name: af_sarah }
  bucks/box: { name: af_sarah }
  place/plays: { name: af_kore }
  who'd/hood: { name: af_sarah }
  fire/file: { name: af_sarah }
  heat/hit: { name: af_sarah }
  ease/easy: { name: af_sarah }
  race/lace: { name: af_sarah }
  stays/stage: { name: af_sarah }
  ten/tan: { name: af_sarah }
  fright/flight: { name: af_sarah }
  coast/cost: { name: af_sarah }
  hurt/heard: { name: af_sarah }
  laugh/lap: { name: af_sarah }
  path/pass: { name: af_sarah }
  though/dough: { name: af_sarah }
  wheel/will: { name: af_sarah }
  vent/bent: { name: af_sarah }
  met/mat: { name: af_sarah }
  peace/peas: { name: af_sarah }
  fail/pale: { name: af_sarah }
  shooed/should: { name: af_sarah }
  red/led: { name: af_sarah }
  green/grin: { name: af_sarah }
  yeast/east: { name: af_sarah }
  hearing/healing: { name: af_sarah }
  bend/band: { name: af_sarah }
  brand/bland: { name: af_sarah }
  sort/short: { name: af_sarah }
  cart/card: { name: af_sarah }
  duck/dock: { name: af_sarah }
  tower/towel: { name: af_sarah }
  touch/touchy: { name: af_sarah }
  fried/pride: { name: af_sarah }
  cold/called: { name: af_sarah }
  deep/dip: { name: af_sarah }
  better/batter: { name: af_sarah }
  thumb/sum: { name: af_sarah }
  vending/bending: { name: af_sarah }
  bright/bride: { name: af_heart }
  pooled/pulled: { name: af_sarah, blend: { phonemes: [ pˈʊld, pˈuld ], weight: -0.5 } }
  royal/loyal: { name: af_sarah }
  faint/paint: { name: af_sarah }
  brush/blush: { name: af_sarah }
  peel/pill: { name: af_sarah }
  swoop/soup: { name: af_sarah }
  gem/jam: { name: af_sarah }
  proof/prove: { name: af_sarah }
  turn/torn: { name: af_sarah }
  ways/wage: { name: af_sarah }
  breathe/breed: { name: af_sarah, blend: { phonemes: [ bɹˈid, bɹˈið ], weight: -0.5 } }
  fact/pact: { name: af_sarah }
  meal/mill: { name: af_sarah }
  pedal/paddle: { name: af_sarah }
  batch/badge: { name: af_sarah }
  bury/belly: { name: af_sarah }
  lease/leash: { name: af_sarah }
  wonder/wander: { name: af_sarah }
  wire/while: { name: af_sarah }
  edge/edgy: { name: af_sarah }
  pose/pause: { name: af_sarah }
  theme/seem: { name: af_sarah }
  vow/bow: { name: af_sarah }
  cooed/could: { name: af_sarah }
  rake/lake: { name: af_sarah }
  cuff/cup: { name: af_sarah }
  frame/flame: { name: af_sarah }
  reason/risen: { name: af_sarah }
  celery/salary: { name: af_sarah, blend: { phonemes: [ sˈæləɹi, sˈɛləɹi ], weight: -0.9 } }
  great/grade: { name: af_sarah }
examples:
  see: af_sarah
  sit: af_sarah
  day: af_sarah
  red: af_sarah
  cat: af_sarah
  hot: af_sarah
  saw: af_sarah
  go: af_sarah
  book: af_sarah
  food: af_sarah
  cup: af_sarah
  about: af_sarah
  bird: af_sarah
  time: af_sarah
  now: af_sarah
  boy: af_sarah
  pen: af_sarah
  big: af_sarah
  ten: af_sarah
  dog: af_sarah
  key: af_sarah
  game: af_sarah
  fish: af_sarah
  voice: af_sarah
  three: af_sarah
  this: af_sarah
  sun: af_sarah
  zoo: af_kore
  shoe: af_sarah
  measure: af_sarah
  hat: af_sarah
  chair: af_sarah
  job: af_sarah
  moon: af_sarah
  name: af_sarah
  song: af_sarah
  light: af_sarah
  right: af_sarah
  wood: af_sarah
  yes: af_sarah
