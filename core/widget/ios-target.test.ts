import { readFileSync } from 'node:fs';

import { LANGUAGES } from '@/core/i18n/languages';
import { getMessages } from '@/core/i18n/messages';
import { HISTORY_APP_URL } from '@/core/links/place-links';
import { DARK_COLORS, LIGHT_COLORS } from '@/core/theme/tokens';
import createTargetConfig from '@/targets/widget/expo-target.config';

import { WIDGET_DATA_KEY } from './widget-data';
import { APP_GROUP_ID } from './widget-identifiers';

// Xcode bundles every file of targets/widget, so the checks of the values that it repeats are here.
const readTargetFile = (fileName) => readFileSync(`targets/widget/${fileName}`, 'utf8');

it('reads the App Group and the key that the app writes', () => {
  expect(readTargetFile('WidgetData.swift')).toContain(
    `UserDefaults(suiteName: "${APP_GROUP_ID}")?.string(forKey: "${WIDGET_DATA_KEY}")`,
  );
});

it('links to History', () => {
  expect(readTargetFile('HistoryWidget.swift')).toContain(`.widgetURL(URL(string: "${HISTORY_APP_URL}"))`);
});

it.each(LANGUAGES)("has the app's default messages in %s", (language) => {
  const { strings } = JSON.parse(readTargetFile('Localizable.xcstrings'));

  for (const key of ['heading', 'openApp'])
    expect(strings[key].localizations[language].stringUnit.value).toBe(getMessages(language).widget[key]);
});

it("has the app's colours", () => {
  const getColorPair = (name) => ({ light: LIGHT_COLORS[name], dark: DARK_COLORS[name] });

  expect(createTargetConfig({ ios: { entitlements: {} } }).colors).toEqual({
    surface: getColorPair('surface'),
    brand: getColorPair('accent'),
    history: getColorPair('history'),
    secondaryText: getColorPair('secondaryText'),
  });
});
