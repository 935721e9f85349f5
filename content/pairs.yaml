# The course, one entry a day, in order.
#
# words, ipa, meanings: word A, then word B. IPA is General American. A meaning gives the common
#   sense first, then the sentence's if that differs.
# contrast: an id in contrasts.yaml.
# sounds: ids in sounds.yaml, word A's and then word B's. One id where a word only lacks a sound.
# kind: idiom or proverb if the sentence is built on an established one, otherwise conversation.
# sentence: *word* is stressed, | is a phrase break of about 300 ms, the closing ↘ or ↗ is the final
#   tone, and live{lɪv} fixes the IPA of a word that has two pronunciations. Write numbers as words.

- words: [right, light]
  ipa: [raɪt, laɪt]
  meanings: ["오른쪽, 맞는", "빛, 신호등"]
  contrast: r-l-initial
  sounds: [r, l]
  kind: conversation
  sentence: "Turn *right* at the next *light*, | and you can't *miss* it. ↘"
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
  meanings: [투표하다, 배]
  contrast: v-b
  sounds: [v, b]
  kind: idiom
  sentence: "I hate to *rock* the *boat*, | but I *have* to vote *against* it. ↘"
  translation: 괜히 분란을 일으키기는 싫지만, 저는 반대표를 던져야겠어요.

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
  meanings: ["뒤, 제자리로", "가방, 자루"]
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
  meanings: ["추측하다, ~ 같다", "가스, 휘발유"]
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
  translation: 두꺼운 재킷을 안 입으면 감기 걸려요.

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
  meanings: [조끼, "최고의, 가장 잘"]
  contrast: v-b
  sounds: [v, b]
  kind: conversation
  sentence: "*Which* of these ties goes *best* with my gray *vest*? ↘"
  translation: 이 넥타이 중에 어느 게 제 회색 조끼와 가장 잘 어울려요?

- words: [sign, shine]
  ipa: [saɪn, ʃaɪn]
  meanings: ["안내판, 간판", "빛나다, 맑은 날씨"]
  contrast: s-sh
  sounds: [s, sh]
  kind: idiom
  sentence: "The *sign* says the market is *open*, | *rain* or *shine*. ↘"
  translation: 안내판을 보니 시장은 날씨에 상관없이 연대요.

- words: [color, collar]
  ipa: [ˈkʌlɚ, ˈkɑlɚ]
  meanings: [색, 옷깃]
  contrast: ah-aa
  sounds: [ah, aa]
  kind: conversation
  sentence: "I *love* the *color*, | but the *collar* is a little *tight*. ↘"
  translation: 색은 정말 마음에 드는데 옷깃이 좀 조여요.

- words: [sheep, ship]
  ipa: [ʃip, ʃɪp]
  meanings: [양, 배]
  contrast: iy-ih
  sounds: [iy, ih]
  kind: conversation
  sentence: "The *ship* rocked all *night*, | so I just lay there *counting* *sheep*. ↘"
  translation: 배가 밤새 흔들려서 잠을 못 이루고 누워만 있었어요.

- words: [bed, bad]
  ipa: [bɛd, bæd]
  meanings: [침대, 나쁜]
  contrast: eh-ae
  sounds: [eh, ae]
  kind: conversation
  sentence: "If your cold is that *bad*, | you should *stay* in *bed*. ↘"
  translation: 감기가 그렇게 심하면 누워서 쉬어야죠.

- words: [fan, pan]
  ipa: [fæn, pæn]
  meanings: ["선풍기, 환풍기", 프라이팬]
  contrast: f-p
  sounds: [f, p]
  kind: conversation
  sentence: "Before you heat the *pan*, | *please* turn on the *fan*. ↘"
  translation: 프라이팬을 달구기 전에 환풍기를 켜 주세요.

- words: [road, load]
  ipa: [roʊd, loʊd]
  meanings: [길, 짐을 싣다]
  contrast: r-l-initial
  sounds: [r, l]
  kind: idiom
  sentence: "As soon as we *load* the *car*, | we can *hit* the *road*. ↘"
  translation: 차에 짐만 실으면 바로 출발할 수 있어요.

- words: [safe, save]
  ipa: [seɪf, seɪv]
  meanings: [안전한, 저장하다]
  contrast: final-voicing
  sounds: [f, v]
  kind: proverb
  sentence: "*Save* your work *often*; | it's better to be *safe* than *sorry*. ↘"
  translation: 나중에 후회하느니 조심하는 게 나으니까 자주 저장하세요.

- words: [they, day]
  ipa: [ðeɪ, deɪ]
  meanings: ["그들, 사람들", 하루]
  contrast: dh-d
  sounds: [dh, d]
  kind: proverb
  sentence: "You know what they *say*: | *Rome* wasn't built in a *day*. ↘"
  translation: 로마는 하루아침에 이루어지지 않았다고들 하잖아요.

- words: [cheese, cheesy]
  ipa: [tʃiz, ˈtʃizi]
  meanings: [치즈, "유치한, 진부한"]
  contrast: final-vowel
  sounds: [iy]
  kind: conversation
  sentence: "I *know* it's a little *cheesy*, | but *everybody* say *cheese*! ↘"
  translation: 좀 유치한 건 알지만, 다 같이 ‘치즈’ 하세요!

- words: [think, sink]
  ipa: [θɪŋk, sɪŋk]
  meanings: [생각하다, 가라앉다]
  contrast: th-s
  sounds: [th, s]
  kind: idiom
  sentence: "There's no time to *think* in this job; | it's *sink* or *swim*. ↘"
  translation: 이 일은 생각할 틈도 없어서 죽든 살든 알아서 해내야 해요.

- words: [correct, collect]
  ipa: [kəˈrɛkt, kəˈlɛkt]
  meanings: ["맞는, 바로잡다", 모으다]
  contrast: r-l-medial
  sounds: [r, l]
  kind: conversation
  sentence: "*Correct* me if I'm *wrong*, | but don't you *collect* old *coins*? ↗"
  translation: 제가 잘못 알았을 수도 있는데, 옛날 동전 모으지 않으세요?

- words: [work, walk]
  ipa: [wɝk, wɔk]
  meanings: ["일, 직장", 걷다]
  contrast: er-ao
  sounds: [er, ao]
  kind: conversation
  sentence: "When the *weather* is nice, | do you *walk* to *work*? ↗"
  translation: 날씨가 좋으면 걸어서 출근하세요?

- words: [pray, play]
  ipa: [preɪ, pleɪ]
  meanings: [기도하다, 놀다]
  contrast: r-l-cluster
  sounds: [r, l]
  kind: conversation
  sentence: "Let's *pray* for good *weather*, | so the kids can *play* *outside*. ↘"
  translation: 아이들이 밖에서 놀 수 있게 날씨가 좋기를 기도해요.

- words: [cap, cab]
  ipa: [kæp, kæb]
  meanings: [모자, 택시]
  contrast: final-voicing
  sounds: [p, b]
  kind: conversation
  sentence: "Oh *no*, | did I leave my *cap* in the *cab*? ↗"
  translation: 아이고, 제가 택시에 모자를 두고 내렸나요?

- words: [said, sad]
  ipa: [sɛd, sæd]
  meanings: [말했다, 슬픈]
  contrast: eh-ae
  sounds: [eh, ae]
  kind: conversation
  sentence: "She *said* she was *fine*, | but she *looked* a little *sad*. ↘"
  translation: 말로는 괜찮다고 했지만 조금 슬퍼 보였어요.

- words: [sleep, slip]
  ipa: [slip, slɪp]
  meanings: [잠, 미끄러지다]
  contrast: iy-ih
  sounds: [iy, ih]
  kind: idiom
  sentence: "When I don't get enough *sleep*, | things *slip* my *mind*. ↘"
  translation: 잠이 부족하면 자꾸 깜빡깜빡해요.

- words: [very, berry]
  ipa: [ˈvɛri, ˈbɛri]
  meanings: [아주, 베리(딸기류)]
  contrast: v-b
  sounds: [v, b]
  kind: conversation
  sentence: "This *berry* smoothie is *very* good; | do you want a *sip*? ↗"
  translation: 이 베리 스무디 아주 맛있는데, 한 모금 마셔 볼래요?

- words: [foot, put]
  ipa: [fʊt, pʊt]
  meanings: [발, 놓다]
  contrast: f-p
  sounds: [f, p]
  kind: idiom
  sentence: "It's your *first* *interview*, | so put your *best* foot *forward*. ↘"
  translation: 첫 면접이니까 가장 좋은 모습을 보여 주세요.

- words: [pool, pull]
  ipa: [pul, pʊl]
  meanings: [수영장, 당기다]
  contrast: uw-uh
  sounds: [uw, uh]
  kind: conversation
  sentence: "Before it *rains*, | can you help me *pull* the cover over the *pool*? ↗"
  translation: 비 오기 전에 수영장 덮개 씌우는 것 좀 도와줄래요?

- words: [see, she]
  ipa: [si, ʃi]
  meanings: [보다, 그녀]
  contrast: s-sh
  sounds: [s, sh]
  kind: idiom
  sentence: "*She* and I are *close{kloʊs}*, | but we don't always *see* eye to *eye*. ↘"
  translation: 그 친구와 친하긴 하지만 늘 의견이 맞는 건 아니에요.

- words: [price, prize]
  ipa: [praɪs, praɪz]
  meanings: ["가격, 대가", 상]
  contrast: final-voicing
  sounds: [s, z]
  kind: idiom
  sentence: "Success comes at a *price*, | so keep your *eyes* on the *prize*. ↘"
  translation: 성공에는 대가가 따르니 목표만 바라보세요.

- words: [coat, caught]
  ipa: [koʊt, kɔt]
  meanings: [외투, "잡았다, (병에) 걸렸다"]
  contrast: ow-ao
  sounds: [ow, ao]
  kind: conversation
  sentence: "I went out without a *coat*, | and I *caught* a *cold*. ↘"
  translation: 외투도 안 입고 나갔다가 감기에 걸렸어요.

- words: [rock, lock]
  ipa: [rɑk, lɑk]
  meanings: ["바위, 돌", 잠그다]
  contrast: r-l-initial
  sounds: [r, l]
  kind: conversation
  sentence: "Leave the *key* under the *rock* | after you *lock* the *door*. ↘"
  translation: 문을 잠그고 열쇠는 돌 밑에 두세요.

- words: [lend, land]
  ipa: [lɛnd, lænd]
  meanings: [빌려주다, "땅, 착륙하다"]
  contrast: eh-ae
  sounds: [eh, ae]
  kind: idiom
  sentence: "After we *land*, | could you *lend* me a hand with my *bags*? ↗"
  translation: 착륙하면 짐 옮기는 것 좀 도와주실래요?

- words: [feet, fit]
  ipa: [fit, fɪt]
  meanings: [발, (크기가) 맞다]
  contrast: iy-ih
  sounds: [iy, ih]
  kind: conversation
  sentence: "My *feet* are *swollen*, | and these shoes don't *fit* anymore. ↘"
  translation: 발이 부어서 이 신발이 이제 안 맞아요.

- words: [year, ear]
  ipa: [jɪr, ɪr]
  meanings: ["해, 년", 귀]
  contrast: dropped-y
  sounds: ["y"]
  kind: idiom
  sentence: "We have no *vacation* plans this *year*, | so let's *play* it by *ear*. ↘"
  translation: 올해는 휴가 계획이 없으니 그때그때 상황 봐서 정해요.

- words: [fast, past]
  ipa: [fæst, pæst]
  meanings: [빨리, "과거, ~을 지나"]
  contrast: f-p
  sounds: [f, p]
  kind: conversation
  sentence: "The evening went by so *fast*; | is it *really* past *midnight*? ↗"
  translation: 저녁 시간이 순식간에 갔는데, 정말 자정이 넘었어요?

- words: [shut, shot]
  ipa: [ʃʌt, ʃɑt]
  meanings: ["닫다, (눈을) 감은", "발사, 사진 한 장"]
  contrast: ah-aa
  sounds: [ah, aa]
  kind: conversation
  sentence: "My eyes were *shut*, | so could you take *one* more *shot*? ↗"
  translation: 눈을 감아서 그런데 한 장만 더 찍어 주실래요?

- words: [crowd, cloud]
  ipa: [kraʊd, klaʊd]
  meanings: ["군중, 인파", 구름]
  contrast: r-l-cluster
  sounds: [r, l]
  kind: proverb
  sentence: "At least the *rain* kept the *crowd* away; | every *cloud* has a silver *lining*. ↘"
  translation: 비 덕분에 붐비지는 않았으니, 나쁜 일에도 좋은 면은 있는 법이네요.

- words: [zone, Joan]
  ipa: [zoʊn, dʒoʊn]
  meanings: ["구역, 몰입 상태", 조운(여자 이름)]
  contrast: z-jh
  sounds: [z, jh]
  kind: idiom
  sentence: "Don't bother *Joan* right now; | she's *really* in the *zone*. ↘"
  translation: 조운이 한창 몰입하고 있으니 지금은 방해하지 마세요.

- words: [write, ride]
  ipa: [raɪt, raɪd]
  meanings: [쓰다, "타다, 차편"]
  contrast: final-voicing
  sounds: [t, d]
  kind: conversation
  sentence: "If anyone needs a *ride*, | please *write* your *name* here. ↘"
  translation: 차편이 필요한 분은 여기에 이름을 적어 주세요.

- words: [mouth, mouse]
  ipa: [maʊθ, maʊs]
  meanings: [입, 생쥐]
  contrast: th-s
  sounds: [th, s]
  kind: idiom
  sentence: "He *never* opens his *mouth* in class; | he's as *quiet* as a *mouse*. ↘"
  translation: 그 친구는 수업 시간에 입도 안 열고 쥐 죽은 듯 조용해요.

- words: [men, man]
  ipa: [mɛn, mæn]
  meanings: [남자들, 남자]
  contrast: eh-ae
  sounds: [eh, ae]
  kind: idiom
  sentence: "Unlike the other *men* in my *family*, | Dad is a *man* of few *words*. ↘"
  translation: 우리 집안의 다른 남자들과 달리 아빠는 과묵한 분이에요.

- words: [dear, deal]
  ipa: [dɪr, dil]
  meanings: ["소중한, 저런", "거래, 일"]
  contrast: r-l-final
  sounds: [r, l]
  kind: idiom
  sentence: "Oh *dear*, | I didn't *know* it was such a big *deal*. ↘"
  translation: 저런, 그게 그렇게 큰일인 줄 몰랐어요.

- words: [eat, it]
  ipa: [it, ɪt]
  meanings: [먹다, 그것]
  contrast: iy-ih
  sounds: [iy, ih]
  kind: proverb
  sentence: "You *can't* have your *cake* and *eat* it too. ↘"
  translation: 두 마리 토끼를 다 잡을 수는 없어요.

- words: [catch, catchy]
  ipa: [kætʃ, ˈkætʃi]
  meanings: ["잡다, 알아듣다", 귀에 쏙 들어오는]
  contrast: final-vowel
  sounds: [iy]
  kind: conversation
  sentence: "That song is *so* *catchy*; | did you *catch* the *title*? ↗"
  translation: 저 노래 귀에 쏙 들어오는데, 제목 들었어요?

- words: [Luke, look]
  ipa: [luk, lʊk]
  meanings: [루크(남자 이름), 보다]
  contrast: uw-uh
  sounds: [uw, uh]
  kind: proverb
  sentence: "As my uncle *Luke* always says, | *look* before you *leap*. ↘"
  translation: 루크 삼촌이 늘 말씀하시듯, 돌다리도 두들겨 보고 건너세요.

- words: [wife, wipe]
  ipa: [waɪf, waɪp]
  meanings: [아내, 닦다]
  contrast: f-p
  sounds: [f, p]
  kind: conversation
  sentence: "My *wife* clears the *table*, | and I *wipe* it *down*. ↘"
  translation: 아내가 식탁을 치우면 제가 닦아요.

- words: [vet, bet]
  ipa: [vɛt, bɛt]
  meanings: [수의사, "내기, 방책"]
  contrast: v-b
  sounds: [v, b]
  kind: idiom
  sentence: "If your dog won't *eat*, | your best *bet* is to call the *vet*. ↘"
  translation: 강아지가 밥을 안 먹으면 수의사에게 전화하는 게 상책이에요.

- words: [quick, kick]
  ipa: [kwɪk, kɪk]
  meanings: ["빠른, 간단한", "차다, 시작하다"]
  contrast: dropped-w
  sounds: [w]
  kind: conversation
  sentence: "To *kick* things *off*, | let me ask you a *quick* *question*. ↘"
  translation: 먼저 간단한 질문 하나로 시작할게요.

- words: [heart, hard]
  ipa: [hɑrt, hɑrd]
  meanings: ["심장, 마음", "단단한, 어려운"]
  contrast: final-voicing
  sounds: [t, d]
  kind: idiom
  sentence: "Is it *hard* to learn all those *lines* by *heart*? ↗"
  translation: 그 많은 대사를 다 외우려면 힘들어요?

- words: [read, lead]
  ipa: [rid, lid]
  meanings: [읽다, 이끌다]
  contrast: r-l-initial
  sounds: [r, l]
  kind: idiom
  sentence: "If you want your kids to *read{rid}*, | *lead{lid}* by *example*. ↘"
  translation: 아이들이 책을 읽길 바란다면 먼저 모범을 보이세요.

- words: [head, had]
  ipa: [hɛd, hæd]
  meanings: [머리, "가졌다, ~해야 했다"]
  contrast: eh-ae
  sounds: [eh, ae]
  kind: idiom
  sentence: "Without my *notes*, | I *had* to answer off the *top* of my *head*. ↘"
  translation: 메모가 없어서 떠오르는 대로 대답해야 했어요.

- words: [arrive, alive]
  ipa: [əˈraɪv, əˈlaɪv]
  meanings: [도착하다, "살아 있는, 활기찬"]
  contrast: r-l-medial
  sounds: [r, l]
  kind: conversation
  sentence: "When the students *arrive*, | the *whole* town comes *alive*. ↘"
  translation: 학생들이 오면 온 동네에 활기가 돌아요.

- words: [feel, fill]
  ipa: [fil, fɪl]
  meanings: [느끼다, 채우다]
  contrast: iy-ih
  sounds: [iy, ih]
  kind: conversation
  sentence: "If you need *water*, | feel *free* to *fill* your bottle here. ↘"
  translation: 물이 필요하면 여기서 편하게 물병을 채우세요.

- words: [those, doze]
  ipa: [ðoʊz, doʊz]
  meanings: ["그, 저", 졸다]
  contrast: dh-d
  sounds: [dh, d]
  kind: conversation
  sentence: "Whenever I take *those* *pills*, | I *doze* off at my *desk*. ↘"
  translation: 그 약만 먹으면 책상에서 꾸벅꾸벅 졸아요.

- words: [low, law]
  ipa: [loʊ, lɔ]
  meanings: [낮은, 법]
  contrast: ow-ao
  sounds: [ow, ao]
  kind: conversation
  sentence: "Isn't it against the *law* to pay *wages* that *low*? ↗"
  translation: 임금을 그렇게 적게 주면 불법 아니에요?

- words: [face, pace]
  ipa: [feɪs, peɪs]
  meanings: [얼굴, 속도]
  contrast: f-p
  sounds: [f, p]
  kind: idiom
  sentence: "After months of *video* calls, | meeting face to *face* is a nice change of *pace*. ↘"
  translation: 몇 달째 영상 통화만 하다가 직접 만나니 기분 전환이 되네요.

- words: [free, flea]
  ipa: [fri, fli]
  meanings: ["자유로운, 한가한", 벼룩]
  contrast: r-l-cluster
  sounds: [r, l]
  kind: conversation
  sentence: "If you're *free* on *Sunday*, | do you want to go to the *flea* market? ↗"
  translation: 일요일에 시간 되면 벼룩시장에 갈래요?

- words: [same, shame]
  ipa: [seɪm, ʃeɪm]
  meanings: [같은, "창피, 아쉬운 일"]
  contrast: s-sh
  sounds: [s, sh]
  kind: conversation
  sentence: "It's a *shame* we're not in the *same* *class* this year. ↘"
  translation: 올해는 같은 반이 아니라서 아쉬워요.

- words: [ice, eyes]
  ipa: [aɪs, aɪz]
  meanings: [얼음, 눈]
  contrast: final-voicing
  sounds: [s, z]
  kind: conversation
  sentence: "If your *eyes* are *puffy*, | try putting some *ice* on them. ↘"
  translation: 눈이 부었으면 얼음찜질을 해 보세요.

- words: [pen, pan]
  ipa: [pɛn, pæn]
  meanings: [펜, 프라이팬]
  contrast: eh-ae
  sounds: [eh, ae]
  kind: conversation
  sentence: "Can I borrow a *pen* to write down the *brand* of that *pan*? ↗"
  translation: 저 프라이팬 상표를 적어 두려는데 펜 좀 빌려줄래요?

- words: [reach, rich]
  ipa: [ritʃ, rɪtʃ]
  meanings: ["닿다, 닿는 범위", 부유한]
  contrast: iy-ih
  sounds: [iy, ih]
  kind: idiom
  sentence: "Unless you're *rich*, | a house in *this* area is out of *reach*. ↘"
  translation: 부자가 아니면 이 동네 집은 그림의 떡이에요.

- words: [fool, full]
  ipa: [ful, fʊl]
  meanings: ["바보, 속이다", 가득 찬]
  contrast: uw-uh
  sounds: [uw, uh]
  kind: idiom
  sentence: "*Don't* let him *fool* you; | he's *full* of hot *air*. ↘"
  translation: 그 사람 말은 온통 허풍이니까 속지 마세요.

- words: [thing, sing]
  ipa: [θɪŋ, sɪŋ]
  meanings: ["것, 일", 노래하다]
  contrast: th-s
  sounds: [th, s]
  kind: conversation
  sentence: "If there's one *thing* I *can't* do, | it's *sing* in *public*. ↘"
  translation: 제가 딱 하나 못 하는 게 있다면 사람들 앞에서 노래하는 거예요.

- words: [nut, not]
  ipa: [nʌt, nɑt]
  meanings: [견과, "~ 아니다"]
  contrast: ah-aa
  sounds: [ah, aa]
  kind: idiom
  sentence: "This problem is a tough *nut* to *crack*, | but I'm *not* giving *up*. ↘"
  translation: 만만치 않은 문제지만 포기하지 않을 거예요.

- words: [file, pile]
  ipa: [faɪl, paɪl]
  meanings: [서류철, 더미]
  contrast: f-p
  sounds: [f, p]
  kind: conversation
  sentence: "The *file* you need | is at the *bottom* of that *pile*. ↘"
  translation: 찾으시는 서류는 저 더미 맨 아래에 있어요.

- words: [half, have]
  ipa: [hæf, hæv]
  meanings: [절반, 가지고 있다]
  contrast: final-voicing
  sounds: [f, v]
  kind: idiom
  sentence: "If you *have* a good *plan*, | that's *half* the *battle*. ↘"
  translation: 계획만 잘 세워도 절반은 성공한 거예요.

- words: [van, ban]
  ipa: [væn, bæn]
  meanings: [승합차, 금지하다]
  contrast: v-b
  sounds: [v, b]
  kind: conversation
  sentence: "If they *ban* *parking* here, | *where* will I leave my *van*? ↘"
  translation: 여기 주차가 금지되면 제 승합차는 어디에 대죠?

- words: [rain, lane]
  ipa: [reɪn, leɪn]
  meanings: [비, 차선]
  contrast: r-l-initial
  sounds: [r, l]
  kind: conversation
  sentence: "In *heavy* *rain*, | it's safer to *stay* in your *lane*. ↘"
  translation: 비가 많이 올 때는 차로를 바꾸지 않는 게 더 안전해요.

- words: [dead, dad]
  ipa: [dɛd, dæd]
  meanings: ["죽은, 방전된", 아빠]
  contrast: eh-ae
  sounds: [eh, ae]
  kind: conversation
  sentence: "Since my phone is *dead*, | can I use{juz} *yours* to call my *dad*? ↗"
  translation: 제 휴대폰이 꺼져서 그러는데, 아빠한테 전화 좀 하게 빌려줄래요?

- words: [more, mall]
  ipa: [mɔr, mɔl]
  meanings: [더 많이, 쇼핑몰]
  contrast: r-l-final
  sounds: [r, l]
  kind: conversation
  sentence: "*Why* does the same shirt cost *more* at the *mall*? ↘"
  translation: 똑같은 셔츠가 왜 쇼핑몰에서는 더 비싸요?

- words: [worm, warm]
  ipa: [wɝm, wɔrm]
  meanings: [벌레, 따뜻한]
  contrast: er-ao
  sounds: [er, ao]
  kind: proverb
  sentence: "I *hate* leaving my *warm* bed, | but the *early* bird catches the *worm*. ↘"
  translation: 따뜻한 이불에서 나오기는 싫지만, 일찍 일어나는 새가 벌레를 잡는 법이죠.

- words: [fish, fishy]
  ipa: [fɪʃ, ˈfɪʃi]
  meanings: [생선, "비린, 수상한"]
  contrast: final-vowel
  sounds: [iy]
  kind: idiom
  sentence: "If fresh *fish* is *that* cheap, | there's something *fishy* going on. ↘"
  translation: 싱싱한 생선이 그렇게 싸다면 뭔가 수상한 거예요.

- words: [cheap, chip]
  ipa: [tʃip, tʃɪp]
  meanings: [값이 싼, "조각, (돈을) 보태다"]
  contrast: iy-ih
  sounds: [iy, ih]
  kind: proverb
  sentence: "*Talk* is *cheap*, | so are you going to chip *in* or *not*? ↘"
  translation: 말이야 쉽죠. 그래서 돈을 보탤 거예요, 말 거예요?

- words: [fry, fly]
  ipa: [fraɪ, flaɪ]
  meanings: [튀기다, "날다, 튀다"]
  contrast: r-l-cluster
  sounds: [r, l]
  kind: conversation
  sentence: "*Dry* the fish before you *fry* it, | or the oil will *fly* *everywhere*. ↘"
  translation: 생선은 물기를 닦고 튀겨야 기름이 사방으로 튀지 않아요.

- words: [pick, pig]
  ipa: [pɪk, pɪg]
  meanings: [고르다, 돼지]
  contrast: final-voicing
  sounds: [k, g]
  kind: idiom
  sentence: "*Why* do you always pick *me* to be your *guinea* pig? ↘"
  translation: 왜 항상 저를 실험 대상으로 골라요?

- words: [fair, pair]
  ipa: [fɛr, pɛr]
  meanings: ["공정한, 적당한", "한 쌍, 한 벌"]
  contrast: f-p
  sounds: [f, p]
  kind: conversation
  sentence: "Is *fifty* dollars a *fair* price for a pair of *jeans*? ↗"
  translation: 청바지 한 벌에 50달러면 적당한 가격인가요?

- words: [end, and]
  ipa: [ɛnd, ænd]
  meanings: [끝, 그리고]
  contrast: eh-ae
  sounds: [eh, ae]
  kind: conversation
  sentence: "By the *end* of the *hike*, | I was cold *and* hungry. ↘"
  translation: 등산이 끝날 때쯤에는 추운 데다 배까지 고팠어요.

- words: [boat, bought]
  ipa: [boʊt, bɔt]
  meanings: [배, 샀다]
  contrast: ow-ao
  sounds: [ow, ao]
  kind: idiom
  sentence: "I should have *bought* it on *sale*, | but I *missed* the *boat*. ↘"
  translation: 세일할 때 샀어야 했는데 기회를 놓쳤어요.

- words: [pirate, pilot]
  ipa: [ˈpaɪrət, ˈpaɪlət]
  meanings: [해적, 조종사]
  contrast: r-l-medial
  sounds: [r, l]
  kind: conversation
  sentence: "For *Halloween*, | do you want to be a *pirate* or a *pilot*? ↘"
  translation: 핼러윈에 해적으로 분장할래요, 조종사로 분장할래요?

- words: [pays, page]
  ipa: [peɪz, peɪdʒ]
  meanings: [돈을 내다, "쪽, 페이지"]
  contrast: z-jh
  sounds: [z, jh]
  kind: idiom
  sentence: "Before we *order*, | let's get on the same *page* about who *pays*. ↘"
  translation: 주문하기 전에 누가 계산할지 확실히 해 둬요.

- words: [suit, soot]
  ipa: [sut, sʊt]
  meanings: [정장, 그을음]
  contrast: uw-uh
  sounds: [uw, uh]
  kind: conversation
  sentence: "Don't lean on the *fireplace*, | or you'll get *soot* on your *suit*. ↘"
  translation: 정장에 그을음이 묻으니까 벽난로에 기대지 마세요.

- words: [least, list]
  ipa: [list, lɪst]
  meanings: [가장 적은, "목록, 명단"]
  contrast: iy-ih
  sounds: [iy, ih]
  kind: idiom
  sentence: "*Last* but not *least*, | let's make a *list* of *guests*. ↘"
  translation: 마지막으로 중요한 게 남았는데, 손님 명단을 만들어요.

- words: [neat, need]
  ipa: [nit, nid]
  meanings: [깔끔한, "~할 필요가 있다"]
  contrast: final-voicing
  sounds: [t, d]
  kind: conversation
  sentence: "Your notes don't *need* to be *neat*, | as long as you can *read{rid}* them. ↘"
  translation: 알아볼 수만 있으면 필기가 깔끔할 필요는 없어요.

- words: [seats, sheets]
  ipa: [sits, ʃits]
  meanings: [자리, "시트, (종이) 장"]
  contrast: s-sh
  sounds: [s, sh]
  kind: conversation
  sentence: "Please take your *seats*, | and get out two *sheets* of *paper*. ↘"
  translation: 자리에 앉아서 종이 두 장을 꺼내세요.

- words: [thin, sin]
  ipa: [θɪn, sɪn]
  meanings: [얇은, 죄]
  contrast: th-s
  sounds: [th, s]
  kind: conversation
  sentence: "If it's a *sin* to like *thin* crust, | then I'm *guilty*. ↘"
  translation: 도우가 얇은 피자를 좋아하는 게 죄라면 저는 유죄예요.

- words: [rate, late]
  ipa: [reɪt, leɪt]
  meanings: ["비율, 속도", 늦은]
  contrast: r-l-initial
  sounds: [r, l]
  kind: idiom
  sentence: "At *this* *rate*, | aren't we going to be *late*? ↗"
  translation: 이러다가 우리 늦는 거 아니에요?

- words: [beef, beep]
  ipa: [bif, bip]
  meanings: [소고기, 삐 소리]
  contrast: f-p
  sounds: [f, p]
  kind: conversation
  sentence: "When you hear the *beep*, | take the *beef* out of the *oven*. ↘"
  translation: 삐 소리가 나면 오븐에서 소고기를 꺼내세요.

- words: [left, laughed]
  ipa: [lɛft, læft]
  meanings: ["떠났다, 나갔다", 웃었다]
  contrast: eh-ae
  sounds: [eh, ae]
  kind: conversation
  sentence: "As soon as the teacher *left*, | the *whole* class *laughed*. ↘"
  translation: 선생님이 나가시자마자 반 전체가 웃었어요.

- words: [vase, base]
  ipa: [veɪs, beɪs]
  meanings: [꽃병, "기초, 밑바닥"]
  contrast: v-b
  sounds: [v, b]
  kind: conversation
  sentence: "Be *careful* with that *vase*; | there's a *crack* in the *base*. ↘"
  translation: 그 꽃병은 밑바닥에 금이 가 있으니 조심하세요.

- words: [grow, glow]
  ipa: [groʊ, gloʊ]
  meanings: ["자라다, ~해지다", 빛나다]
  contrast: r-l-cluster
  sounds: [r, l]
  kind: conversation
  sentence: "As the evenings *grow* *warmer*, | the *fireflies* start to *glow*. ↘"
  translation: 저녁 공기가 따뜻해지면 반딧불이가 빛을 내기 시작해요.

- words: [stuck, stock]
  ipa: [stʌk, stɑk]
  meanings: ["갇힌, 꼼짝 못 하는", 재고]
  contrast: ah-aa
  sounds: [ah, aa]
  kind: conversation
  sentence: "The tire we need is out of *stock*, | so we're *stuck* here until *Monday*. ↘"
  translation: 필요한 타이어가 품절이라 월요일까지 여기 발이 묶였어요.

- words: [heel, hill]
  ipa: [hil, hɪl]
  meanings: [발뒤꿈치, 언덕]
  contrast: iy-ih
  sounds: [iy, ih]
  kind: conversation
  sentence: "*Halfway* up the *hill*, | I got a *blister* on my *heel*. ↘"
  translation: 언덕을 반쯤 올라갔을 때 발뒤꿈치에 물집이 생겼어요.

- words: [there, dare]
  ipa: [ðɛr, dɛr]
  meanings: [거기에, "감히 ~하다"]
  contrast: dh-d
  sounds: [dh, d]
  kind: conversation
  sentence: "I *love* that restaurant, | so don't you *dare* go there *without* me. ↘"
  translation: 그 식당 정말 좋아하니까 저 빼고 갈 생각은 하지도 마세요.

- words: [bus, buzz]
  ipa: [bʌs, bʌz]
  meanings: [버스, "윙 소리, 전화"]
  contrast: final-voicing
  sounds: [s, z]
  kind: idiom
  sentence: "When you get off the *bus*, | *give* me a *buzz*. ↘"
  translation: 버스에서 내리면 전화 한 통 주세요.

- words: [hour, owl]
  ipa: [aʊr, aʊl]
  meanings: ["시간, 시각", 올빼미]
  contrast: r-l-final
  sounds: [r, l]
  kind: idiom
  sentence: "Only a *night* owl would be *up* at this *hour*. ↘"
  translation: 이 시간에 깨어 있는 사람은 올빼미족뿐일 거예요.

- words: [push, pushy]
  ipa: [pʊʃ, ˈpʊʃi]
  meanings: ["밀다, 미루다", 강요하는]
  contrast: final-vowel
  sounds: [iy]
  kind: conversation
  sentence: "I don't mean to be *pushy*, | but we can't *push* the deadline back *again*. ↘"
  translation: 다그치려는 건 아니지만 마감을 또 미룰 수는 없어요.

- words: [fashion, passion]
  ipa: [ˈfæʃən, ˈpæʃən]
  meanings: [패션, 열정]
  contrast: f-p
  sounds: [f, p]
  kind: conversation
  sentence: "*How* did you turn your *passion* for *fashion* into a career? ↘"
  translation: 패션을 향한 열정을 어떻게 직업으로 이어 갔어요?

- words: [pet, pat]
  ipa: [pɛt, pæt]
  meanings: [반려동물, 토닥임]
  contrast: eh-ae
  sounds: [eh, ae]
  kind: idiom
  sentence: "You deserve a *pat* on the *back* | for adopting an older *pet*. ↘"
  translation: 나이 든 반려동물을 입양하다니 칭찬받을 만해요.

- words: [stewed, stood]
  ipa: [stud, stʊd]
  meanings: [푹 익힌, 서 있었다]
  contrast: uw-uh
  sounds: [uw, uh]
  kind: conversation
  sentence: "We *stood* in line for an *hour*, | but the *stewed* ribs were *worth* it. ↘"
  translation: 한 시간이나 줄을 섰지만 갈비찜은 기다린 보람이 있었어요.

- words: [white, wide]
  ipa: [waɪt, waɪd]
  meanings: [흰, 폭이 넓은]
  contrast: final-voicing
  sounds: [t, d]
  kind: conversation
  sentence: "Is that *white* sofa too *wide* for our *living* room? ↗"
  translation: 저 흰 소파는 우리 거실에 놓기엔 폭이 너무 넓을까요?

- words: [beat, bit]
  ipa: [bit, bɪt]
  meanings: ["이기다, 피하다", 조금]
  contrast: iy-ih
  sounds: [iy, ih]
  kind: conversation
  sentence: "Can we leave a bit *early* to *beat* the *traffic*? ↗"
  translation: 차 막히기 전에 조금 일찍 출발해도 될까요?

- words: [bowl, ball]
  ipa: [boʊl, bɔl]
  meanings: [우묵한 그릇, 공]
  contrast: ow-ao
  sounds: [ow, ao]
  kind: conversation
  sentence: "Roll the dough into a *ball*, | and *leave* it in the *bowl*. ↘"
  translation: 반죽을 동그랗게 뭉쳐서 그릇에 담아 두세요.

- words: [woke, oak]
  ipa: [woʊk, oʊk]
  meanings: [잠에서 깼다, 참나무]
  contrast: dropped-w
  sounds: [w]
  kind: conversation
  sentence: "I *woke* up to birds singing in the old *oak* tree. ↘"
  translation: 오래된 참나무에서 지저귀는 새소리에 잠이 깼어요.

- words: [rent, lent]
  ipa: [rɛnt, lɛnt]
  meanings: [집세, 빌려주었다]
  contrast: r-l-initial
  sounds: [r, l]
  kind: conversation
  sentence: "When I couldn't pay the *rent*, | my *sister* *lent* me the money. ↘"
  translation: 월세를 못 내고 있을 때 동생이 돈을 빌려줬어요.

- words: [send, sand]
  ipa: [sɛnd, sænd]
  meanings: [보내다, 모래]
  contrast: eh-ae
  sounds: [eh, ae]
  kind: conversation
  sentence: "When you get to the *beach*, | *send* me a picture of that white *sand*. ↘"
  translation: 해변에 도착하면 그 백사장 사진 좀 보내 줘요.

- words: [four, pour]
  ipa: [fɔr, pɔr]
  meanings: ["넷, 4", 붓다]
  contrast: f-p
  sounds: [f, p]
  kind: conversation
  sentence: "*Pour* in *four* cups of *water*, | and bring it to a *boil*. ↘"
  translation: 물 네 컵을 붓고 팔팔 끓이세요.

- words: [present, pleasant]
  ipa: [ˈprɛzənt, ˈplɛzənt]
  meanings: [선물, 기분 좋은]
  contrast: r-l-cluster
  sounds: [r, l]
  kind: conversation
  sentence: "*Thank* you for the *present{ˈprɛzənt}*; | it was a *pleasant* *surprise*. ↘"
  translation: 생각지도 못한 선물이라 기뻤어요. 고마워요.

- words: [worth, worse]
  ipa: [wɝθ, wɝs]
  meanings: ["~할 가치가 있는", 더 나쁜]
  contrast: th-s
  sounds: [th, s]
  kind: idiom
  sentence: "It's *worth* seeing a *doctor* | before things go from bad to *worse*. ↘"
  translation: 상태가 더 나빠지기 전에 병원에 가 보는 게 좋아요.

- words: [curve, curb]
  ipa: [kɝv, kɝb]
  meanings: ["곡선, 커브 길", 도로 경계석]
  contrast: v-b
  sounds: [v, b]
  kind: conversation
  sentence: "He took the *curve* too *fast*, | and the tire *hit* the *curb*. ↘"
  translation: 커브를 너무 빨리 돌다가 타이어가 경계석에 부딪혔어요.

- words: [sight, side]
  ipa: [saɪt, saɪd]
  meanings: [시야, "면, 쪽"]
  contrast: final-voicing
  sounds: [t, d]
  kind: idiom
  sentence: "Look on the *bright* side; | the *end* is finally in *sight*. ↘"
  translation: 드디어 끝이 보이니까 좋게 생각하세요.

- words: [boring, bowling]
  ipa: [ˈbɔrɪŋ, ˈboʊlɪŋ]
  meanings: [지루한, 볼링]
  contrast: r-l-medial
  sounds: [r, l]
  kind: conversation
  sentence: "This movie is *boring*, | so *why* don't we go *bowling*? ↘"
  translation: 이 영화 지루한데 볼링 치러 가는 게 어때요?

- words: [steal, still]
  ipa: [stil, stɪl]
  meanings: [훔치다, 여전히]
  contrast: iy-ih
  sounds: [iy, ih]
  kind: idiom
  sentence: "Even at *ninety*, | my grandmother can *still* *steal* the *show*. ↘"
  translation: 우리 할머니는 아흔에도 여전히 모두의 시선을 사로잡으세요.

- words: [so, show]
  ipa: [soʊ, ʃoʊ]
  meanings: ["그래서, 너무", "보여 주다, 공연"]
  contrast: s-sh
  sounds: [s, sh]
  kind: proverb
  sentence: "I'm *so* *tired* tonight, | but the *show* must go *on*. ↘"
  translation: 오늘 밤은 너무 피곤하지만, 그래도 할 일은 끝까지 해야죠.

- words: [bet, bat]
  ipa: [bɛt, bæt]
  meanings: ["내기, 장담하다", 방망이]
  contrast: eh-ae
  sounds: [eh, ae]
  kind: idiom
  sentence: "I *bet* you two will get along *right* off the *bat*. ↘"
  translation: 두 사람은 분명 만나자마자 친해질 거예요.

- words: [shirts, shorts]
  ipa: [ʃɝts, ʃɔrts]
  meanings: [셔츠, 반바지]
  contrast: er-ao
  sounds: [er, ao]
  kind: conversation
  sentence: "It'll be *hot* there, | so just pack *shirts* and *shorts*. ↘"
  translation: 거기는 더울 테니까 셔츠와 반바지만 챙기세요.

- words: [leaf, leap]
  ipa: [lif, lip]
  meanings: [나뭇잎, 뛰어오르다]
  contrast: f-p
  sounds: [f, p]
  kind: conversation
  sentence: "My *kitten* will *leap* at every *leaf* that blows by. ↘"
  translation: 우리 새끼 고양이는 나뭇잎이 날아올 때마다 폴짝 달려들어요.

- words: [bucks, box]
  ipa: [bʌks, bɑks]
  meanings: ["달러, 돈", 상자]
  contrast: ah-aa
  sounds: [ah, aa]
  kind: idiom
  sentence: "To make the *big* *bucks*, | you have to think *outside* the *box*. ↘"
  translation: 큰돈을 벌려면 틀을 깨고 생각해야 해요.

- words: [place, plays]
  ipa: [pleɪs, pleɪz]
  meanings: ["곳, 가게", 연주하다]
  contrast: final-voicing
  sounds: [s, z]
  kind: conversation
  sentence: "I know a *great* little *place* | where a *jazz* band *plays*. ↘"
  translation: 재즈 밴드가 연주하는 작고 멋진 가게를 하나 알아요.

- words: [who'd, hood]
  ipa: [hud, hʊd]
  meanings: ["누가 ~하겠어요?", (옷에 달린) 모자]
  contrast: uw-uh
  sounds: [uw, uh]
  kind: conversation
  sentence: "*Who'd* want a *raincoat* that doesn't have a *hood*? ↘"
  translation: 모자도 안 달린 비옷을 누가 입고 싶겠어요?

- words: [fire, file]
  ipa: [faɪr, faɪl]
  meanings: ["불, 화재", "서류철, 제출하다"]
  contrast: r-l-final
  sounds: [r, l]
  kind: conversation
  sentence: "After the *fire*, | we had to *file* an *insurance* claim. ↘"
  translation: 불이 난 뒤에 보험금을 청구해야 했어요.

- words: [heat, hit]
  ipa: [hit, hɪt]
  meanings: [더위, "치다, 덮치다"]
  contrast: iy-ih
  sounds: [iy, ih]
  kind: idiom
  sentence: "When I got off the *plane*, | the *heat* *hit* me like a ton of *bricks*. ↘"
  translation: 비행기에서 내리자 엄청난 더위가 확 덮쳐 왔어요.

- words: [ease, easy]
  ipa: [iz, ˈizi]
  meanings: ["편함, 서서히 하다", "쉬운, 느긋하게"]
  contrast: final-vowel
  sounds: [iy]
  kind: idiom
  sentence: "Take it *easy* at first, | and *ease* back into your *routine*. ↘"
  translation: 처음에는 무리하지 말고 서서히 일상으로 돌아가세요.

- words: [race, lace]
  ipa: [reɪs, leɪs]
  meanings: [경주하다, 끈을 묶다]
  contrast: r-l-initial
  sounds: [r, l]
  kind: conversation
  sentence: "*Lace* up your *shoes*, | and I'll *race* you to the *corner*. ↘"
  translation: 신발 끈 묶고 저 모퉁이까지 누가 빠른지 시합해요.

- words: [stays, stage]
  ipa: [steɪz, steɪdʒ]
  meanings: ["머무르다, 유지하다", 무대]
  contrast: z-jh
  sounds: [z, jh]
  kind: idiom
  sentence: "Even on *stage*, | she *stays* as *cool* as a *cucumber*. ↘"
  translation: 그 사람은 무대 위에서도 아주 침착해요.

- words: [ten, tan]
  ipa: [tɛn, tæn]
  meanings: ["열, 10", 햇볕에 그을린 피부]
  contrast: eh-ae
  sounds: [eh, ae]
  kind: conversation
  sentence: "After *ten* days in *Hawaii*, | she came home with a *great* *tan*. ↘"
  translation: 하와이에서 열흘을 보내더니 보기 좋게 그을려서 돌아왔어요.

- words: [fright, flight]
  ipa: [fraɪt, flaɪt]
  meanings: ["놀람, 공포", "비행, 항공편"]
  contrast: r-l-cluster
  sounds: [r, l]
  kind: conversation
  sentence: "I got a *fright* when I couldn't find our *flight* on the *board*. ↘"
  translation: 전광판에 우리 항공편이 안 보여서 깜짝 놀랐어요.

- words: [coast, cost]
  ipa: [koʊst, kɔst]
  meanings: [해안, (비용이) 들다]
  contrast: ow-ao
  sounds: [ow, ao]
  kind: idiom
  sentence: "*These* days, | a house on the *coast* can *cost* an arm and a *leg*. ↘"
  translation: 요즘 바닷가 집은 값이 어마어마하게 나가기도 해요.

- words: [hurt, heard]
  ipa: [hɝt, hɝd]
  meanings: [다친, 들었다]
  contrast: final-voicing
  sounds: [t, d]
  kind: conversation
  sentence: "I *heard* you got *hurt*; | are you feeling *better*? ↗"
  translation: 다쳤다고 들었는데, 좀 나아졌어요?

- words: [laugh, lap]
  ipa: [læf, læp]
  meanings: [웃다, 무릎 위]
  contrast: f-p
  sounds: [f, p]
  kind: conversation
  sentence: "When that *huge* dog climbed into my *lap*, | I *had* to *laugh*. ↘"
  translation: 그 커다란 개가 제 무릎에 올라오는데 웃지 않을 수 없었어요.

- words: [path, pass]
  ipa: [pæθ, pæs]
  meanings: [길, 지나가다]
  contrast: th-s
  sounds: [th, s]
  kind: conversation
  sentence: "This *path* is *narrow*, | so let's wait for the *bikes* to *pass*. ↘"
  translation: 길이 좁으니까 자전거가 지나갈 때까지 기다려요.

- words: [though, dough]
  ipa: [ðoʊ, doʊ]
  meanings: ["비록 ~이지만", 반죽]
  contrast: dh-d
  sounds: [dh, d]
  kind: conversation
  sentence: "Even though the *dough* is *sticky*, | *don't* add more *flour*. ↘"
  translation: 반죽이 끈적거려도 밀가루를 더 넣지 마세요.

- words: [wheel, will]
  ipa: [wil, wɪl]
  meanings: ["바퀴, 운전대", "~하겠다"]
  contrast: iy-ih
  sounds: [iy, ih]
  kind: conversation
  sentence: "If you're too *tired* to take the *wheel*, | then *I* *will*. ↘"
  translation: 너무 피곤해서 운전을 못 하겠으면 제가 할게요.

- words: [vent, bent]
  ipa: [vɛnt, bɛnt]
  meanings: ["환기구, 하소연하다", 구부러진]
  contrast: v-b
  sounds: [v, b]
  kind: idiom
  sentence: "Don't get *bent* out of *shape*; | I *just* need to *vent*. ↘"
  translation: 그냥 하소연 좀 하려는 거니까 화내지 마세요.

- words: [met, mat]
  ipa: [mɛt, mæt]
  meanings: [만났다, 매트]
  contrast: eh-ae
  sounds: [eh, ae]
  kind: conversation
  sentence: "We *met* in *yoga* class when she asked to borrow my *mat*. ↘"
  translation: 요가 수업에서 그 사람이 매트를 빌려 달라고 해서 처음 만났어요.

- words: [peace, peas]
  ipa: [pis, piz]
  meanings: [평화, 완두콩]
  contrast: final-voicing
  sounds: [s, z]
  kind: idiom
  sentence: "We're like two *peas* in a *pod*; | we both love *peace* and *quiet*. ↘"
  translation: 우리는 꼭 닮아서 둘 다 조용하고 평온한 걸 좋아해요.

- words: [fail, pale]
  ipa: [feɪl, peɪl]
  meanings: ["실패하다, 낙제하다", 창백한]
  contrast: f-p
  sounds: [f, p]
  kind: conversation
  sentence: "When he heard he might *fail*, | his *face* went *pale*. ↘"
  translation: 떨어질 수도 있다는 말에 그 사람 얼굴이 하얗게 질렸어요.

- words: [shooed, should]
  ipa: [ʃud, ʃʊd]
  meanings: [(훠이) 쫓았다, "~해야 한다"]
  contrast: uw-uh
  sounds: [uw, uh]
  kind: idiom
  sentence: "I *should* have *shooed* the cat away, | but I *didn't* have the *heart*. ↘"
  translation: 고양이를 쫓아냈어야 했는데 차마 그러지 못했어요.

- words: [red, led]
  ipa: [rɛd, lɛd]
  meanings: [빨간, "이끌었다, 이어졌다"]
  contrast: r-l-initial
  sounds: [r, l]
  kind: idiom
  sentence: "We applied in *March*, | but all the *red* *tape* led to a long *delay*. ↘"
  translation: 3월에 신청했는데 까다로운 행정 절차 때문에 한참 늦어졌어요.

- words: [green, grin]
  ipa: [grin, grɪn]
  meanings: [초록색의, 활짝 웃다]
  contrast: iy-ih
  sounds: [iy, ih]
  kind: idiom
  sentence: "When we got the *green* *light*, | I couldn't *help* but *grin*. ↘"
  translation: 승인이 떨어지자 저도 모르게 활짝 웃었어요.

- words: [yeast, east]
  ipa: [jist, ist]
  meanings: ["효모, 이스트", 동쪽]
  contrast: dropped-y
  sounds: ["y"]
  kind: conversation
  sentence: "Is *bread* in the Middle *East* usually made with *yeast*? ↗"
  translation: 중동에서는 보통 이스트를 넣어 빵을 만드나요?

- words: [hearing, healing]
  ipa: [ˈhɪrɪŋ, ˈhilɪŋ]
  meanings: [청력, 낫고 있는]
  contrast: r-l-medial
  sounds: [r, l]
  kind: conversation
  sentence: "My ear is *healing* *nicely*, | and my *hearing* is almost back to *normal*. ↘"
  translation: 귀가 잘 낫고 있어서 청력도 거의 정상으로 돌아왔어요.

- words: [bend, band]
  ipa: [bɛnd, bænd]
  meanings: [구부리다, 밴드]
  contrast: eh-ae
  sounds: [eh, ae]
  kind: idiom
  sentence: "That *band* would bend over *backward* for its *fans*. ↘"
  translation: 그 밴드는 팬들을 위해서라면 어떤 수고도 마다하지 않을 거예요.

- words: [brand, bland]
  ipa: [brænd, blænd]
  meanings: [상표, 싱거운]
  contrast: r-l-cluster
  sounds: [r, l]
  kind: conversation
  sentence: "This *brand* is *cheaper*, | but it *tastes* a little *bland*. ↘"
  translation: 이 브랜드가 더 싸긴 한데 맛이 좀 밍밍해요.

- words: [sort, short]
  ipa: [sɔrt, ʃɔrt]
  meanings: ["종류, 다소", "짧은, 부족한"]
  contrast: s-sh
  sounds: [s, sh]
  kind: idiom
  sentence: "We're sort of *short* on *time*, | so can we *cut* to the *chase*? ↗"
  translation: 시간이 좀 빠듯한데 바로 본론으로 들어갈까요?

- words: [cart, card]
  ipa: [kɑrt, kɑrd]
  meanings: ["카트, 장바구니", 카드]
  contrast: final-voicing
  sounds: [t, d]
  kind: conversation
  sentence: "*Add* it to your *cart*, | and then enter your *card* number. ↘"
  translation: 장바구니에 담은 다음 카드 번호를 입력하세요.

- words: [duck, dock]
  ipa: [dʌk, dɑk]
  meanings: [오리, 선착장]
  contrast: ah-aa
  sounds: [ah, aa]
  kind: conversation
  sentence: "A *duck* followed us down the *dock*, | *hoping* for some *food*. ↘"
  translation: 오리 한 마리가 먹이를 얻어먹으려고 선착장에서 우리를 졸졸 따라왔어요.

- words: [tower, towel]
  ipa: [ˈtaʊɚ, ˈtaʊəl]
  meanings: ["탑, 망루", 수건]
  contrast: r-l-final
  sounds: [r, l]
  kind: conversation
  sentence: "Did you leave your *towel* over by the *lifeguard* tower? ↗"
  translation: 저기 안전 요원 망루 옆에 수건 두고 오셨어요?

- words: [touch, touchy]
  ipa: [tʌtʃ, ˈtʌtʃi]
  meanings: ["만지다, 언급하다", 민감한]
  contrast: final-vowel
  sounds: [iy]
  kind: conversation
  sentence: "It's a *touchy* *subject*, | so I'll only *touch* on it *briefly*. ↘"
  translation: 민감한 주제라서 짧게만 짚고 넘어갈게요.

- words: [fried, pride]
  ipa: [fraɪd, praɪd]
  meanings: [튀긴, "자부심, 자랑거리"]
  contrast: f-p
  sounds: [f, p]
  kind: idiom
  sentence: "Be sure to try Mom's *fried* *chicken*; | it's her *pride* and *joy*. ↘"
  translation: 우리 엄마의 자랑거리인 프라이드치킨을 꼭 먹어 보세요.

- words: [cold, called]
  ipa: [koʊld, kɔld]
  meanings: [차가운, "불렀다, 취소했다"]
  contrast: ow-ao
  sounds: [ow, ao]
  kind: idiom
  sentence: "The groom got *cold* *feet*, | so they *called* off the *wedding*. ↘"
  translation: 신랑이 덜컥 겁을 먹는 바람에 결혼식이 취소됐어요.

- words: [deep, dip]
  ipa: [dip, dɪp]
  meanings: [깊은, "담그다, 짧은 수영"]
  contrast: iy-ih
  sounds: [iy, ih]
  kind: conversation
  sentence: "Is the river *deep* enough for a quick *dip*? ↗"
  translation: 강이 잠깐 몸을 담글 수 있을 만큼 깊어요?

- words: [better, batter]
  ipa: [ˈbɛtɚ, ˈbætɚ]
  meanings: [더 좋은, 묽은 반죽]
  contrast: eh-ae
  sounds: [eh, ae]
  kind: conversation
  sentence: "If you let the *batter* *rest*, | the pancakes taste *much* *better*. ↘"
  translation: 반죽을 잠시 두었다가 구우면 팬케이크가 훨씬 맛있어요.

- words: [thumb, sum]
  ipa: [θʌm, sʌm]
  meanings: [엄지손가락, "합계, 금액"]
  contrast: th-s
  sounds: [th, s]
  kind: idiom
  sentence: "As a rule of *thumb*, | put away a small *sum* every *month*. ↘"
  translation: 매달 적은 돈이라도 저축하는 걸 기본으로 삼으세요.

- words: [vending, bending]
  ipa: [ˈvɛndɪŋ, ˈbɛndɪŋ]
  meanings: [판매(하는), 몸을 굽히는]
  contrast: v-b
  sounds: [v, b]
  kind: conversation
  sentence: "I was *bending* down at the *vending* machine, | and my *phone* fell out. ↘"
  translation: 자판기 앞에서 몸을 숙이다가 휴대폰을 떨어뜨렸어요.

- words: [bright, bride]
  ipa: [braɪt, braɪd]
  meanings: [밝은, 신부]
  contrast: final-voicing
  sounds: [t, d]
  kind: idiom
  sentence: "On the day of the *wedding*, | the *bride* was up *bright* and *early*. ↘"
  translation: 결혼식 날 신부는 아침 일찍부터 일어나 있었어요.

- words: [pooled, pulled]
  ipa: [puld, pʊld]
  meanings: [(돈을) 모았다, "당겼다, 해냈다"]
  contrast: uw-uh
  sounds: [uw, uh]
  kind: conversation
  sentence: "We *pooled* our money to open a *shop*, | and we *pulled* it *off*. ↘"
  translation: 가게를 열려고 다 같이 돈을 모았고, 결국 해냈어요.

- words: [royal, loyal]
  ipa: [ˈrɔɪəl, ˈlɔɪəl]
  meanings: [왕실의, "충실한, 단골의"]
  contrast: r-l-initial
  sounds: [r, l]
  kind: idiom
  sentence: "As a *loyal* *customer*, | you'll get the *royal* *treatment*. ↘"
  translation: 단골손님이시니 극진히 모실게요.

- words: [faint, paint]
  ipa: [feɪnt, peɪnt]
  meanings: ["희미한, 어지러운", 페인트]
  contrast: f-p
  sounds: [f, p]
  kind: conversation
  sentence: "If the smell of *paint* makes you feel *faint*, | *open* a *window*. ↘"
  translation: 페인트 냄새 때문에 어지러우면 창문을 여세요.

- words: [brush, blush]
  ipa: [brʌʃ, blʌʃ]
  meanings: ["솔, 털어 내다", 얼굴을 붉히다]
  contrast: r-l-cluster
  sounds: [r, l]
  kind: conversation
  sentence: "She tried to *brush* off the *compliment*, | but it *made* her *blush*. ↘"
  translation: 칭찬을 아무렇지 않게 넘기려 했지만 얼굴이 빨개지더라고요.

- words: [peel, pill]
  ipa: [pil, pɪl]
  meanings: [벗기다, 알약]
  contrast: iy-ih
  sounds: [iy, ih]
  kind: conversation
  sentence: "*Peel* back the *foil*, | and take *one* *pill* with water. ↘"
  translation: 은박을 벗기고 한 알을 물과 함께 드세요.

- words: [swoop, soup]
  ipa: [swup, sup]
  meanings: [(날아와) 덮치다, 수프]
  contrast: dropped-w
  sounds: [w]
  kind: idiom
  sentence: "Keep an *eye* on your *soup*, | or the *seagulls* will *swoop* in. ↘"
  translation: 갈매기가 덮칠 수 있으니 수프에서 눈을 떼지 마세요.

- words: [gem, jam]
  ipa: [dʒɛm, dʒæm]
  meanings: [보석, 잼]
  contrast: eh-ae
  sounds: [eh, ae]
  kind: idiom
  sentence: "This bakery is a *hidden* *gem*, | and they even make their *own* *jam*. ↘"
  translation: 이 빵집은 숨은 맛집인데, 잼까지 직접 만들어요.

- words: [proof, prove]
  ipa: [pruf, pruv]
  meanings: [증거, 증명하다]
  contrast: final-voicing
  sounds: [f, v]
  kind: proverb
  sentence: "*Promises* don't *prove* anything; | the *proof* is in the *pudding*. ↘"
  translation: 약속만으로는 아무것도 증명할 수 없고, 결과를 봐야 아는 법이에요.

- words: [turn, torn]
  ipa: [tɝn, tɔrn]
  meanings: ["돌다, 뒤척이다", "찢어진, 갈등하는"]
  contrast: er-ao
  sounds: [er, ao]
  kind: idiom
  sentence: "I'm *torn* between two *jobs*, | and I *toss* and *turn* every night. ↘"
  translation: 두 직장 사이에서 고민하느라 밤마다 뒤척여요.

- words: [ways, wage]
  ipa: [weɪz, weɪdʒ]
  meanings: ["길, 방법", 임금]
  contrast: z-jh
  sounds: [z, jh]
  kind: idiom
  sentence: "On minimum *wage*, | it's hard to find *ways* to make *ends* *meet*. ↘"
  translation: 최저 임금으로는 생계를 꾸릴 방법을 찾기가 어려워요.

- words: [breathe, breed]
  ipa: [brið, brid]
  meanings: [숨 쉬다, 품종]
  contrast: dh-d
  sounds: [dh, d]
  kind: conversation
  sentence: "In *hot* *weather*, | dogs of this *breed* find it hard to *breathe*. ↘"
  translation: 이 품종의 개는 날이 더우면 숨 쉬기 힘들어해요.

- words: [fact, pact]
  ipa: [fækt, pækt]
  meanings: [사실, "약속, 협정"]
  contrast: f-p
  sounds: [f, p]
  kind: idiom
  sentence: "As a matter of *fact*, | we made a *pact* to speak only *English*. ↘"
  translation: 사실 우리는 영어로만 말하기로 약속했어요.

- words: [meal, mill]
  ipa: [mil, mɪl]
  meanings: [식사, "방앗간, 공장"]
  contrast: iy-ih
  sounds: [iy, ih]
  kind: idiom
  sentence: "The *view* was *amazing*, | but the *meal* was run of the *mill*. ↘"
  translation: 전망은 훌륭했지만 식사는 그저 그랬어요.

- words: [pedal, paddle]
  ipa: [ˈpɛdəl, ˈpædəl]
  meanings: [페달, "(배 젓는) 노"]
  contrast: eh-ae
  sounds: [eh, ae]
  kind: conversation
  sentence: "Our boat has a *broken* *pedal*, | so could we *borrow* a *paddle*? ↗"
  translation: 우리 보트 페달이 고장 났는데, 노 하나 빌릴 수 있을까요?

- words: [batch, badge]
  ipa: [bætʃ, bædʒ]
  meanings: [한 묶음, "배지, 명찰"]
  contrast: final-voicing
  sounds: [ch, jh]
  kind: conversation
  sentence: "Your *badge* isn't *ready* yet, | but it'll be in the *next* *batch*. ↘"
  translation: 명찰이 아직 안 나왔는데, 다음번에 같이 나올 거예요.

- words: [bury, belly]
  ipa: [ˈbɛri, ˈbɛli]
  meanings: [파묻다, 배(복부)]
  contrast: r-l-medial
  sounds: [r, l]
  kind: conversation
  sentence: "After a *long* *day*, | I like to *bury* my face in my cat's *belly*. ↘"
  translation: 힘든 하루를 보내고 나면 고양이 배에 얼굴을 파묻는 게 좋아요.

- words: [lease, leash]
  ipa: [lis, liʃ]
  meanings: [임대 계약서, 목줄]
  contrast: s-sh
  sounds: [s, sh]
  kind: conversation
  sentence: "According to the *lease*, | *dogs* must be kept on a *leash*. ↘"
  translation: 임대 계약서에 따르면 개는 목줄을 채워야 해요.

- words: [wonder, wander]
  ipa: [ˈwʌndɚ, ˈwɑndɚ]
  meanings: ["궁금하다, 놀라운 일", 헤매다]
  contrast: ah-aa
  sounds: [ah, aa]
  kind: conversation
  sentence: "After *three* hours of *class*, | it's no *wonder* your mind starts to *wander*. ↘"
  translation: 수업을 세 시간이나 들으면 딴생각이 나는 것도 당연해요.

- words: [wire, while]
  ipa: [waɪr, waɪl]
  meanings: ["철사, 결승선", 동안]
  contrast: r-l-final
  sounds: [r, l]
  kind: idiom
  sentence: "Every *once* in a *while*, | a game goes *down* to the *wire*. ↘"
  translation: 가끔은 경기가 끝까지 승부를 알 수 없게 흘러가요.

- words: [edge, edgy]
  ipa: [ɛdʒ, ˈɛdʒi]
  meanings: ["가장자리, 날", 신경이 곤두선]
  contrast: final-vowel
  sounds: [iy]
  kind: idiom
  sentence: "Whenever I feel *edgy*, | a short *walk* takes the *edge* off. ↘"
  translation: 신경이 곤두설 때 잠깐 걸으면 마음이 좀 누그러져요.

- words: [pose, pause]
  ipa: [poʊz, pɔz]
  meanings: [자세를 취하다, 잠시 멈추다]
  contrast: ow-ao
  sounds: [ow, ao]
  kind: conversation
  sentence: "Can we *pause* here and *pose* for a *picture*? ↗"
  translation: 여기서 잠깐 멈춰서 사진 한 장 찍을까요?

- words: [theme, seem]
  ipa: [θim, sim]
  meanings: ["주제, 테마", "~처럼 보이다"]
  contrast: th-s
  sounds: [th, s]
  kind: conversation
  sentence: "Does the *theme* park *seem* more crowded than *usual*? ↗"
  translation: 놀이공원이 평소보다 더 붐비는 것 같아요?

- words: [vow, bow]
  ipa: [vaʊ, baʊ]
  meanings: [맹세하다, 절하다]
  contrast: v-b
  sounds: [v, b]
  kind: conversation
  sentence: "After they *vow* to *love* each other, | the bride and groom *bow{baʊ}* to their *parents*. ↘"
  translation: 신랑 신부는 사랑을 맹세한 뒤 부모님께 절을 올려요.

- words: [cooed, could]
  ipa: [kud, kʊd]
  meanings: [구구 울었다, "~할 수 있었다"]
  contrast: uw-uh
  sounds: [uw, uh]
  kind: conversation
  sentence: "I would have slept *in* if I *could*, | but the pigeons *cooed* all *morning*. ↘"
  translation: 할 수만 있다면 늦잠을 자고 싶었는데, 비둘기가 아침 내내 구구거렸어요.

- words: [rake, lake]
  ipa: [reɪk, leɪk]
  meanings: ["갈퀴, 긁어모으다", 호수]
  contrast: r-l-initial
  sounds: [r, l]
  kind: idiom
  sentence: "Every *summer*, | the hotels by the *lake* really *rake* it *in*. ↘"
  translation: 여름마다 호숫가 호텔들은 돈을 쓸어 담아요.

- words: [cuff, cup]
  ipa: [kʌf, kʌp]
  meanings: [소맷부리, "컵, 잔"]
  contrast: f-p
  sounds: [f, p]
  kind: idiom
  sentence: "*Raising* his *cup*, | he gave a *lovely* toast off the *cuff*. ↘"
  translation: 그 사람은 잔을 들고 즉석에서 멋진 건배사를 했어요.

- words: [frame, flame]
  ipa: [freɪm, fleɪm]
  meanings: ["틀, 액자", 불꽃]
  contrast: r-l-cluster
  sounds: [r, l]
  kind: conversation
  sentence: "Please move that *candle*; | the *flame* is too close{kloʊs} to the wooden *frame*. ↘"
  translation: 불꽃이 나무 액자에 너무 가까우니 초를 좀 옮겨 주세요.

- words: [reason, risen]
  ipa: [ˈrizən, ˈrɪzən]
  meanings: [이유, 올랐다]
  contrast: iy-ih
  sounds: [iy, ih]
  kind: conversation
  sentence: "Is there a *reason* the rent has *risen* so much? ↗"
  translation: 월세가 이렇게 많이 오른 이유가 있나요?

- words: [celery, salary]
  ipa: [ˈsɛlɚi, ˈsælɚi]
  meanings: [셀러리, 월급]
  contrast: eh-ae
  sounds: [eh, ae]
  kind: conversation
  sentence: "With prices *this* high, | even carrots and *celery* eat up my *salary*. ↘"
  translation: 물가가 이렇게 비싸니 당근이랑 셀러리만 사도 월급이 다 나가요.

- words: [great, grade]
  ipa: [greɪt, greɪd]
  meanings: [훌륭한, "성적, 등급"]
  contrast: final-voicing
  sounds: [t, d]
  kind: conversation
  sentence: "You've done a *great* *job*, | and you don't need a *grade* to *prove* it. ↘"
  translation: 정말 잘 해냈고, 그건 성적으로 증명할 필요도 없어요.
