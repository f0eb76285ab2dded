import { buildMapAppUrl } from './map-apps';

const DESTINATION = { lat: 37.5, lng: 127.25, name: 'Art & Tea #1 (East)', koreanName: '차 집' };
const ENCODED_NAME = 'Art%20%26%20Tea%20%231%20%28East%29';

it.each([
  ['apple', `https://maps.apple.com/?ll=37.5,127.25&q=${ENCODED_NAME}`],
  ['geo', `geo:37.5,127.25?q=37.5,127.25(${ENCODED_NAME})`],
  ['naver', 'nmap://place?lat=37.5&lng=127.25&name=%EC%B0%A8%20%EC%A7%91&appname=app.dapsa.guide'],
  ['kakao', 'kakaomap://look?p=37.5,127.25'],
])('builds the encoded URL for %s', (app, expected) => {
  expect(buildMapAppUrl(app, DESTINATION)).toBe(expected);
});
