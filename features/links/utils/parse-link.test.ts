import { parseLink } from './parse-link';

const LINK_HOST = 'dapsa.example';

it.each([
  'https://dapsa.example/place/tour-1',
  'HTTPS://Dapsa.Example/place/tour-1',
  'https://dapsa.example/place/tour-1/',
  'https://dapsa.example/place/tour-1?utm_source=chat&next=/place/tour-2',
  'https://dapsa.example/place/tour-1/#section',
  'dapsa://place/tour-1',
  'dapsa:///place/tour-1',
  'dapsa://place/tour%2D1',
])('reads the place id of %s', (url) => {
  expect(parseLink(url, LINK_HOST)).toEqual({ type: 'place', placeId: 'tour-1' });
});

it.each([
  ['empty', ''],
  ['badly percent-encoded', '%E0%A4%A'],
  ['over-long', `tour-${'1'.repeat(10_000)}`],
  ['quoted', "tour-1'"],
  ['followed by another segment', 'tour-1/photos'],
])('returns no place id when it is %s', (_description, encodedId) => {
  expect(parseLink(`dapsa://place/${encodedId}`, LINK_HOST)).toEqual({ type: 'place', placeId: null });
});

it.each(['dapsa://history', 'dapsa://history/?source=widget'])('reads %s as History', (url) => {
  expect(parseLink(url, LINK_HOST)).toEqual({ type: 'history' });
});

it.each([
  '',
  'dapsa://',
  'dapsa://expo-development-client/?url=http%3A%2F%2F127.0.0.1%3A8081',
  'exp+dapsa://expo-development-client/?url=dapsa://place/tour-1',
  'https://dapsa.example/privacy',
  'https://other.example/place/tour-1',
  'https://dapsa.example.other.example/place/tour-1',
])('ignores "%s"', (url) => {
  expect(parseLink(url, LINK_HOST)).toBeNull();
});
