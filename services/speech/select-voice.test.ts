import { createEngineVoice } from '@/dev/testing/speech-engine-mock';

import { selectVoiceId } from './select-voice';

function createVoices(...languageTags) {
  return languageTags.map((languageTag) => createEngineVoice(languageTag, languageTag));
}

const EXPECTED_TAGS = {
  ko: 'ko-KR',
  en: 'en-US',
  ja: 'ja-JP',
  'zh-Hans': 'zh-CN',
  'zh-Hant': 'zh-TW',
  es: 'es-ES',
  pt: 'pt-BR',
  vi: 'vi-VN',
  th: 'th-TH',
  id: 'id-ID',
};

it.each(Object.entries(EXPECTED_TAGS))('maps %s to the %s voice', (language, expectedTag) => {
  const voices = createVoices('en-IN', 'zh-HK', 'es-MX', 'pt-PT', ...Object.values(EXPECTED_TAGS));

  expect(selectVoiceId(voices, language)).toBe(expectedTag);
});

it.each([
  ['cmn-CN', 'zh-Hans'],
  ['cmn-Hant-TW', 'zh-Hant'],
  ['zh-CN', 'zh-Hant'],
  ['in-ID', 'id'],
  ['ko_KR', 'ko'],
  ['th', 'th'],
  ['en-GB', 'en'],
])('accepts a %s voice for %s', (languageTag, language) => {
  expect(selectVoiceId(createVoices(languageTag), language)).toBe(languageTag);
});

it.each([
  ['kok-IN', 'ko'],
  ['zh-HK', 'zh-Hant'],
  ['yue-HK', 'zh-Hant'],
  ['th-TH', 'en'],
])('rejects a %s voice for %s', (languageTag, language) => {
  expect(selectVoiceId(createVoices(languageTag), language)).toBeNull();
});

it.each([
  [
    'a local voice to a network voice',
    ['en-gb-x-gba-local', 'en-GB'],
    ['en-us-x-iob-network', 'en-US', 'Enhanced'],
  ],
  [
    'a natural voice to a sound effect',
    ['com.apple.voice.compact.en-AU.Karen', 'en-AU'],
    ['com.apple.speech.synthesis.voice.Bubbles', 'en-US'],
  ],
  [
    'a natural voice to an Eloquence voice',
    ['com.apple.voice.compact.en-US.Samantha', 'en-US'],
    ['com.apple.eloquence.en-US.Flo', 'en-US'],
  ],
  ['an enhanced voice to a default one', ['enhanced', 'en-US', 'Enhanced'], ['compact', 'en-US']],
  ['a premium voice to a default one', ['com.apple.voice.premium.en-US.Zoe', 'en-US'], ['compact', 'en-US']],
])('prefers %s', (_description, expectedVoice, otherVoice) => {
  const voices = [createEngineVoice(...otherVoice), createEngineVoice(...expectedVoice)];

  expect(selectVoiceId(voices, 'en')).toBe(expectedVoice[0]);
});
