describe('without Intl.PluralRules, as on Hermes', () => {
  delete Intl.PluralRules;
  const { createI18n } = jest.requireActual('./create-i18n');

  it.each([
    ['ko', ['0곳', '1곳', '2곳']],
    ['th', ['0 แห่ง', '1 แห่ง', '2 แห่ง']],
    ['zh-Hant', ['0個地點', '1個地點', '2個地點']],
    ['es', ['0 lugares', '1 lugar', '2 lugares']],
  ])('translates counts 0, 1 and 2 in %s', (language, expected) => {
    const { t } = createI18n(language);

    expect([0, 1, 2].map((count) => t('common.placeCount', { count }))).toEqual(expected);
  });
});
