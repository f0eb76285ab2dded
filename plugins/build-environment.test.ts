import { parseBuildEnvironment } from './build-environment';

const PRODUCTION_VARIABLES = {
  APP_VARIANT: 'production',
  EXPO_PUBLIC_API_BASE_URL: 'https://api.dapsa.example',
  LINK_HOST: 'dapsa.example',
  GOOGLE_MAPS_ANDROID_API_KEY: 'android-key',
  GOOGLE_MAPS_IOS_API_KEY: 'ios-key',
};

it('needs no variable and no catalog in development', () => {
  expect(parseBuildEnvironment({}, 0).EXPO_PUBLIC_API_BASE_URL).toBe('http://127.0.0.1:8787');
});

it('accepts a complete production environment', () => {
  expect(parseBuildEnvironment(PRODUCTION_VARIABLES, 15_001)).toMatchObject(PRODUCTION_VARIABLES);
});

it.each([
  ['APP_VARIANT', 'prod'],
  ['EXPO_PUBLIC_API_BASE_URL', undefined],
  ['EXPO_PUBLIC_API_BASE_URL', 'http://api.dapsa.example'],
  ['LINK_HOST', undefined],
  ['LINK_HOST', 'https://dapsa.example'],
  ['GOOGLE_MAPS_ANDROID_API_KEY', ''],
  ['GOOGLE_MAPS_IOS_API_KEY', undefined],
])('refuses a production build where %s is %j', (name, value) => {
  expect(() => parseBuildEnvironment({ ...PRODUCTION_VARIABLES, [name]: value }, 20_000)).toThrow(name);
});

it('refuses a production catalog of 15,000 places', () => {
  expect(() => parseBuildEnvironment(PRODUCTION_VARIABLES, 15_000)).toThrow('found 15000');
});
