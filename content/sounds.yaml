# The Sound Dictionary, in display order. Ids follow ARPAbet. A tip has at most 120 characters.
# isAbsentInKorean: no Korean sound or allophone is close enough to stand in for it.

- id: iy
  ipa: i
  category: vowel
  exampleWord: see
  tip: Spread your lips as in a smile and hold your tongue high, forward and tense.
  tipKo: 웃듯이 입술을 양옆으로 당기고, 혀를 앞쪽으로 높이 올려 힘 있게 ‘이’ 해요.
  isAbsentInKorean: false

- id: ih
  ipa: ɪ
  category: vowel
  exampleWord: sit
  tip: Relax your lips and let your tongue sit a little lower than for /i/. Keep it short.
  tipKo: 입술과 혀의 힘을 빼고, ‘이’보다 혀를 조금 낮춰 ‘이’와 ‘에’ 사이 소리를 짧게 내요.
  isAbsentInKorean: true

- id: ey
  ipa: eɪ
  category: vowel
  exampleWord: day
  tip: Start with your tongue forward at mid height, then glide it up toward /ɪ/ in one beat.
  tipKo: ‘에’에서 시작해 혀를 ‘이’ 쪽으로 미끄러지듯 올려요. 끊지 말고 한 박자로 이어요.
  isAbsentInKorean: true

- id: eh
  ipa: ɛ
  category: vowel
  exampleWord: red
  tip: Open your jaw halfway, with your tongue forward and your lips relaxed. Keep it short.
  tipKo: 입을 반쯤 벌리고 혀를 앞쪽에 둔 채, 힘을 빼고 짧게 ‘에’ 해요.
  isAbsentInKorean: false

- id: ae
  ipa: æ
  category: vowel
  exampleWord: cat
  tip: Drop your jaw, spread your lips and push your tongue low and forward. Hold it longer than /ɛ/.
  tipKo: 턱을 크게 내리고 입술을 양옆으로 당겨요. 혀를 낮게 앞으로 밀고 ‘애’보다 길게 내요.
  isAbsentInKorean: true

- id: aa
  ipa: ɑ
  category: vowel
  exampleWord: hot
  tip: Open wide, with your tongue low and back. Do not round your lips.
  tipKo: 입을 크게 벌리고 혀를 뒤쪽으로 낮춰 ‘아’ 해요. 철자가 o여도 입술은 오므리지 않아요.
  isAbsentInKorean: false

- id: ao
  ipa: ɔ
  category: vowel
  exampleWord: saw
  tip: Drop your jaw, pull your tongue low and back, and round your lips a little. Hold them still.
  tipKo: 턱을 내리고 혀를 뒤로 당긴 뒤 입술을 살짝만 둥글게 해요. ‘오’보다 크게 벌린 채 유지해요.
  isAbsentInKorean: true

- id: ow
  ipa: oʊ
  category: vowel
  exampleWord: go
  tip: Start with your tongue back at mid height, then raise it as your lips close to a small circle.
  tipKo: ‘오’에서 시작해 입술을 점점 오므리며 혀 뒤쪽을 ‘우’ 쪽으로 올려요. 한 박자로 이어요.
  isAbsentInKorean: true

- id: uh
  ipa: ʊ
  category: vowel
  exampleWord: book
  tip: Round your lips loosely and keep the back of your tongue a little lower than for /u/. Keep it short.
  tipKo: 입술을 내밀지 말고 힘을 빼요. ‘우’보다 혀를 조금 낮춰 ‘우’와 ‘으’ 사이 소리를 짧게 내요.
  isAbsentInKorean: true

- id: uw
  ipa: u
  category: vowel
  exampleWord: food
  tip: Push your lips into a small, tight circle and raise the back of your tongue high.
  tipKo: 입술을 작고 동그랗게 내밀고, 혀 뒤쪽을 높이 올려 힘 있게 ‘우’ 해요.
  isAbsentInKorean: false

- id: ah
  ipa: ʌ
  category: vowel
  exampleWord: cup
  tip: Open your jaw halfway and rest your tongue just behind the center, lips relaxed. Keep it short.
  tipKo: 입을 반쯤 벌리고 입술의 힘을 빼요. ‘어’보다 혀를 조금 앞에 두고 짧게 내요.
  isAbsentInKorean: false

- id: ax
  ipa: ə
  category: vowel
  exampleWord: about
  tip: Barely open your mouth and rest your tongue in the center. It is always short and unstressed.
  tipKo: 입을 살짝만 벌리고 혀를 가운데에 편히 둬요. 강세 없이 ‘어’와 ‘으’ 사이 소리를 약하게 내요.
  isAbsentInKorean: true

- id: er
  ipa: ɝ
  category: vowel
  exampleWord: bird
  tip: Bunch your tongue up and back without letting the tip touch, and flare your lips. Hold one sound.
  tipKo: 혀끝이 닿지 않게 혀를 뒤로 당겨 올리고 입술을 살짝 내밀어요. 처음부터 끝까지 한 소리예요.
  isAbsentInKorean: true

- id: ay
  ipa: aɪ
  category: vowel
  exampleWord: time
  tip: Start wide open with your tongue low, then close your jaw and glide toward /ɪ/ in one beat.
  tipKo: 입을 크게 벌린 ‘아’에서 턱과 혀를 ‘이’ 쪽으로 올려요. 앞은 길게, 뒤는 약하게 한 박자로 내요.
  isAbsentInKorean: true

- id: aw
  ipa: aʊ
  category: vowel
  exampleWord: now
  tip: Start wide open with your tongue low, then round your lips and glide toward /ʊ/ in one beat.
  tipKo: 입을 크게 벌린 ‘아’에서 입술을 오므리며 혀 뒤쪽을 ‘우’ 쪽으로 올려요. 한 박자로 이어요.
  isAbsentInKorean: true

- id: oy
  ipa: ɔɪ
  category: vowel
  exampleWord: boy
  tip: Start with round lips and your tongue back, then spread your lips and glide toward /ɪ/ in one beat.
  tipKo: 입술을 둥글게 한 ‘오’에서 입술을 펴며 혀를 ‘이’ 쪽으로 밀어요. 한 박자로 이어요.
  isAbsentInKorean: true

- id: p
  ipa: p
  category: consonant
  exampleWord: pen
  tip: Press both lips together, then pop them open with a puff of air. Add no vowel at the end of a word.
  tipKo: 두 입술을 붙였다가 ‘ㅍ’처럼 터뜨려요. 단어 끝에서는 ‘프’처럼 ‘으’를 붙이지 않아요.
  isAbsentInKorean: false

- id: b
  ipa: b
  category: consonant
  exampleWord: big
  tip: Press both lips together, start your voice, then open them without a puff of air.
  tipKo: 두 입술을 붙인 채 목을 먼저 울리고, 바람이 터지지 않게 부드럽게 떼요.
  isAbsentInKorean: false

- id: t
  ipa: t
  category: consonant
  exampleWord: ten
  tip: Press your tongue tip on the ridge behind your upper teeth, then release it with a puff of air.
  tipKo: 혀끝을 윗니 뒤 잇몸에 붙였다가 ‘ㅌ’처럼 터뜨려요. 단어 끝에 ‘으’를 붙이지 않아요.
  isAbsentInKorean: false

- id: d
  ipa: d
  category: consonant
  exampleWord: dog
  tip: Press your tongue tip on the ridge behind your upper teeth and release it with your voice on.
  tipKo: 혀끝을 윗니 뒤 잇몸에 붙이고 목을 울리면서 떼요. 혀가 이 사이로 나오지 않아요.
  isAbsentInKorean: false

- id: k
  ipa: k
  category: consonant
  exampleWord: key
  tip: Press the back of your tongue on the soft palate, then release it with a puff of air.
  tipKo: 혀 뒤쪽을 입천장 안쪽에 붙였다가 ‘ㅋ’처럼 터뜨려요. 단어 끝에 ‘으’를 붙이지 않아요.
  isAbsentInKorean: false

- id: g
  ipa: g
  category: consonant
  exampleWord: game
  tip: Press the back of your tongue on the soft palate and release it with your voice on.
  tipKo: 혀 뒤쪽을 입천장 안쪽에 붙이고, 목을 울리면서 부드럽게 떼요.
  isAbsentInKorean: false

- id: f
  ipa: f
  category: consonant
  exampleWord: fish
  tip: Rest your upper teeth on your lower lip and blow steadily. Do not let your lips meet.
  tipKo: 윗니를 아랫입술에 살짝 대고 그 틈으로 바람을 내보내요. 두 입술은 붙이지 않아요.
  isAbsentInKorean: true

- id: v
  ipa: v
  category: consonant
  exampleWord: voice
  tip: Rest your upper teeth on your lower lip and blow with your voice on, until the lip buzzes.
  tipKo: 윗니를 아랫입술에 살짝 대고 목을 울리며 바람을 내보내요. 입술이 간질간질하면 맞아요.
  isAbsentInKorean: true

- id: th
  ipa: θ
  category: consonant
  exampleWord: three
  tip: Put your tongue tip lightly between your teeth and blow softly, without a hiss.
  tipKo: 혀끝을 윗니와 아랫니 사이에 살짝 내밀고, 그 틈으로 바람만 부드럽게 내보내요.
  isAbsentInKorean: true

- id: dh
  ipa: ð
  category: consonant
  exampleWord: this
  tip: Put your tongue tip lightly between your teeth and let it buzz with your voice. Keep the air moving.
  tipKo: 혀끝을 이 사이에 살짝 내밀고 목을 울려요. ‘ㄷ’처럼 막지 말고 바람을 계속 흘려요.
  isAbsentInKorean: true

- id: s
  ipa: s
  category: consonant
  exampleWord: sun
  tip: Hold your tongue tip close to the ridge behind your upper teeth and hiss, with your lips flat.
  tipKo: 혀끝을 윗잇몸 가까이 두고 ‘ㅆ’처럼 날카롭게 바람을 내요. ‘이’ 앞에서도 ‘시’가 되지 않게 해요.
  isAbsentInKorean: false

- id: z
  ipa: z
  category: consonant
  exampleWord: zoo
  tip: Hold your tongue as for /s/ and buzz like a bee. Do not let the tip touch the ridge.
  tipKo: /s/의 혀 모양 그대로 목을 울려 벌 소리처럼 내요. ‘ㅈ’처럼 혀를 붙이지 않아요.
  isAbsentInKorean: true

- id: sh
  ipa: ʃ
  category: consonant
  exampleWord: shoe
  tip: Push your lips forward, lift your tongue just behind the ridge and blow, as if hushing someone.
  tipKo: 입술을 둥글게 내밀고 혀를 /s/보다 조금 뒤로 올려요. 조용히 하라고 ‘쉬’ 할 때처럼 바람을 내요.
  isAbsentInKorean: true

- id: zh
  ipa: ʒ
  category: consonant
  exampleWord: measure
  tip: Hold your tongue and lips as for /ʃ/ and add your voice. Do not let your tongue block the air.
  tipKo: /ʃ/의 혀와 입술 모양 그대로 목을 울려요. 혀로 바람을 막지 않아요.
  isAbsentInKorean: true

- id: hh
  ipa: h
  category: consonant
  exampleWord: hat
  tip: Shape your tongue and lips for the next vowel and breathe out, as if fogging a window.
  tipKo: 혀와 입술은 뒤에 올 모음 모양으로 두고, 유리창에 입김을 불듯 숨을 내쉬어요.
  isAbsentInKorean: false

- id: ch
  ipa: tʃ
  category: consonant
  exampleWord: chair
  tip: Push your lips forward, press your tongue just behind the ridge, then release it into /ʃ/.
  tipKo: 입술을 내밀고 혀를 윗잇몸 바로 뒤에 붙였다가 ‘ㅊ’처럼 터뜨려요. 끝에 ‘이’를 붙이지 않아요.
  isAbsentInKorean: false

- id: jh
  ipa: dʒ
  category: consonant
  exampleWord: job
  tip: Push your lips forward, press your tongue just behind the ridge and release it with your voice on.
  tipKo: 입술을 내밀고 혀를 윗잇몸 바로 뒤에 붙였다가 목을 울리며 떼요. 끝에 ‘이’를 붙이지 않아요.
  isAbsentInKorean: false

- id: m
  ipa: m
  category: consonant
  exampleWord: moon
  tip: Close your lips, rest your tongue and hum through your nose.
  tipKo: 두 입술을 붙이고 혀는 편히 둔 채, ‘ㅁ’처럼 코로 소리를 울려요.
  isAbsentInKorean: false

- id: "n"
  ipa: "n"
  category: consonant
  exampleWord: name
  tip: Press your tongue tip on the ridge behind your upper teeth and hum through your nose.
  tipKo: 혀끝을 윗니 뒤 잇몸에 붙이고, ‘ㄴ’처럼 코로 소리를 울려요.
  isAbsentInKorean: false

- id: ng
  ipa: ŋ
  category: consonant
  exampleWord: song
  tip: Press the back of your tongue on the soft palate, keep the tip down and hum through your nose.
  tipKo: 혀 뒤쪽을 입천장 안쪽에 붙이고, 받침 ‘ㅇ’처럼 코로 소리를 울려요.
  isAbsentInKorean: false

- id: l
  ipa: l
  category: consonant
  exampleWord: light
  tip: Hold your tongue tip on the ridge behind your upper teeth and let your voice flow around its sides.
  tipKo: 혀끝을 윗니 뒤 잇몸에 붙인 채 혀 양옆으로 소리를 흘려요. ‘빨리’의 ‘ㄹㄹ’과 비슷해요.
  isAbsentInKorean: false

- id: r
  ipa: r
  category: consonant
  exampleWord: right
  tip: Round your lips a little and pull your tongue back with the tip raised. The tip touches nothing.
  tipKo: 입술을 살짝 오므리고 혀끝을 들어 뒤로 당겨요. 혀끝이 입천장에 닿으면 안 돼요.
  isAbsentInKorean: true

- id: w
  ipa: w
  category: consonant
  exampleWord: wood
  tip: Round your lips tightly with the back of your tongue high, then open quickly into the vowel.
  tipKo: 입술을 ‘우’보다 더 좁게 오므리고 혀 뒤쪽을 올렸다가, 재빨리 풀며 모음으로 넘어가요.
  isAbsentInKorean: false

- id: "y"
  ipa: j
  category: consonant
  exampleWord: yes
  tip: Raise the middle of your tongue even higher than for /i/, then slide quickly into the vowel.
  tipKo: 혀 가운데를 ‘이’보다 더 입천장 가까이 올렸다가, 미끄러지듯 내리며 모음으로 넘어가요.
  isAbsentInKorean: false
