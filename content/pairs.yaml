# The course, one entry a day, in order.
#
# words, ipa, meanings: word A, then word B. IPA is General American. A meaning gives the sense that
#   the sentence uses, or the literal sense inside an idiom.
# contrast: an id in contrasts.yaml.
# sounds: ids in sounds.yaml, word A's and then word B's. One id where a word only lacks a sound.
# kind: idiom or proverb if the sentence is built on an established one, otherwise conversation.
# sentence: *word* is stressed, | is a phrase break of about 300 ms, the closing ↘ or ↗ is the final
#   tone, and live{lɪv} fixes the IPA of a word that has two pronunciations. Write numbers as words.

- words: [right, light]
  ipa: [raɪt, laɪt]
  meanings: [오른쪽으로, 신호등]
  contrast: r-l-initial
  sounds: [r, l]
  kind: conversation
  sentence: "Turn *right* at the next *light*, | and you *can't* *miss* it. ↘"
  translation: 다음 신호등에서 우회전하면 바로 보일 거예요.

- words: [coffee, copy]
  ipa: [ˈkɔfi, ˈkɑpi]
  meanings: [커피, 복사본]
  contrast: f-p
  sounds: [f, p]
  kind: conversation
  sentence: "While I make a *copy*, | could you *get* us some *coffee*? ↗"
  translation: 제가 복사하는 동안 커피 좀 가져다주실래요?

- words: [vote, boat]
  ipa: [voʊt, boʊt]
  meanings: [투표, 배]
  contrast: v-b
  sounds: [v, b]
  kind: idiom
  sentence: "We're *all* in the same *boat*, | so let's *take* a *vote*. ↘"
  translation: 우리 모두 한배를 탔으니 투표로 정해요.

- words: [leave, live]
  ipa: [liv, lɪv]
  meanings: [떠나다, 살다]
  contrast: iy-ih
  sounds: [iy, ih]
  kind: conversation
  sentence: "Once you *live{lɪv}* by the *ocean*, | you *never* want to *leave*. ↘"
  translation: 바닷가에 한번 살아 보면 절대 떠나고 싶지 않을 거예요.

- words: [grass, glass]
  ipa: [græs, glæs]
  meanings: [잔디, 유리]
  contrast: r-l-cluster
  sounds: [r, l]
  kind: conversation
  sentence: "*Watch* your *step*; | there's broken *glass* in the *grass*. ↘"
  translation: 잔디밭에 깨진 유리가 있으니 발밑을 조심하세요.

- words: [back, bag]
  ipa: [bæk, bæg]
  meanings: ["도로, 제자리에", "자루, 가방"]
  contrast: final-voicing
  sounds: [k, g]
  kind: idiom
  sentence: "Once the *cat* is out of the *bag*, | you *can't* put it *back*. ↘"
  translation: 비밀은 한번 새어 나가면 주워 담을 수 없어요.

- words: [fork, pork]
  ipa: [fɔrk, pɔrk]
  meanings: [포크, 돼지고기]
  contrast: f-p
  sounds: [f, p]
  kind: conversation
  sentence: "This *pork* is so *tender*, | you can *cut* it with a *fork*. ↘"
  translation: 이 돼지고기는 어찌나 연한지 포크로도 잘려요.

- words: [guess, gas]
  ipa: [gɛs, gæs]
  meanings: ["~인 것 같다", 휘발유]
  contrast: eh-ae
  sounds: [eh, ae]
  kind: conversation
  sentence: "We're *almost* out of *gas*, | so I *guess* we'd better *stop*. ↘"
  translation: 기름이 거의 떨어져서 차를 세워야 할 것 같아요.

- words: [wrong, long]
  ipa: [rɔŋ, lɔŋ]
  meanings: [잘못된, 긴]
  contrast: r-l-initial
  sounds: [r, l]
  kind: idiom
  sentence: "To make a *long* story *short*, | we got on the *wrong* *train*. ↘"
  translation: 간단히 말하자면, 기차를 잘못 탔어요.

- words: [thick, sick]
  ipa: [θɪk, sɪk]
  meanings: [두꺼운, 아픈]
  contrast: th-s
  sounds: [th, s]
  kind: conversation
  sentence: "Put on a *thick* *jacket*, | or you're going to get *sick*. ↘"
  translation: 두꺼운 재킷을 안 입으면 병나겠어요.

- words: [seat, sit]
  ipa: [sit, sɪt]
  meanings: [자리, 앉다]
  contrast: iy-ih
  sounds: [iy, ih]
  kind: conversation
  sentence: "If this *seat* isn't *taken*, | may I *sit* here? ↗"
  translation: 빈자리면 여기 앉아도 될까요?

- words: [vest, best]
  ipa: [vɛst, bɛst]
  meanings: [조끼, 가장 잘]
  contrast: v-b
  sounds: [v, b]
  kind: conversation
  sentence: "*Which* of these ties goes *best* with my gray *vest*? ↘"
  translation: 이 넥타이 중에 어느 게 제 회색 조끼와 가장 잘 어울려요?

- words: [sign, shine]
  ipa: [saɪn, ʃaɪn]
  meanings: [간판, "햇빛, 맑은 날씨"]
  contrast: s-sh
  sounds: [s, sh]
  kind: idiom
  sentence: "*Rain* or *shine*, | we put the *sign* out every *morning*. ↘"
  translation: 비가 오나 눈이 오나 아침마다 간판을 내놓아요.

- words: [color, collar]
  ipa: [ˈkʌlɚ, ˈkɑlɚ]
  meanings: [색, 옷깃]
  contrast: ah-aa
  sounds: [ah, aa]
  kind: conversation
  sentence: "I *love* the *color*, | but the *collar* is a little *tight*. ↘"
  translation: 색은 정말 마음에 드는데 옷깃이 좀 조여요.
