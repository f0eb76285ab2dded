import { matchLanguage } from './match-language';

it.each([
  ['zh-TW', 'zh-Hant'],
  ['zh-HK', 'zh-Hant'],
  ['zh-Hant-US', 'zh-Hant'],
  ['zh-Hans-HK', 'zh-Hans'],
  ['zh-CN', 'zh-Hans'],
  ['in-ID', 'id'],
  ['pt_BR', 'pt'],
  ['th-TH-u-ca-buddhist', 'th'],
])('matches %s to %s', (languageTag, expected) => {
  expect(matchLanguage([languageTag])).toBe(expected);
});

it('skips unsupported languages', () => {
  expect(matchLanguage(['fr-FR', 'es-ES', 'en-US'])).toBe('es');
});

it('returns English when no language is supported', () => {
  expect(matchLanguage(['fr-FR'])).toBe('en');
});
