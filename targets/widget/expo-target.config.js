const APP_GROUPS_KEY = 'com.apple.security.application-groups';

/** @type {import('@bacons/apple-targets/app.plugin').ConfigFunction} */
module.exports = (config) => ({
  type: 'widget',
  name: 'DapsaWidget',
  displayName: config.name,
  bundleIdentifier: '.widget',
  deploymentTarget: '16.4',
  entitlements: { [APP_GROUPS_KEY]: config.ios.entitlements[APP_GROUPS_KEY] },
  // This file cannot import TypeScript. A test compares these with core/theme/tokens.ts.
  colors: {
    surface: { light: '#FFFFFF', dark: '#191B1E' },
    brand: { light: '#0F766E', dark: '#2DD4BF' },
    history: { light: '#8A6508', dark: '#F2C94C' },
    secondaryText: { light: '#5B5E66', dark: '#A3A6AD' },
  },
});
