import { parseServerConfig } from './server-config';

const REQUIRED_VARIABLES = {
  PUBLIC_BASE_URL: 'https://dapsa.example/',
  RELEASE_DIRECTORY: 'releases',
  DATABASE_URL: 'postgres://database.example/dapsa',
};

it('uses defaults for unset and empty variables', () => {
  const config = parseServerConfig({ ...REQUIRED_VARIABLES, PORT: '' });

  expect(config).toMatchObject({ host: '127.0.0.1', port: 8080, trustedProxyCount: 0 });
});

it('removes the trailing slash of PUBLIC_BASE_URL', () => {
  expect(parseServerConfig(REQUIRED_VARIABLES).publicBaseUrl).toBe('https://dapsa.example');
});

it('reads a list of certificate fingerprints in either case', () => {
  const fingerprints = ['AB', 'CD'].map((byte) => Array(32).fill(byte).join(':'));
  const variables = {
    ...REQUIRED_VARIABLES,
    ANDROID_CERTIFICATE_FINGERPRINTS: fingerprints.join(', ').toLowerCase(),
  };

  expect(parseServerConfig(variables).appLinks.androidFingerprints).toEqual(fingerprints);
});

it('names every missing variable in one error', () => {
  expect(() => parseServerConfig({})).toThrow(/PUBLIC_BASE_URL[^]*RELEASE_DIRECTORY[^]*DATABASE_URL/);
});

it.each([
  ['PORT', '70000'],
  ['PUBLIC_BASE_URL', 'dapsa.example'],
  ['PUBLIC_BASE_URL', 'https://dapsa.example/api'],
  ['DATABASE_URL', 'mysql://user:secret@database.example'],
  ['TRUSTED_PROXY_COUNT', 'true'],
  ['APPLE_TEAM_ID', 'my-team'],
  ['ANDROID_CERTIFICATE_FINGERPRINTS', 'AB:CD'],
  ['APP_STORE_URL', 'ftp://store.example'],
])('rejects %s=%s without quoting the value', (name, value) => {
  const parseConfig = () => parseServerConfig({ ...REQUIRED_VARIABLES, [name]: value });

  expect(parseConfig).toThrow(name);
  expect(parseConfig).not.toThrow(value);
});
