import { listPhoneLinks, parseWebsiteLink } from './contact-links';

it.each([
  ['02-000-1234', ['tel:+8220001234']],
  ['관리소 054-000-1234~5', ['tel:+82540001234']],
  ['0540001234', ['tel:+82540001234']],
  ['매표소 02-000-1234\n안내소 02-000-5678', ['tel:+8220001234', 'tel:+8220005678']],
  ['매표소 02-000-1234, 안내소 02-000-1234', ['tel:+8220001234']],
  ['1588-0000', ['tel:15880000']],
  ['02-120', ['tel:02120']],
  ['061-000-123', []],
  ['64-000-1234', []],
  ['관광안내소', []],
])('links the phone field %j to %j', (phoneText, expectedUrls) => {
  expect(listPhoneLinks(phoneText).map(({ url }) => url)).toEqual(expectedUrls);
});

it.each(['https://www.palace.example/en?page=1', 'http://palace.example'])(
  'labels %s with its host',
  (url) => {
    expect(parseWebsiteLink(url)).toEqual({ label: 'palace.example', url });
  },
);

it.each([
  '',
  'https://',
  'palace.example',
  'javascript:void(0)',
  'file:///guide.html',
  'intent://https://palace.example',
])('refuses the website "%s"', (website) => {
  expect(parseWebsiteLink(website)).toBeNull();
});
