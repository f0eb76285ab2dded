import type { Language } from '@/core/i18n/languages';

type EngineVoice = Readonly<{ identifier: string; language: string; quality: string }>;

type VoiceLocale = Readonly<{ languageCode: string; regionCode?: string }>;

/** Voice tags carry no script, so the region distinguishes the two Chinese languages. */
export const VOICE_LOCALES: Record<Language, VoiceLocale> = {
  ko: { languageCode: 'ko', regionCode: 'kr' },
  en: { languageCode: 'en', regionCode: 'us' },
  ja: { languageCode: 'ja', regionCode: 'jp' },
  'zh-Hans': { languageCode: 'zh', regionCode: 'cn' },
  'zh-Hant': { languageCode: 'zh', regionCode: 'tw' },
  es: { languageCode: 'es', regionCode: 'es' },
  pt: { languageCode: 'pt', regionCode: 'br' },
  vi: { languageCode: 'vi', regionCode: 'vn' },
  th: { languageCode: 'th', regionCode: 'th' },
  id: { languageCode: 'id', regionCode: 'id' },
};

const LANGUAGE_CODE_ALIASES: Partial<Record<string, string>> = { cmn: 'zh', in: 'id' };

const NETWORK_VOICE_ID = /-network$/;
/** iOS lists sound effects such as "Bubbles" and the robotic Eloquence voices among the natural ones. */
const NOVELTY_VOICE_ID = /^com\.apple\.(speech\.synthesis\.voice|eloquence)\./;
/** expo-speech reports the quality of an iOS premium voice as `Default`. */
const PREMIUM_VOICE_ID = /\.premium\./;

function parseVoiceLocale(languageTag: string): VoiceLocale {
  const [code = '', ...subtags] = languageTag.toLowerCase().split(/[-_]/);
  const regionCode = subtags.find((subtag) => subtag.length === 2);
  const isCantonese = code === 'zh' && regionCode === 'hk';
  return { languageCode: isCantonese ? 'yue' : (LANGUAGE_CODE_ALIASES[code] ?? code), regionCode };
}

/** Each criterion outweighs all the later ones together. */
function scoreVoice({ identifier, language, quality }: EngineVoice, locale: VoiceLocale): number {
  const criteria = [
    !NETWORK_VOICE_ID.test(identifier),
    !NOVELTY_VOICE_ID.test(identifier),
    parseVoiceLocale(language).regionCode === locale.regionCode,
    quality === 'Enhanced' || PREMIUM_VOICE_ID.test(identifier),
  ];
  return criteria.reduce((score, isMet) => 2 * score + Number(isMet), 0);
}

/** Returns the identifier of the best of `voices` for `language`, or null when none speaks it. */
export function selectVoiceId(voices: readonly EngineVoice[], language: Language): string | null {
  const locale = VOICE_LOCALES[language];
  const [bestVoice] = voices
    .filter((voice) => parseVoiceLocale(voice.language).languageCode === locale.languageCode)
    .sort((first, second) => scoreVoice(second, locale) - scoreVoice(first, locale));
  return bestVoice?.identifier ?? null;
}
