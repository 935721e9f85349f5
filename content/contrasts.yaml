# The distinctions that the course trains. Listening accuracy is grouped by these.

- id: iy-ih
  label: /i/ and /ɪ/
  labelKo: /i/와 /ɪ/

- id: eh-ae
  label: /ɛ/ and /æ/
  labelKo: /ɛ/와 /æ/

- id: uw-uh
  label: /u/ and /ʊ/
  labelKo: /u/와 /ʊ/

- id: ow-ao
  label: /oʊ/ and /ɔ/
  labelKo: /oʊ/와 /ɔ/

- id: ah-aa
  label: /ʌ/ and /ɑ/
  labelKo: /ʌ/와 /ɑ/

- id: er-ao
  label: /ɝ/ and /ɔ/
  labelKo: /ɝ/와 /ɔ/

- id: f-p
  label: /f/ and /p/
  labelKo: /f/와 /p/

- id: v-b
  label: /v/ and /b/
  labelKo: /v/와 /b/

- id: r-l-initial
  label: /r/ and /l/ at the start
  labelKo: 단어 첫머리의 /r/과 /l/

- id: r-l-medial
  label: /r/ and /l/ in the middle
  labelKo: 단어 가운데의 /r/과 /l/

- id: r-l-final
  label: /r/ and /l/ at the end
  labelKo: 단어 끝의 /r/과 /l/

- id: r-l-cluster
  label: /r/ and /l/ after a consonant
  labelKo: 자음 뒤의 /r/과 /l/

- id: th-s
  label: /θ/ and /s/
  labelKo: /θ/와 /s/

- id: dh-d
  label: /ð/ and /d/
  labelKo: /ð/와 /d/

- id: z-jh
  label: /z/ and /dʒ/
  labelKo: /z/와 /dʒ/

- id: s-sh
  label: /s/ and /ʃ/
  labelKo: /s/와 /ʃ/

- id: final-voicing
  label: Voiceless and voiced endings
  labelKo: 단어 끝의 무성음과 유성음

- id: dropped-w
  label: With and without /w/
  labelKo: /w/가 있을 때와 없을 때

- id: dropped-y
  label: With and without /j/
  labelKo: /j/가 있을 때와 없을 때

- id: final-vowel
  label: With and without a final vowel
  labelKo: 끝 모음이 있을 때와 없을 때
