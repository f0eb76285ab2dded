import { createI18n } from '@/core/i18n/create-i18n';

import { describeSource } from './describe-source';

const { t } = createI18n('en');

it.each([
  ['annals', 'waa_1', 'Annals of the Joseon Dynasty', 'https://sillok.history.go.kr/id/waa_1'],
  ['kowiki-article', 'A/B?', 'Korean Wikipedia', 'https://ko.wikipedia.org/wiki/A%2FB%3F'],
  ['kowiki-day-page', '02-29', 'Korean Wikipedia', encodeURI('https://ko.wikipedia.org/wiki/2월 29일')],
  ['enwiki-day-page', '01-04', 'English Wikipedia', 'https://en.wikipedia.org/wiki/January%204'],
  ['khs', '1', 'Korea Heritage Service', null],
  ['web', 'https://www.news.example/1', 'news.example', 'https://www.news.example/1'],
  ['web', 'tel:1330', 'tel:1330', null],
])('describes the %s reference %s', (dataset, reference, label, url) => {
  expect(describeSource(t, dataset, reference)).toEqual({ label, url });
});
